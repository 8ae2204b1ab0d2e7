import {AppRegistry, NativeModules} from 'react-native';
import {launchApp} from '../App';
import {name} from '../app.json';
import {createPhoneServices} from '../src/native/services';
import SampleAdBanner from './standIns/SampleAdBanner';

// The dev server runs beside Metro, so it is on the host that served this
// bundle. Over USB that is localhost, which `npm run android:ports` forwards.
const {hostname} = new URL(NativeModules.SourceCode.getConstants().scriptURL);
const services = createPhoneServices(`http://${hostname}:4000`);

const Root = launchApp({
  ...services,
  components: {...services.components, AdBanner: SampleAdBanner},
});

AppRegistry.registerComponent(name, () => Root);
