import {DIAL} from '../constants';

// Whether each match can still find this phone. On every link, two matches tell
// each other whether the other's address is the 'same' as on their last link,
// 'new' or 'unknown'. That is the only way for an iPhone to learn that its own
// address has changed.
const createReachability = ({clock, cannotAdvertise}) => {
  const lastDeviceIdOf = new Map();
  const pollAt = new Map();
  const linkedSinceWeMoved = new Set();

  const describeAddress = (peerKey, deviceId) => {
    if (!deviceId) {
      return 'unknown';
    }
    const lastDeviceId = lastDeviceIdOf.get(peerKey) ?? deviceId;
    lastDeviceIdOf.set(peerKey, deviceId);
    return deviceId === lastDeviceId ? 'same' : 'new';
  };

  const noteOurAddress = (peerKey, description) => {
    // From anyone else, 'new' is about a change that we know of already.
    if (description === 'new' && linkedSinceWeMoved.has(peerKey)) {
      linkedSinceWeMoved.clear();
    }
    linkedSinceWeMoved.add(peerKey);
    // An iPhone takes the address of any link for one that it could dial.
    if (description === 'unknown' || cannotAdvertise()) {
      pollAt.set(peerKey, clock.now() + DIAL.pollEvery);
    } else {
      pollAt.delete(peerKey);
    }
  };

  return {
    describeAddress,
    noteOurAddress,
    hasOurOldAddress: peerKey => !linkedSinceWeMoved.has(peerKey),
    isPollDue: peerKey => clock.now() >= (pollAt.get(peerKey) ?? Infinity),
  };
};

export {createReachability};
