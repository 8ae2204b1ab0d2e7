import {DIAL} from '../constants';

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
  findCandidates,
  chooseDial,
  startSession,
  isOnAir,
  isUndiscoverable,
}) => {
  let abandonAttempt = null;
  let lastReason = null;

  const connect = async (deviceId, listeners) => {
    const abandoned = new Promise((resolve, reject) => {
      abandonAttempt = code => reject(dialError(code));
    });
    const timer = clock.setTimeout(
      () => abandonAttempt('timedOut'),
      DIAL.timeout,
    );
    const connection = await Promise.race([
      central.connect(deviceId, listeners),
      abandoned,
    ]).finally(() => clock.clearTimeout(timer));
    if (!isOnAir()) {
      throw dialError('cancelled');
    }
    return connection;
  };

  const openSession = async (sighting, deviceId) => {
    // The peer speaks first, and may do so before `connect` has resolved.
    const earlyChunks = [];
    let link = null;
    const {maxPayload, write, readRssi} = await connect(deviceId, {
      onBytes: chunk => (link ? link.receive(chunk) : earlyChunks.push(chunk)),
      onClose: () => link?.drop(),
    });
    const hangUp = () => central.disconnect(deviceId);
    link = startSession(
      {maxPayload, send: write, hangUp, readRssi},
      {isDialler: true, deviceId, sighting},
    );
    earlyChunks.forEach(link.receive);
  };

  const dial = async sighting => {
    const {deviceId} = sighting;
    sightings.markDialled(sighting);
    log.count('Dials');
    try {
      await openSession(sighting, deviceId);
    } catch (error) {
      log.count(`Dials that failed: ${error.code ?? 'failed'}`);
      log.error('A dial failed', error);
      central.disconnect(deviceId);
      sightings.backOff(sighting);
    }
    abandonAttempt = null;
    dialNext();
  };

  const dialNext = () => {
    if (abandonAttempt || !isOnAir()) {
      return;
    }
    const chosen = chooseDial({
      lastReason,
      candidates: findCandidates(),
      sessions: pool.sessions(),
      ownId: ownIds.current(),
      isUndiscoverable: isUndiscoverable(),
      now: clock.now(),
    });
    if (chosen) {
      lastReason = chosen.reason;
      dial(chosen.sighting);
    }
  };

  return {dialNext, stop: () => abandonAttempt?.('cancelled')};
};

export {createDialler};
