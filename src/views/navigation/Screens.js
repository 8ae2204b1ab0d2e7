import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {useEffect, useRef} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {themedStyles, useTheme} from '../../assets/theme';
import {screenChanged, toastHidden} from '../../redux/reducers/deviceReducer';
import {stackOpened} from '../../redux/reducers/notificationReducer';
import {selectSessionStatus} from '../../redux/reducers/sessionReducer';
import {selectStage} from '../../redux/selectors';
import {SCREENS_BY_STAGE} from './stages';

const Stack = createStackNavigator();

// One person's chat is never reused for another's.
const routeId = ({params}) => params?.peerKey;

// The stack of the present stage.
const Screens = () => {
  const dispatch = useDispatch();
  const styles = useStyles();
  const stage = useSelector(selectStage);
  const isSignedIn = useSelector(selectSessionStatus) === 'signedIn';
  const navigation = useNavigationContainerRef();
  const shownRoute = useRef(null);

  const rememberRoute = () => {
    shownRoute.current = navigation.getCurrentRoute().key;
  };

  const reportNewRoute = () => {
    const {key, name, params} = navigation.getCurrentRoute();
    if (key !== shownRoute.current) {
      rememberRoute();
      dispatch(screenChanged({screen: name, peerKey: params?.peerKey}));
    }
  };

  // Android can open a new window on the same store.
  const reportNewStack = () => {
    rememberRoute();
    dispatch(stackOpened());
  };

  // A toast goes with its stage, unless it came while the account was opening.
  useEffect(() => {
    if (isSignedIn) {
      return () => dispatch(toastHidden());
    }
  }, [dispatch, isSignedIn, stage]);

  return (
    <NavigationContainer
      key={stage}
      ref={navigation}
      theme={useTheme() === 'dark' ? DarkTheme : DefaultTheme}
      onReady={reportNewStack}
      onStateChange={reportNewRoute}>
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
  );
};

const useStyles = themedStyles(palette => ({
  card: {flex: 1, backgroundColor: palette.background},
}));

export default Screens;
