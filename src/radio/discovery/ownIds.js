import {canChat} from '../../matching/matchState';
import {readOwnIds, writeOwnIds} from '../../storage/ephemeralIdStorage';
import {IDS} from '../constants';
import {newId} from './ephemeralIds';

const shareFor = match => (canChat(match) ? IDS.forChats : IDS.forMatches);

// Our own current id and those that follow it. They are stored, so that matches
// still know this phone after a restart.
const openOwnIds = async ({records, matches, crypto, wallClock, onError}) => {
  let {ids, period, isRetired, lastSentTo} = await readOwnIds(records);
  let wasUsedOnLink = false;
  // By peer key, the last id of the list that they are known to hold.
  const lastHeldBy = new Map();

  const periodNow = () => Math.floor(wallClock.now() / IDS.lifetime);

  const store = () =>
    writeOwnIds(records, {ids, period, isRetired, lastSentTo}).catch(onError);

  // How many of our ids, from the current one on, end with this one.
  const countUpTo = id => (ids.includes(id) ? ids.indexOf(id) + 1 : 0);

  const dropFirst = count => {
    ids = Array.from(
      {length: 1 + IDS.forChats.ahead},
      (_, index) => ids[count + index] ?? newId(crypto),
    );
    lastSentTo = Object.fromEntries(
      Object.entries(lastSentTo).filter(([, id]) => ids.includes(id)),
    );
    period = periodNow();
    isRetired = false;
    wasUsedOnLink = false;
    store();
  };

  // No id that this peer may know goes on air again.
  const hideFrom = peerKey =>
    dropFirst(
      Math.max(countUpTo(lastSentTo[peerKey]), 1 + IDS.forMatches.ahead),
    );

  // A kill or a full disk can come between a block or a removal and `hideFrom`.
  Object.keys(lastSentTo)
    .filter(peerKey => !matches.get(peerKey) || matches.isBlocked(peerKey))
    .forEach(hideFrom);

  return {
    hideFrom,

    // An id is taken only when it is needed, so time off air uses none up.
    current: () => {
      if (isRetired || period !== periodNow()) {
        dropFirst(1);
      }
      return ids[0];
    },

    retireCurrent: () => {
      if (!isRetired) {
        isRetired = true;
        store();
      }
    },

    markUsedOnLink: () => {
      wasUsedOnLink = true;
    },

    wasUsedOnLink: () => wasUsedOnLink,

    // Gives the list to send to a match, and notes that they may now know it.
    shareWith: match => {
      const list = ids.slice(0, 1 + shareFor(match).ahead);
      if (list.length > countUpTo(lastSentTo[match.peerKey])) {
        lastSentTo = {...lastSentTo, [match.peerKey]: list.at(-1)};
        store();
      }
      return list;
    },

    markHeld: (peerKey, list) => lastHeldBy.set(peerKey, list.at(-1)),

    isRunningShort: match =>
      countUpTo(lastHeldBy.get(match.peerKey)) <= shareFor(match).fewestLeft,
  };
};

export {openOwnIds};
