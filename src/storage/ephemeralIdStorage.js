import {singleRecord} from './records';

const stored = singleRecord('ephemeralIds', []);

// The first of `ids` is current in the quarter hour `period`, unless it
// `isRetired`. `lastSentTo` has, by peer key, the furthest id sent to each match.
// The first release stored the ids alone.
const readOwnIds = async records => {
  const value = await stored.read(records);
  return Array.isArray(value)
    ? {ids: value, period: null, isRetired: true, lastSentTo: {}}
    : value;
};

const writeOwnIds = stored.write;

export {readOwnIds, writeOwnIds};
