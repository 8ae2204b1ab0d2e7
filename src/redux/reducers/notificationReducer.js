import {createSlice} from '@reduxjs/toolkit';

const initialState = {ids: [], newMatches: 0, alertedAt: 0};

// The notifications shown since the app was last on screen.
const notificationSlice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    shown: (state, {payload: id}) => ({
      ...state,
      ids: [...new Set([...state.ids, id])],
    }),
    matchCounted: (state, {payload: alertedAt}) => ({
      ...state,
      alertedAt,
      newMatches: state.newMatches + 1,
    }),
    emptied: () => initialState,
  },
});

const selectShownNotifications = notificationSlice.selectSlice;

export {notificationSlice, selectShownNotifications};
