import {createSlice} from '@reduxjs/toolkit';

const initialState = {
  // Then 'signedIn', 'signedOut' or 'openFailed'.
  status: 'starting',
  // Why opening failed: 'keyMissing', 'damaged', 'newer' or 'unknown'.
  openFailure: null,
  // Why the last session ended: 'signedOut', 'expired', 'suspended', 'deleted', or
  // 'notDeleted' when a try at deleting the account found it expired.
  ending: null,
  // The server's words for a suspension.
  suspensionNotice: null,
  isDeleting: false,
  isLocked: false,
  // Settled at opening, so that the offer never replaces a screen in use.
  canOfferLock: false,
  // The screen that a pressed notification leads to.
  target: null,
};

const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    accountOpened: (state, {payload: {isLocked, canOfferLock}}) => ({
      ...initialState,
      status: 'signedIn',
      isLocked,
      canOfferLock,
    }),
    accountClosed: (state, {payload: ending}) => ({
      ...initialState,
      status: 'signedOut',
      ending,
    }),
    openingFailed: (state, {payload: openFailure}) => ({
      ...initialState,
      status: 'openFailed',
      openFailure,
    }),
    suspensionExplained: (state, {payload: suspensionNotice}) => ({
      ...state,
      suspensionNotice,
    }),
    deletingChanged: (state, {payload: isDeleting}) => ({...state, isDeleting}),
    lockChanged: (state, {payload: isLocked}) => ({...state, isLocked}),
    targetChanged: (state, {payload: target}) => ({...state, target}),
  },
  selectors: {
    selectSessionStatus: state => state.status,
    selectOpenFailure: state => state.openFailure,
    selectSessionEnding: state => state.ending,
    selectSuspensionNotice: state => state.suspensionNotice,
    selectIsDeleting: state => state.isDeleting,
    selectCanOfferLock: state => state.canOfferLock,
    selectIsLocked: state => state.isLocked,
    selectTarget: state => state.target,
  },
});

const {
  accountOpened,
  accountClosed,
  openingFailed,
  suspensionExplained,
  deletingChanged,
  lockChanged,
  targetChanged,
} = sessionSlice.actions;
const {
  selectSessionStatus,
  selectOpenFailure,
  selectSessionEnding,
  selectSuspensionNotice,
  selectIsDeleting,
  selectCanOfferLock,
  selectIsLocked,
  selectTarget,
} = sessionSlice.selectors;

export {
  sessionSlice,
  accountOpened,
  accountClosed,
  openingFailed,
  suspensionExplained,
  deletingChanged,
  lockChanged,
  targetChanged,
  selectSessionStatus,
  selectOpenFailure,
  selectSessionEnding,
  selectSuspensionNotice,
  selectIsDeleting,
  selectCanOfferLock,
  selectIsLocked,
  selectTarget,
};
