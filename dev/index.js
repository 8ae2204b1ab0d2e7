import {NativeModules} from 'react-native';
import {launchApp} from '../App';
import {bluetoothCompanyId, name} from '../app.json';
import {registerApp} from '../src/native/registerApp';
import {createPhoneServices} from '../src/native/services';
import SampleAdBanner from './standIns/SampleAdBanner';

// The dev server runs beside Metro, so it is on the host that served this
// bundle. Over USB that is localhost, which `npm run android:ports` forwards.
const {hostname} = new URL(NativeModules.SourceCode.getConstants().scriptURL);
const services = createPhoneServices({
  serverUrl: `http://${hostname}:4000`,
  bluetoothCompanyId,
});

const Root = launchApp({
  ...services,
  components: {...services.components, AdBanner: SampleAdBanner},
});

registerApp({name, Root, links: services.links, log: services.log});
