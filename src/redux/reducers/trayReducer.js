import {createSlice} from '@reduxjs/toolkit';

const initialState = {ids: [], newMatches: 0, alertedAt: 0};

// The notifications shown since the app was last on screen.
const traySlice = createSlice({
  name: 'tray',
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

const selectTray = traySlice.selectSlice;

export {traySlice, selectTray};
