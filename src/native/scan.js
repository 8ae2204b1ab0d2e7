import {Platform} from 'react-native';
import {ScanMode} from 'react-native-ble-plx';
import {EDDYSTONE_UUID, SERVICE_UUID} from '../radio/uuids';
import {toAdvert} from './adverts';
import {scanErrorCode} from './bleErrors';
import {createOverflowScan} from './overflowScan';

// These are Android's own numbers. iOS has no such setting.
const SCAN_MODES = {
  lowLatency: ScanMode.LowLatency,
  balanced: ScanMode.Balanced,
  lowPower: ScanMode.LowPower,
};

const createScan = ({getManager, companyId, log}) => {
  // iOS reports overflow adverts in ble-plx's scan.
  const overflowScan =
    Platform.OS === 'android' ? createOverflowScan({log}) : null;
  let isRunning = false;

  const stop = async () => {
    if (!isRunning) {
      return;
    }
    isRunning = false;
    overflowScan?.stop();
    await getManager()
      .stopDeviceScan()
      .catch(error => log.error('Stopping the scan failed', error));
  };

  const start = ({mode, onAdvert, onError}) => {
    const scanMode = SCAN_MODES[mode];
    const fail = error => {
      stop();
      onError(scanErrorCode(error), error);
    };
    const report = (error, device) =>
      error ? fail(error) : onAdvert(toAdvert(device, companyId));

    // ble-plx would leave an earlier scan running, with no way to stop it.
    stop();
    isRunning = true;
    overflowScan?.start(scanMode, onAdvert);
    return getManager()
      .startDeviceScan(
        [SERVICE_UUID, EDDYSTONE_UUID],
        {allowDuplicates: true, scanMode},
        report,
      )
      .catch(fail);
  };

  // ble-plx stops only a scan that it started, so this replaces the one that
  // iOS kept up for an evicted app, and then stops that.
  const stopRestored = async () => {
    if (!isRunning) {
      start({
        mode: 'lowPower',
        onAdvert: () => {},
        onError: (code, error) =>
          log.error('Ending a restored scan failed', error),
      });
      await stop();
    }
  };

  return {start, stop, stopRestored};
};

export {createScan};
