import {SCAN} from '../constants';

// Keeps the app's one scan running. `update` is called on every tick with
// 'screen', 'background' or null.
const createScanner = ({central, clock, log, onAdvert}) => {
  let runningMode = null;
  let startedAt = -Infinity;
  let heardAt = -Infinity;
  let error = null;

  const stop = () => {
    if (runningMode) {
      central.stopScan();
      runningMode = null;
    }
  };

  const start = mode => {
    stop();
    runningMode = mode;
    startedAt = clock.now();
    heardAt = startedAt;
    central.startScan({
      lowLatency: mode === 'screen',
      onAdvert: advert => {
        heardAt = clock.now();
        onAdvert(advert);
      },
      onError: (code, cause) => {
        // It is tried again every few seconds, so the same failure is logged once.
        if (code !== error) {
          log.error('The scan failed', cause ?? code);
        }
        runningMode = null;
        error = code;
      },
    });
  };

  const update = mode => {
    if (!mode) {
      stop();
      error = null;
      return;
    }
    const age = clock.now() - startedAt;
    if (runningMode && age >= SCAN.provenAfter) {
      error = null;
    }
    const needsStart =
      runningMode !== mode ||
      age >= SCAN.restartAfter ||
      clock.now() - heardAt >= SCAN.restartAfterSilence;
    if (needsStart && age >= SCAN.startGap) {
      start(mode);
    }
  };

  return {update, error: () => error, startedAt: () => startedAt};
};

export {createScanner};
