import {createSlice} from '@reduxjs/toolkit';

// What holds for the phone, whoever is signed in.
const deviceSlice = createSlice({
  name: 'device',
  initialState: {
    isOnline: true,
    isOnScreen: false,
    wasEverOnScreen: false,
    hasPasscode: false,
    mayUseBluetooth: false,
    mayNotify: false,
    toast: null,
  },
  reducers: {
    deviceChanged: (state, {payload}) => {
      Object.assign(state, payload);
      state.wasEverOnScreen ||= state.isOnScreen;
    },
    toastShown: (state, {payload: text}) => ({...state, toast: {text}}),
    toastHidden: state => ({...state, toast: null}),
  },
  selectors: {
    selectIsOnline: state => state.isOnline,
    selectIsOnScreen: state => state.isOnScreen,
    selectWasEverOnScreen: state => state.wasEverOnScreen,
    selectHasPasscode: state => state.hasPasscode,
    selectMayUseBluetooth: state => state.mayUseBluetooth,
    selectMayNotify: state => state.mayNotify,
    selectToast: state => state.toast,
  },
});

const {deviceChanged, toastShown, toastHidden} = deviceSlice.actions;
const {
  selectIsOnline,
  selectIsOnScreen,
  selectWasEverOnScreen,
  selectHasPasscode,
  selectMayUseBluetooth,
  selectMayNotify,
  selectToast,
} = deviceSlice.selectors;

export {
  deviceSlice,
  deviceChanged,
  toastShown,
  toastHidden,
  selectIsOnline,
  selectIsOnScreen,
  selectWasEverOnScreen,
  selectHasPasscode,
  selectMayUseBluetooth,
  selectMayNotify,
  selectToast,
};
