import {createSlice} from '@reduxjs/toolkit';

const initialState = {
  // Then 'signedIn', 'signedOut', 'openFailed' or 'keyMissing'.
  status: 'starting',
  // Why the last session ended: 'signedOut', 'expired' or 'deleted'.
  ending: null,
  isLocked: false,
  // The screen that a pressed notification leads to.
  target: null,
};

const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    accountOpened: (state, {payload: {isLocked}}) => ({
      ...initialState,
      status: 'signedIn',
      isLocked,
    }),
    accountClosed: (state, {payload: ending}) => ({
      ...initialState,
      status: 'signedOut',
      ending,
    }),
    openingFailed: (state, {payload: status}) => ({...initialState, status}),
    lockChanged: (state, {payload: isLocked}) => ({...state, isLocked}),
    targetChanged: (state, {payload: target}) => ({...state, target}),
  },
  selectors: {
    selectSessionStatus: state => state.status,
    selectSessionEnding: state => state.ending,
    selectIsLocked: state => state.isLocked,
    selectTarget: state => state.target,
  },
});

const {
  accountOpened,
  accountClosed,
  openingFailed,
  lockChanged,
  targetChanged,
} = sessionSlice.actions;
const {selectSessionStatus, selectSessionEnding, selectIsLocked, selectTarget} =
  sessionSlice.selectors;

export {
  sessionSlice,
  accountOpened,
  accountClosed,
  openingFailed,
  lockChanged,
  targetChanged,
  selectSessionStatus,
  selectSessionEnding,
  selectIsLocked,
  selectTarget,
};
