import {SECOND} from '@earshot/contract/time';
import {useEffect, useReducer} from 'react';
import {useSelector} from 'react-redux';
import {selectIsOnScreen} from '../../redux/reducers/deviceReducer';
import {useServices} from './useServices';

const REFRESH_EVERY = 15 * SECOND;

// The time, with a fresh render now and then and on coming back on screen.
const useNow = () => {
  const {clock} = useServices();
  const isOnScreen = useSelector(selectIsOnScreen);
  const [refreshes, refresh] = useReducer(count => count + 1, 0);

  useEffect(() => {
    if (isOnScreen) {
      const timer = clock.setTimeout(refresh, REFRESH_EVERY);
      return () => clock.clearTimeout(timer);
    }
  }, [clock, isOnScreen, refreshes]);

  return clock.now();
};

export {useNow};
