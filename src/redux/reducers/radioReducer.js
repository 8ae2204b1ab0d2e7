import {createSlice} from '@reduxjs/toolkit';

const radioSlice = createSlice({
  name: 'radio',
  initialState: {
    status: {
      bluetooth: 'unknown',
      needsBackground: false,
      scanError: null,
      cannotAdvertise: false,
      eventIds: [],
      eventNames: [],
    },
    // By namespace, for the organiser's own anchors only.
    anchorHeardAt: {},
  },
  reducers: {
    statusChanged: (state, {payload: status}) => ({...state, status}),
    anchorHeard: (state, {payload: {namespace, at}}) => {
      state.anchorHeardAt[namespace] = at;
    },
  },
  selectors: {
    selectRadioStatus: state => state.status,
    selectNeedsBackground: state => state.status.needsBackground,
    selectAnchorHeardAt: (state, namespace) => state.anchorHeardAt[namespace],
  },
});

const {selectRadioStatus, selectNeedsBackground, selectAnchorHeardAt} =
  radioSlice.selectors;

export {
  radioSlice,
  selectRadioStatus,
  selectNeedsBackground,
  selectAnchorHeardAt,
};
