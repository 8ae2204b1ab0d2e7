import {singleRecord} from './records';

const storedEphemeralIds = singleRecord('ephemeralIds', []);

export {storedEphemeralIds};
