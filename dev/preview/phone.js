import {AppRegistry} from 'react-native';
import {launchApp} from '../../App';
import {name} from '../../app.json';
import {reachServer} from '../standIns/internet';
import SampleAdBanner from '../standIns/SampleAdBanner';
import BrowserDateTimePicker from './BrowserDateTimePicker';
import {browserPasskeys} from './browserPasskeys';
import {imitateFontScale} from './largeText';
import {nobleCrypto} from './nobleCrypto';

// The real app, in a frame of the room's page, on that page's simulated phone.
const phone = window.parent.room.phones[window.name];

const fontScale = new URLSearchParams(window.parent.location.search).get(
  'fontScale',
);
if (fontScale) {
  imitateFontScale(Number(fontScale));
}

const Root = launchApp({
  ...phone.launch(),
  crypto: nobleCrypto,
  passkeys: browserPasskeys,
  server: reachServer(window.origin, phone, window),
  components: {AdBanner: SampleAdBanner, DateTimePicker: BrowserDateTimePicker},
});

AppRegistry.registerComponent(name, () => Root);
AppRegistry.runApplication(name, {rootTag: document.getElementById('app')});
