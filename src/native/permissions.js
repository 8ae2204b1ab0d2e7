import {Linking, Platform} from 'react-native';
import {
  PERMISSIONS,
  RESULTS,
  checkMultiple,
  checkNotifications,
  openSettings,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';
import {duringSystemPrompt} from './appState';

// A scan hears nothing with approximate location, but Android ignores a
// request for precise location that does not ask for both.
const ANDROID_BLUETOOTH = [
  PERMISSIONS.ANDROID.BLUETOOTH_SCAN,
  PERMISSIONS.ANDROID.BLUETOOTH_CONNECT,
  PERMISSIONS.ANDROID.BLUETOOTH_ADVERTISE,
  PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
  PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
];

// iOS lets an app open only its own settings.
const ANDROID_SWITCH_PAGES = {
  bluetooth: 'android.settings.BLUETOOTH_SETTINGS',
  location: 'android.settings.LOCATION_SOURCE_SETTINGS',
};

const bluetoothPermissions = () =>
  Platform.OS === 'android' ? ANDROID_BLUETOOTH : [PERMISSIONS.IOS.BLUETOOTH];

// A permission that an older Android lacks is "unavailable", and not needed.
const worstOf = results => {
  if (results.includes(RESULTS.BLOCKED)) {
    return 'blocked';
  }
  return results.includes(RESULTS.DENIED) ? 'denied' : 'granted';
};

const bluetooth = {
  check: async () =>
    worstOf(Object.values(await checkMultiple(bluetoothPermissions()))),

  request: async () => {
    const results = await requestMultiple(bluetoothPermissions());
    // With Bluetooth off, iOS answers "unavailable" whatever the person chose.
    return Platform.OS === 'ios'
      ? bluetooth.check()
      : worstOf(Object.values(results));
  },
};

const notifications = {
  check: async () => worstOf([(await checkNotifications()).status]),

  request: async () =>
    worstOf([(await requestNotifications(['alert', 'sound'])).status]),
};

const subjects = {bluetooth, notifications};

const permissions = {
  check: subject => subjects[subject].check(),

  request: subject => duringSystemPrompt(subjects[subject].request),

  openSettings: page => {
    if (Platform.OS === 'android' && page in ANDROID_SWITCH_PAGES) {
      return Linking.sendIntent(ANDROID_SWITCH_PAGES[page]);
    }
    return openSettings(page === 'notifications' ? page : 'application');
  },
};

export {permissions};
