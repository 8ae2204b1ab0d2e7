import {PROFILE_FIELDS} from '@earshot/contract/profile';
import {singleRecord} from './records';

const record = singleRecord('profile', {
  // The profile, with the `updatedAt` of the server's copy that it is based on.
  fields: null,
  // When each field that the server has yet to get was edited, by this phone's
  // clock. Null when there is none.
  editTimes: null,
  role: 'attendee',
  loginEmail: null,
});

// The first release stored `isSynced`, and one time for the whole profile.
const upgrade = ({isSynced = true, ...stored}) => {
  const profile = {...record.initialValue, ...stored};
  if (isSynced) {
    return profile;
  }
  const time = Date.parse(profile.fields.updatedAt);
  const editTimes = Object.fromEntries(
    PROFILE_FIELDS.map(name => [name, time]),
  );
  return {...profile, editTimes};
};

const storedProfile = {
  ...record,
  read: async records => upgrade(await record.read(records)),
};

export {storedProfile};
