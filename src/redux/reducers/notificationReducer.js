import {createSlice} from '@reduxjs/toolkit';
import {screenChanged} from './deviceReducer';

const isSameScreen = (one, other) =>
  one?.screen === other.screen && one.peerKey === other.peerKey;

const NOTHING_SHOWN = {
  // The matches since the app was last on screen, and when one last buzzed.
  newMatchKeys: [],
  alertedAt: 0,
  // When each notification that is showing stops being true, by its id.
  expiries: {},
};

const notificationSlice = createSlice({
  name: 'notifications',
  initialState: {...NOTHING_SHOWN, banner: null, openScreen: null},
  reducers: {
    shown: (state, {payload: {id, expiresAt = Infinity}}) => {
      state.expiries[id] = expiresAt;
    },
    dismissed: (state, {payload: id}) => {
      delete state.expiries[id];
    },
    allDismissed: state => ({...state, ...NOTHING_SHOWN}),
    matchCounted: (state, {payload: {peerKey, alertedAt}}) => {
      state.alertedAt = alertedAt;
      state.newMatchKeys = [...new Set([...state.newMatchKeys, peerKey])];
    },
    bannerShown: (state, {payload: banner}) => ({...state, banner}),
    stackOpened: state => ({...state, openScreen: null}),
    bannerHidden: state => ({...state, banner: null}),
  },
  extraReducers: builder =>
    builder.addCase(screenChanged, (state, {payload: openScreen}) => {
      state.openScreen = openScreen;
      if (state.banner && isSameScreen(openScreen, state.banner.target)) {
        state.banner = null;
      }
    }),
  selectors: {
    selectNewMatchCount: state => state.newMatchKeys.length,
    selectMatchAlertTime: state => state.alertedAt,
    selectExpiredIds: ({expiries}, now) =>
      Object.keys(expiries).filter(id => expiries[id] <= now),
    selectBanner: state => state.banner,
    selectIsScreenOpen: (state, target) =>
      isSameScreen(state.openScreen, target),
  },
});

const {bannerHidden, stackOpened} = notificationSlice.actions;
const {
  selectBanner,
  selectExpiredIds,
  selectIsScreenOpen,
  selectMatchAlertTime,
  selectNewMatchCount,
} = notificationSlice.selectors;

export {
  notificationSlice,
  bannerHidden,
  stackOpened,
  selectBanner,
  selectExpiredIds,
  selectIsScreenOpen,
  selectMatchAlertTime,
  selectNewMatchCount,
};
