import {startApp} from '../../src/redux/actions/sessionActions';
import {createStore} from '../../src/redux/store';
import {reachServer} from './internet';

// The whole app but its screens, started on a simulated phone.
const launchHeadless = async (phone, {crypto, serverUrl, internet}) => {
  const store = createStore({
    ...phone.launch(),
    crypto,
    passkeys: {isSupported: () => false},
    server: reachServer(serverUrl, phone, internet),
  });
  await store.dispatch(startApp());
  return store;
};

export {launchHeadless};
