import {StatusBar} from 'react-native';
import {
  SafeAreaProvider,
  initialWindowMetrics,
} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {startApp} from './src/redux/actions/sessionActions';
import {createStore} from './src/redux/store';
import {ServicesContext} from './src/views/hooks/useServices';
import LockGate from './src/views/navigation/LockGate';
import Screens from './src/views/navigation/Screens';
import NotificationBanner from './src/views/notifications/NotificationBanner';
import Toast from './src/views/parts/Toast';

// The header is dark in both themes, so the status bar's text is always light.
const App = () => (
  <SafeAreaProvider initialMetrics={initialWindowMetrics}>
    <StatusBar barStyle="light-content" />
    <LockGate>
      <Screens />
      <NotificationBanner />
    </LockGate>
    <Toast />
  </SafeAreaProvider>
);

// Starts the app on the given services, and returns its root component. The
// store and the radio run whether or not that is mounted.
const launchApp = services => {
  const {clock, platform, components} = services;
  const forViews = {clock, platform, components};
  const store = createStore(services);
  store.dispatch(startApp());

  return () => (
    <Provider store={store}>
      <ServicesContext value={forViews}>
        <App />
      </ServicesContext>
    </Provider>
  );
};

export {launchApp};
