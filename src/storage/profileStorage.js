import {singleRecord} from './records';

// `fields` is what the server's /profile takes, with its `updatedAt`.
const storedProfile = singleRecord('profile', {
  fields: null,
  isSynced: true,
  role: 'attendee',
});

export {storedProfile};
