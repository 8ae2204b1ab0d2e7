import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {Platform} from 'react-native';
import QuickCrypto from 'react-native-quick-crypto';
import {createPrimitives} from '../crypto/primitives';
import {createLog} from '../utils/log';
import AdBanner from './AdBanner';
import {appState} from './appState';
import {createCentral} from './central';
import DateTimePicker from './DateTimePicker';
import {createForegroundService} from './foregroundService';
import {keystore} from './keystore';
import {createNetwork} from './network';
import {createNotificationEvents} from './notificationEvents';
import {createNotifications} from './notifications';
import {passkeys} from './passkeys';
import {createPeripheral} from './peripheral';
import {permissions} from './permissions';
import {screenLock} from './screenLock';
import {sharing} from './sharing';

// Call this once, as the bundle loads: it registers the background handlers.
const createPhoneServices = serverUrl => {
  const notificationEvents = createNotificationEvents();

  const clock = {now: Date.now, setTimeout, clearTimeout};

  return {
    platform: Platform.OS,
    central: createCentral(),
    peripheral: createPeripheral(),
    clock,
    log: createLog({clock}),
    crypto: createPrimitives(QuickCrypto),
    server: {url: serverUrl, fetch, WebSocket},
    keystore,
    openKeyValue: createAsyncStorage,
    permissions,
    network: createNetwork(),
    appState,
    screenLock,
    passkeys,
    notifications: createNotifications(notificationEvents),
    foregroundService: createForegroundService(notificationEvents),
    sharing,
    components: {AdBanner, DateTimePicker},
  };
};

export {createPhoneServices};
