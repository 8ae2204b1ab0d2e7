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
    },
    // How many phones are heard now, and `{tags, interests, sameEvent}` for each
    // of them whose card we have seen. Never stored.
    room: {heardCount: 0, people: []},
    // By namespace, for the organiser's own anchors only.
    anchorHeardAt: {},
  },
  reducers: {
    statusChanged: (state, {payload: status}) => ({...state, status}),
    roomChanged: (state, {payload: room}) => ({...state, room}),
    anchorHeard: (state, {payload: {namespace, at}}) => {
      state.anchorHeardAt[namespace] = at;
    },
  },
  selectors: {
    selectRadioStatus: state => state.status,
    selectRoom: state => state.room,
    selectNeedsBackground: state => state.status.needsBackground,
    selectAnchorHeardAt: (state, namespace) => state.anchorHeardAt[namespace],
  },
});

const {
  selectRadioStatus,
  selectRoom,
  selectNeedsBackground,
  selectAnchorHeardAt,
} = radioSlice.selectors;

export {
  radioSlice,
  selectRadioStatus,
  selectRoom,
  selectNeedsBackground,
  selectAnchorHeardAt,
};
