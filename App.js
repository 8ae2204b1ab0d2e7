import {NavigationContainer} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {StatusBar, StyleSheet} from 'react-native';
import {
  SafeAreaProvider,
  initialWindowMetrics,
} from 'react-native-safe-area-context';
import {Provider, useSelector} from 'react-redux';
import {palette} from './src/assets/palette';
import {startApp} from './src/redux/actions/sessionActions';
import {selectStage} from './src/redux/selectors';
import {createStore} from './src/redux/store';
import {ServicesContext} from './src/views/hooks/useServices';
import LockGate from './src/views/navigation/LockGate';
import {SCREENS_BY_STAGE} from './src/views/navigation/stages';
import Toast from './src/views/parts/Toast';

const Stack = createStackNavigator();

// One person's chat is never reused for another's.
const routeId = ({params}) => params?.peerKey;

const App = () => {
  const stage = useSelector(selectStage);
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar barStyle="light-content" />
      <LockGate>
        <NavigationContainer key={stage}>
          <Stack.Navigator
            screenOptions={{headerShown: false, cardStyle: styles.card}}>
            {Object.entries(SCREENS_BY_STAGE[stage]).map(([name, screen]) => (
              <Stack.Screen
                key={name}
                name={name}
                component={screen}
                getId={routeId}
              />
            ))}
          </Stack.Navigator>
        </NavigationContainer>
      </LockGate>
      <Toast />
    </SafeAreaProvider>
  );
};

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

const styles = StyleSheet.create({
  card: {flex: 1, backgroundColor: palette.background},
});

export {launchApp};
