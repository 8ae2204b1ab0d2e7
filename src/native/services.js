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
import {createLinks} from './links';
import {createNetwork} from './network';
import {createNotificationEvents} from './notificationEvents';
import {createNotifications} from './notifications';
import {passkeys} from './passkeys';
import {createPeripheral} from './peripheral';
import {permissions} from './permissions';
import {createScreenLock} from './screenLock';
import {sharing} from './sharing';
import {vibration} from './vibration';
import {wakeLock} from './wakeLock';

// Call this once, as the bundle loads: it registers the background handlers.
const createPhoneServices = ({serverUrl, bluetoothCompanyId}) => {
  const companyId = Number(bluetoothCompanyId);
  const clock = {now: Date.now, setTimeout, clearTimeout};
  const log = createLog({clock});
  const notificationEvents = createNotificationEvents();

  return {
    platform: Platform.OS,
    central: createCentral({companyId, log}),
    peripheral: createPeripheral({companyId}),
    wakeLock,
    clock,
    log,
    crypto: createPrimitives(QuickCrypto),
    server: {url: serverUrl, fetch, WebSocket},
    keystore,
    openKeyValue: createAsyncStorage,
    permissions,
    network: createNetwork(),
    appState,
    screenLock: createScreenLock({log}),
    passkeys,
    notifications: createNotifications({notificationEvents, log}),
    foregroundService: createForegroundService({notificationEvents, log}),
    sharing,
    links: createLinks({log}),
    vibration,
    components: {AdBanner, DateTimePicker},
  };
};

export {createPhoneServices};
