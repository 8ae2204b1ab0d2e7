import {RANGE} from '../constants';

// Which matches are in range: those heard lately, under an id that they told
// us or on a link.
const createPresence = ({clock, onChange, onLeave}) => {
  const ownerOfId = new Map();
  const idsOfPeer = new Map();
  const heardAt = new Map();

  const inRange = () => [...heardAt.keys()];

  const leave = peerKey => {
    if (heardAt.has(peerKey)) {
      onLeave(peerKey, clock.now() - heardAt.get(peerKey));
      heardAt.delete(peerKey);
      onChange(inRange());
    }
  };

  const hear = peerKey => {
    const isBack = !heardAt.has(peerKey);
    heardAt.set(peerKey, clock.now());
    if (isBack) {
      onChange(inRange());
    }
  };

  const learnIds = (peerKey, ids) => {
    idsOfPeer.get(peerKey)?.forEach(id => ownerOfId.delete(id));
    // One match must not be able to take over another's id by claiming it.
    const unclaimed = ids.filter(id => !ownerOfId.has(id));
    unclaimed.forEach(id => ownerOfId.set(id, peerKey));
    idsOfPeer.set(peerKey, unclaimed);
  };

  return {
    hear,
    inRange,
    learnIds,
    ownerOf: id => ownerOfId.get(id),

    forget: peerKey => {
      learnIds(peerKey, []);
      idsOfPeer.delete(peerKey);
      leave(peerKey);
    },

    dropLost: () =>
      heardAt.forEach((time, peerKey) => {
        if (clock.now() - time >= RANGE.lostAfter) {
          leave(peerKey);
        }
      }),

    dropAll: () => inRange().forEach(leave),
  };
};

export {createPresence};
