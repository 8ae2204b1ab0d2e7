import {singleRecord} from './records';

// `tags` are `{label, startsAt, expiresAt, hasEnded}`. They stay after they end,
// since Set intent opens with the last choice. `checkedAt` is the time at which
// they were last seen to be on.
const DEFAULTS = {tags: [], hours: 2, checkedAt: 0};

const record = singleRecord('intent', DEFAULTS);

const storedIntent = {
  ...record,
  read: async records => ({...DEFAULTS, ...(await record.read(records))}),
};

export {storedIntent};
