import {DIAL} from '../constants';
import {LinkError} from '../link/linkErrors';
import {backOff} from './backOff';
import {findCandidates} from './candidates';

// Dials whoever `chooseDial` picks, one attempt at a time. The next attempt
// starts while the last exchange runs.
const createDialler = (radio, chooseDial) => {
  const {central, ownIds, steadyClock, switchboard} = radio;
  let abandonAttempt = null;
  let lastReason = null;

  // Resolves to the connection, or to null if the dial fails or is abandoned.
  const connect = async (deviceId, listeners) => {
    const abandoned = new Promise(resolve => {
      abandonAttempt = () => resolve(null);
    });
    const timer = steadyClock.setTimeout(abandonAttempt, DIAL.timeout);
    const connected = central.connect(deviceId, listeners).catch(() => null);
    const connection = await Promise.race([connected, abandoned]);
    steadyClock.clearTimeout(timer);
    return connection;
  };

  const startCall = (sighting, deviceId, {maxPayload, write, readRssi}) =>
    switchboard.start(
      {maxPayload, send: write, hangUp: () => central.disconnect(deviceId)},
      {
        isDialler: true,
        sighting,
        deviceId,
        readRssi: () =>
          readRssi().catch(() => {
            throw new LinkError('The signal could not be read');
          }),
      },
    );

  const dial = async sighting => {
    const {deviceId} = sighting;
    sighting.dialledAt = steadyClock.now();
    // The peer speaks first, and may do so before `connect` has resolved.
    const earlyChunks = [];
    let link = null;
    const connection = await connect(deviceId, {
      onBytes: chunk => (link ? link.receive(chunk) : earlyChunks.push(chunk)),
      onClose: () => link?.drop(),
    });

    if (connection && radio.isOnAir()) {
      link = startCall(sighting, deviceId, connection);
      earlyChunks.forEach(link.receive);
    } else {
      central.disconnect(deviceId);
      backOff(radio, sighting);
    }
    abandonAttempt = null;
    dialNext();
  };

  const dialNext = () => {
    if (abandonAttempt || !radio.isOnAir()) {
      return;
    }
    const chosen = chooseDial({
      lastReason,
      candidates: findCandidates(radio),
      calls: switchboard.calls(),
      ownId: ownIds.current(),
      isUnseen: radio.isUnseen(),
      now: steadyClock.now(),
    });
    if (chosen) {
      lastReason = chosen.reason;
      dial(chosen.sighting);
    }
  };

  return {dialNext, stop: () => abandonAttempt?.()};
};

export {createDialler};
