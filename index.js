import {AppRegistry} from 'react-native';
import {launchApp} from './App';
import {name, serverUrl} from './app.json';
import {createPhoneServices} from './src/native/services';

// Every call and socket takes its address from this one, so all of them use TLS.
if (!serverUrl.startsWith('https://')) {
  throw new Error('serverUrl in app.json must start with https://');
}

const Root = launchApp(createPhoneServices(serverUrl));

AppRegistry.registerComponent(name, () => Root);
