import {storedEphemeralIds} from '../../storage/ephemeralIdStorage';
import {IDS} from '../constants';
import {newId} from './ephemeralIds';

// Our own current id and the next few. They are stored, so that matches still
// know this phone after a restart.
const openOwnIds = async ({records, crypto, wallClock, onError}) => {
  let ids = await storedEphemeralIds.read(records);
  let currentPeriod = null;
  let wasUsedOnLink = false;
  const lastToldTo = new Map();

  const periodNow = () => Math.floor(wallClock.now() / IDS.lifetime);

  const startFrom = kept => {
    ids = Array.from(
      {length: 1 + IDS.toldAhead},
      (_, index) => kept[index] ?? newId(crypto),
    );
    currentPeriod = periodNow();
    wasUsedOnLink = false;
    storedEphemeralIds.write(records, ids).catch(onError);
  };

  return {
    // An id is taken only when it is needed, so time off air uses none up.
    current: () => {
      if (currentPeriod !== periodNow()) {
        startFrom(ids.slice(1));
      }
      return ids[0];
    },

    retireCurrent: () => {
      currentPeriod = null;
    },

    markUsedOnLink: () => {
      wasUsedOnLink = true;
    },

    wasUsedOnLink: () => wasUsedOnLink,

    discardAll: () => startFrom([]),

    list: () => ids,

    markTold: (peerKey, toldIds) => lastToldTo.set(peerKey, toldIds.at(-1)),

    knowsNext: peerKey => ids.indexOf(lastToldTo.get(peerKey)) > 0,
  };
};

export {openOwnIds};
