import {SECOND} from '@earshot/contract/time';
import {useIsFocused} from '@react-navigation/native';
import {useEffect, useReducer, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {explainError} from '../../redux/actions/errorActions';
import {
  selectIsOnScreen,
  selectIsOnline,
} from '../../redux/reducers/deviceReducer';
import {useServices} from '../hooks/useServices';

const REFRESH_EVERY = 30 * SECOND;

// Keeps a console screen in line with the server while it is being looked at,
// by dispatching `toThunk(eventId)`. Gives the last `result`, or the `error`'s text.
const useRefresh = (toThunk, eventId) => {
  const dispatch = useDispatch();
  const {clock} = useServices();
  const isFocused = useIsFocused();
  const isOnScreen = useSelector(selectIsOnScreen);
  const isOnline = useSelector(selectIsOnline);
  const [refreshes, refresh] = useReducer(count => count + 1, 0);
  const [outcome, setOutcome] = useState({isLoading: true});

  useEffect(() => {
    if (!isFocused || !isOnScreen) {
      return;
    }
    let isLatest = true;
    dispatch(toThunk(eventId))
      .then(result => ({result}))
      .catch(error => ({error: dispatch(explainError(error))}))
      .then(latest => isLatest && setOutcome(latest));
    const timer = clock.setTimeout(refresh, REFRESH_EVERY);
    return () => {
      isLatest = false;
      clock.clearTimeout(timer);
    };
  }, [
    clock,
    dispatch,
    eventId,
    isFocused,
    isOnScreen,
    isOnline,
    refreshes,
    toThunk,
  ]);

  const retry = () => {
    setOutcome({isLoading: true});
    refresh();
  };

  return {...outcome, retry};
};

export {useRefresh};
