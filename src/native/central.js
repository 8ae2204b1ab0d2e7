import {BleManager, State} from 'react-native-ble-plx';
import {changesOnly} from './changesOnly';
import {createConnections} from './connections';
import {createScan} from './scan';

// Android reports Resetting while the adapter turns on or off.
const STATES = {
  [State.PoweredOn]: 'on',
  [State.PoweredOff]: 'off',
  [State.Resetting]: 'off',
  [State.Unauthorized]: 'unauthorized',
  [State.Unsupported]: 'unsupported',
};

// iOS keeps the scan and the links up under this name after it has evicted the
// app, and starts the app again at the next Bluetooth event.
const RESTORE_IDENTIFIER = 'app.earshot.central';

const createCentral = ({companyId, log}) => {
  let manager;

  // Creating the manager raises the permission prompt on iOS, so it waits for
  // the first call that needs it.
  const getManager = () =>
    (manager ??= new BleManager({
      restoreStateIdentifier: RESTORE_IDENTIFIER,
      restoreStateFunction: restored => restored && clearRestored(restored),
    }));

  const scan = createScan({getManager, companyId, log});
  const connections = createConnections({getManager, log});

  const watchState = listener => {
    const report = changesOnly(listener);
    const subscription = getManager().onStateChange(state => {
      if (state !== State.Unknown) {
        report(STATES[state]);
      }
    }, true);
    return () => subscription.remove();
  };

  // The radio starts afresh after a relaunch, so what the old process left
  // running is ended. iOS takes no such call until Bluetooth is on.
  const clearRestored = ({connectedPeripherals}) => {
    log.info('iOS restored Bluetooth after evicting the app');
    const stopWatching = watchState(state => {
      if (state === 'on') {
        stopWatching();
        scan.stopRestored();
        connections.endRestored(connectedPeripherals.map(({id}) => id));
      }
    });
  };

  return {
    watchState,
    startScan: scan.start,
    stopScan: scan.stop,
    connect: connections.connect,
    disconnect: connections.disconnect,
  };
};

export {createCentral};
