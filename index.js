import {launchApp} from './App';
import {bluetoothCompanyId, name, serverUrl} from './app.json';
import {registerApp} from './src/native/registerApp';
import {createPhoneServices} from './src/native/services';

// Every call and socket takes its address from this one, so all of them use TLS.
if (!serverUrl.startsWith('https://')) {
  throw new Error('serverUrl in app.json must start with https://');
}

const services = createPhoneServices({serverUrl, bluetoothCompanyId});
const Root = launchApp(services);

registerApp({name, Root, links: services.links, log: services.log});
