import NetInfo from '@react-native-community/netinfo';
import {changesOnly} from './changesOnly';

const createNetwork = () => {
  // Left alone, netinfo polls a Google address on iOS.
  NetInfo.configure({reachabilityShouldRun: () => false});

  return {
    watch: listener => {
      // netinfo also reports each change of signal strength.
      const report = changesOnly(listener);
      return NetInfo.addEventListener(({isConnected}) =>
        report(Boolean(isConnected)),
      );
    },
  };
};

export {createNetwork};
