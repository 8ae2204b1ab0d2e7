import {SECOND} from '@earshot/contract/time';
import {useEffect, useReducer} from 'react';
import {useSelector, useStore} from 'react-redux';
import {selectIsOnScreen} from '../../redux/reducers/deviceReducer';
import {useServices} from '../hooks/useServices';

const MIN_GAP = SECOND;
const MAX_GAP = 15 * SECOND;

// `useSelector` and `useNow` in one, for what changes many times a second in a
// crowd. After each render it ignores the store for a second. It gives
// `[value, now]`, and also renders now and then so that `now` stays fresh.
const usePacedSelector = (select, isEqual) => {
  const store = useStore();
  const {clock} = useServices();
  const isOnScreen = useSelector(selectIsOnScreen);
  const [, renderAgain] = useReducer(count => count + 1, 0);
  const value = select(store.getState());

  useEffect(() => {
    if (!isOnScreen) {
      return;
    }
    let unsubscribe = null;
    const renderIfChanged = () => {
      if (!isEqual(select(store.getState()), value)) {
        renderAgain();
      }
    };
    const listen = () => {
      unsubscribe = store.subscribe(renderIfChanged);
      renderIfChanged();
    };
    const listenTimer = clock.setTimeout(listen, MIN_GAP);
    const refreshTimer = clock.setTimeout(renderAgain, MAX_GAP);
    return () => {
      clock.clearTimeout(listenTimer);
      clock.clearTimeout(refreshTimer);
      unsubscribe?.();
    };
  });

  return [value, clock.now()];
};

export {usePacedSelector};
