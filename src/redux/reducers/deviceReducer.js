import {createSlice} from '@reduxjs/toolkit';

// What holds for the phone, whoever is signed in.
const deviceSlice = createSlice({
  name: 'device',
  initialState: {
    platform: null,
    isOnline: true,
    isOnScreen: false,
    wasEverOnScreen: false,
    hasPasscode: false,
    hasPasskeys: false,
    // Each is 'granted', 'denied' (it can be asked for) or 'blocked'.
    permissions: {bluetooth: 'denied', notifications: 'denied'},
    toast: null,
  },
  reducers: {
    deviceChanged: (state, {payload}) => {
      Object.assign(state, payload);
      state.wasEverOnScreen ||= state.isOnScreen;
    },
    permissionsChanged: (state, {payload}) => {
      Object.assign(state.permissions, payload);
    },
    // An action that leaves its screen says what happened. That toast is kept
    // over any error that follows from the same action.
    toastShown: (state, {payload: text}) =>
      state.toast?.isForNextScreen ? state : {...state, toast: {text}},
    // For an action that also leaves its screen.
    toastShownOnNextScreen: (state, {payload: text}) => ({
      ...state,
      toast: {text, isForNextScreen: true},
    }),
    screenChanged: state => {
      state.toast = state.toast?.isForNextScreen
        ? {text: state.toast.text}
        : null;
    },
    toastHidden: state => ({...state, toast: null}),
  },
  selectors: {
    selectIsOnline: state => state.isOnline,
    selectIsOnScreen: state => state.isOnScreen,
    // Android may start the app only to show a notification. No foreground
    // service can start then, so our timers would stop and leave one id on air
    // for good. iOS starts it unseen for a Bluetooth event, which needs the radio.
    selectMayStartRadio: state =>
      state.platform === 'ios' || state.wasEverOnScreen,
    selectHasPasscode: state => state.hasPasscode,
    selectHasPasskeys: state => state.hasPasskeys,
    selectMayUseBluetooth: state => state.permissions.bluetooth === 'granted',
    selectCanAskForBluetooth: state => state.permissions.bluetooth === 'denied',
    selectMayNotify: state => state.permissions.notifications === 'granted',
    selectToast: state => state.toast,
  },
});

const {
  deviceChanged,
  permissionsChanged,
  screenChanged,
  toastShown,
  toastShownOnNextScreen,
  toastHidden,
} = deviceSlice.actions;
const {
  selectIsOnline,
  selectIsOnScreen,
  selectMayStartRadio,
  selectHasPasscode,
  selectHasPasskeys,
  selectMayUseBluetooth,
  selectCanAskForBluetooth,
  selectMayNotify,
  selectToast,
} = deviceSlice.selectors;

export {
  deviceSlice,
  deviceChanged,
  permissionsChanged,
  screenChanged,
  toastShown,
  toastShownOnNextScreen,
  toastHidden,
  selectIsOnline,
  selectIsOnScreen,
  selectMayStartRadio,
  selectHasPasscode,
  selectHasPasskeys,
  selectMayUseBluetooth,
  selectCanAskForBluetooth,
  selectMayNotify,
  selectToast,
};
