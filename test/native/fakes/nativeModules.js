// The libraries' native sides. Jest loads this before the code under test, whose
// libraries then run their real JavaScript.
import {
  AppState,
  DeviceEventEmitter,
  Linking,
  NativeModules,
} from 'react-native';
import {SERVICE_UUID} from '../../../src/radio/uuids';

jest.mock('react-native-nitro-modules', () => require('./nitro'));

const done = async () => {};
const gives = value => async () => value;
const emitter = {addListener: () => {}, removeListeners: () => {}};

const defaults = {
  EarshotPeripheral: {
    ...emitter,
    openService: done,
    advertise: done,
    notifyCentral: done,
    closeService: done,
  },
  EarshotScanner: {...emitter, startScan: done, stopScan: done},
  EarshotWakeLock: {
    acquireLock: () => {},
    acquireLockLater: () => {},
    releaseLock: () => {},
  },
  CaptureProtection: {...emitter, allow: done, prevent: done},
  BlePlx: {
    ...emitter,
    createClient: () => {},
    destroyClient: done,
    state: gives('PoweredOn'),
    startDeviceScan: done,
    stopDeviceScan: done,
    isDeviceConnected: gives(false),
    connectToDevice: async id => ({id, mtu: 23}),
    discoverAllServicesAndCharacteristicsForDevice: async id => ({
      id,
      mtu: 185,
    }),
    servicesForDevice: gives([{uuid: SERVICE_UUID}]),
    monitorCharacteristicForDevice: () => new Promise(() => {}),
    writeCharacteristicForDevice: gives({}),
    readRSSIForDevice: async id => ({id, rssi: -61}),
    cancelTransaction: done,
    cancelDeviceConnection: async id => ({id}),
  },
  NotifeeApiModule: {
    ...emitter,
    getConstants: () => ({ANDROID_API_LEVEL: 35}),
    getInitialNotification: gives(null),
    createChannel: done,
    displayNotification: done,
    createTriggerNotification: done,
    cancelAllNotifications: done,
    cancelAllNotificationsWithIds: done,
    cancelNotification: done,
    cancelDisplayedNotification: done,
    cancelDisplayedNotifications: done,
    stopForegroundService: done,
  },
  RNKeychainManager: {
    getGenericPasswordForOptions: gives(false),
    setGenericPasswordForOptions: done,
    resetGenericPasswordForOptions: done,
    isPasscodeAuthAvailable: gives(true),
  },
  RNPermissions: {
    check: gives('granted'),
    request: gives('granted'),
    checkNotifications: gives({status: 'denied'}),
    requestNotifications: gives({status: 'granted'}),
    openSettings: done,
  },
  RNAsyncStorage: {
    getValues: async (database, keys) => keys.map(key => ({key, value: null})),
    getKeys: gives([]),
    setValues: done,
    removeValues: done,
    clearStorage: done,
  },
  RNCNetInfo: {
    ...emitter,
    configure: () => {},
    getCurrentState: gives({type: 'wifi', isConnected: true}),
  },
  Passkey: {create: gives({}), get: gives({})},
  RNShare: {
    getConstants: () => ({}),
    isBase64File: gives(false),
    open: gives({success: true}),
  },
  RNCClipboard: {...emitter, setString: () => {}},
  QuickBase64: {},
  RNCSafeAreaContext: {
    getConstants: () => ({
      initialWindowMetrics: {
        frame: {x: 0, y: 0, width: 390, height: 844},
        insets: {top: 47, right: 0, bottom: 34, left: 0},
      },
    }),
  },
};

const native = {};

const restoreDefaults = () => {
  for (const [name, methods] of Object.entries(defaults)) {
    native[name] ??= {};
    for (const [method, behaviour] of Object.entries(methods)) {
      native[name][method] ??= jest.fn();
      native[name][method].mockReset().mockImplementation(behaviour);
    }
  }
  AppState.currentState = 'active';
  DeviceEventEmitter.removeAllListeners('appStateChange');
};

restoreDefaults();
afterEach(restoreDefaults);

for (const event of [
  'Scan',
  'Read',
  'StateChange',
  'Disconnection',
  'RestoreState',
]) {
  native.BlePlx[`${event}Event`] = `${event}Event`;
}
Object.assign(NativeModules, native);
global.WebSocket = jest.fn();
AppState.addEventListener = (type, listener) =>
  DeviceEventEmitter.addListener('appStateChange', listener);
Linking.addEventListener = (type, listener) =>
  DeviceEventEmitter.addListener(type, listener);

const emit = (event, body) => DeviceEventEmitter.emit(event, body);

const moveAppTo = state => {
  AppState.currentState = state;
  emit('appStateChange', state);
};

const settle = () => new Promise(resolve => setTimeout(resolve));

// Keeps the method's next call pending, and gives the function that answers it.
const holdNextCall = method => {
  let answer;
  method.mockReturnValueOnce(new Promise(resolve => (answer = resolve)));
  return answer;
};

export {emit, holdNextCall, moveAppTo, native, settle};
