import {createSlice} from '@reduxjs/toolkit';

// What holds for the phone, whoever is signed in.
const deviceSlice = createSlice({
  name: 'device',
  initialState: {
    isOnline: true,
    isOnScreen: true,
    hasPasscode: false,
    mayUseBluetooth: false,
    mayNotify: false,
    toast: null,
  },
  reducers: {
    deviceChanged: (state, {payload}) => {
      Object.assign(state, payload);
    },
    toastShown: (state, {payload: text}) => ({...state, toast: {text}}),
    toastHidden: state => ({...state, toast: null}),
  },
  selectors: {
    selectIsOnline: state => state.isOnline,
    selectIsOnScreen: state => state.isOnScreen,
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
  selectHasPasscode,
  selectMayUseBluetooth,
  selectMayNotify,
  selectToast,
};
