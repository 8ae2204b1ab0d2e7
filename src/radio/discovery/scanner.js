import {RANGE, SCAN} from '../constants';

// Android works for every advert that it hears, which in a crowd is hundreds a
// second. There is no step below 'balanced': 'lowPower' would hear each phone
// in a crowd too seldom for the dwell rule.
const chooseScanMode = ({isOnScreen, heardCount, cardAge}) => {
  const isSettledInCrowd =
    heardCount > RANGE.crowdSize && cardAge >= SCAN.fastInCrowdFor;
  return isOnScreen && !isSettledInCrowd ? 'lowLatency' : 'balanced';
};

// Keeps the app's one scan running. `update` is called on every tick with
// the scan mode, or null for no scan.
const createScanner = ({central, clock, log, onAdvert}) => {
  let wantedMode = null;
  let runningMode = null;
  let startedAt = -Infinity;
  let recentStarts = [];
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
    recentStarts.push(startedAt);
    heardAt = startedAt;
    central.startScan({
      mode,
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

  const mayStart = () => {
    const now = clock.now();
    recentStarts = recentStarts.filter(time => now - time < SCAN.starts.within);
    const isResting = error !== null && now - startedAt < SCAN.retryAfter;
    return recentStarts.length < SCAN.starts.max && !isResting;
  };

  const update = mode => {
    if (mode !== wantedMode) {
      wantedMode = mode;
      log.info(`Scan mode: ${mode ?? 'off'}`);
    }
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
    if (needsStart && mayStart()) {
      start(mode);
    }
  };

  return {update, error: () => error, startedAt: () => startedAt};
};

export {chooseScanMode, createScanner};
