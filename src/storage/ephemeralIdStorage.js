import {singleRecord} from './records';

const stored = singleRecord('ephemeralIds', []);

// The first release stored the list alone.
const readOwnIds = async records => {
  const value = await stored.read(records);
  return Array.isArray(value) ? {ids: value, period: null} : value;
};

const writeOwnIds = stored.write;

export {readOwnIds, writeOwnIds};
