import {createSlice} from '@reduxjs/toolkit';

const NO_LINK = {
  // Then 'waiting' for the server, and 'found' or 'unknown' once it has
  // answered. A link with no proper code in it is 'broken'.
  status: 'none',
  code: null,
  event: null,
  // Why the last try to ask the server failed.
  error: null,
  // Tells a second scan of the same link from the first.
  timesOpened: 0,
};

// The event link that opened the app, until the user has answered it. It
// belongs to the phone, since it may come before there is an account.
const eventLinkSlice = createSlice({
  name: 'eventLink',
  initialState: NO_LINK,
  reducers: {
    opened: (state, {payload: code}) => ({
      ...NO_LINK,
      status: code ? 'waiting' : 'broken',
      code,
      timesOpened: state.timesOpened + 1,
    }),
    lookedUp: (state, {payload: {code, ...outcome}}) =>
      code === state.code ? {...state, ...outcome} : state,
    closed: () => NO_LINK,
  },
  selectors: {
    selectWaitingCode: ({status, code}) => (status === 'waiting' ? code : null),
  },
});

const selectEventLink = eventLinkSlice.selectSlice;
const {selectWaitingCode} = eventLinkSlice.selectors;

export {eventLinkSlice, selectEventLink, selectWaitingCode};
