import {canChat} from '../../matching/matchState';
import {readOwnIds, writeOwnIds} from '../../storage/ephemeralIdStorage';
import {IDS} from '../constants';
import {newId} from './ephemeralIds';

const shareFor = match => (canChat(match) ? IDS.forChats : IDS.forMatches);

// Our own current id and those that follow it. They are stored, so that matches
// still know this phone after a restart.
const openOwnIds = async ({records, crypto, wallClock, onError}) => {
  // `period` is the quarter hour in which the first of `ids` is current.
  let {ids, period} = await readOwnIds(records);
  let wasUsedOnLink = false;
  const lastToldTo = new Map();

  const periodNow = () => Math.floor(wallClock.now() / IDS.lifetime);

  const store = () => writeOwnIds(records, {ids, period}).catch(onError);

  const startFrom = kept => {
    ids = Array.from(
      {length: 1 + IDS.forChats.ahead},
      (_, index) => kept[index] ?? newId(crypto),
    );
    period = periodNow();
    wasUsedOnLink = false;
    store();
  };

  return {
    // An id is taken only when it is needed, so time off air uses none up.
    current: () => {
      if (period !== periodNow()) {
        startFrom(ids.slice(1));
      }
      return ids[0];
    },

    retireCurrent: () => {
      if (period !== null) {
        period = null;
        store();
      }
    },

    markUsedOnLink: () => {
      wasUsedOnLink = true;
    },

    wasUsedOnLink: () => wasUsedOnLink,

    discardAll: () => startFrom([]),

    listFor: match => ids.slice(0, 1 + shareFor(match).ahead),

    markTold: (peerKey, toldIds) => lastToldTo.set(peerKey, toldIds.at(-1)),

    needsTelling: match =>
      ids.indexOf(lastToldTo.get(match.peerKey)) < shareFor(match).fewestLeft,
  };
};

export {openOwnIds};
