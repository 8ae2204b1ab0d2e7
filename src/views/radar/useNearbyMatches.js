import {SECOND} from '@earshot/contract/time';
import {useEffect, useState} from 'react';
import {shallowEqual, useStore} from 'react-redux';
import {selectNearby} from '../../redux/reducers/matchReducer';
import {useServices} from '../hooks/useServices';

// The matches in range, best first. In a crowd they change many times a
// second, so the list takes a change at once and then rests for a second.
const useNearbyMatches = () => {
  const store = useStore();
  const {clock} = useServices();
  const [matches, setMatches] = useState(() => selectNearby(store.getState()));

  useEffect(() => {
    let unsubscribe = null;
    const update = () => {
      const latest = selectNearby(store.getState());
      if (!shallowEqual(latest, matches)) {
        setMatches(latest);
      }
    };
    const rest = clock.setTimeout(() => {
      unsubscribe = store.subscribe(update);
      update();
    }, SECOND);
    return () => {
      clock.clearTimeout(rest);
      unsubscribe?.();
    };
  }, [clock, matches, store]);

  return matches;
};

export {useNearbyMatches};
