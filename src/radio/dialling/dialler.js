import {DIAL, RANGE} from '../constants';
import {createFailureLog} from '../failureLog';
import {FRESH_PACE, paceAfterDial} from './pace';

const dialError = code =>
  Object.assign(new Error('The dial was abandoned'), {code});

// Dials whoever `chooseDial` picks, one attempt at a time. The next attempt
// starts while the last exchange runs.
const createDialler = ({
  central,
  clock,
  log,
  ownIds,
  pool,
  sightings,
  heardNow,
  findCandidates,
  chooseDial,
  startSession,
  isOnAir,
  isOwnIdOnAir,
  onBluetoothEvent,
}) => {
  const logFailure = createFailureLog(log);
  let abandonAttempt = null;
  let nextDialAt = 0;
  let pace = FRESH_PACE;

  const connect = async (deviceId, timeout, listeners) => {
    const abandoned = new Promise((resolve, reject) => {
      abandonAttempt = code => reject(dialError(code));
    });
    const timer = clock.setTimeout(() => abandonAttempt('timedOut'), timeout);
    const connection = await Promise.race([
      central.connect(deviceId, listeners),
      abandoned,
    ]).finally(() => clock.clearTimeout(timer));
    if (!isOnAir()) {
      throw dialError('cancelled');
    }
    return connection;
  };

  const openSession = async (sighting, timeout) => {
    const {deviceId} = sighting;
    // The peer speaks first, and may do so before `connect` has resolved.
    const earlyChunks = [];
    let link = null;
    const {maxPayload, write, readRssi} = await connect(deviceId, timeout, {
      onBytes: chunk => {
        if (link) {
          link.receive(chunk);
        } else {
          earlyChunks.push(chunk);
        }
        onBluetoothEvent();
      },
      onClose: () => link?.drop(),
    });
    const hangUp = () => central.disconnect(deviceId);
    link = startSession(
      {maxPayload, send: write, hangUp, readRssi},
      {isDialler: true, deviceId, dialled: sighting},
    );
    earlyChunks.forEach(link.receive);
  };

  const noteFailure = ({sighting, reason}, error) => {
    logFailure(`Dial failed (${error.code ?? 'failed'})`, error);
    sightings.backOff(sighting);
    // Something queued is worth more tries, since they may have only stepped out.
    if (error.code === 'timedOut' && reason !== 'deliver') {
      sightings.markGone(sighting);
    }
    // Other apps on a locked iPhone can look like ours. A phone that has shown
    // an id does run Earshot, and may only be restarting.
    if (error.code === 'serviceMissing' && sighting.id === null) {
      sightings.markOtherApp(sighting);
    }
  };

  const dial = async ({sighting, reason}) => {
    const timeout =
      reason === 'unnamedIphone' ? DIAL.shortTimeout : DIAL.timeout;
    sightings.markDialled(sighting);
    nextDialAt = clock.now() + DIAL.shortestGap;
    pace = paceAfterDial(pace, reason, clock.now());
    log.count('Dials');
    log.count(`Dials (${reason})`);
    try {
      await openSession(sighting, timeout);
    } catch (error) {
      central.disconnect(sighting.deviceId);
      noteFailure({sighting, reason}, error);
    }
    abandonAttempt = null;
    dialNext();
  };

  const dialNext = () => {
    if (abandonAttempt || !isOnAir() || clock.now() < nextDialAt) {
      return;
    }
    const heard = heardNow();
    const chosen = chooseDial({
      candidates: findCandidates(heard),
      pace,
      isCrowded: heard.length > RANGE.crowdSize,
      sessions: pool.sessions(),
      ownId: ownIds.current(),
      isOwnIdOnAir: isOwnIdOnAir(),
      now: clock.now(),
    });
    if (chosen) {
      dial(chosen);
    }
  };

  const renewBurst = () => {
    pace = FRESH_PACE;
  };

  return {
    dialNext,
    renewBurst,
    isDialling: () => abandonAttempt !== null,
    stop: () => abandonAttempt?.('cancelled'),
  };
};

export {createDialler};
