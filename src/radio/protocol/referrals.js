import {scoreCards} from '../../matching/score';
import {IDS, MAX_REFERRALS} from '../constants';

// The sightings that a card is likely to match, best first. It assumes the event
// bonus, as we cannot know who holds which event's key.
const likelyMatches = (card, sightings) =>
  sightings
    .filter(({traits}) => traits)
    .map(sighting => ({
      sighting,
      result: scoreCards(card, sighting.traits, true),
    }))
    .filter(({result}) => result.band)
    .sort((a, b) => b.result.score - a.result.score)
    .map(({sighting}) => sighting);

// Gives a function with which two phones that have swapped cards tell each
// other whom to dial next.
const createReferralSwap = ({clock, sightings, heardNow, isIos}) => {
  const referredAt = new Map();

  // Each key gets one list a quarter hour, so that no one can map the room by
  // trying one card after another.
  const takeListFor = (peerKey, card) => {
    const now = clock.now();
    for (const [key, time] of referredAt) {
      // The oldest come first.
      if (now - time < IDS.lifetime) {
        break;
      }
      referredAt.delete(key);
    }
    if (referredAt.has(peerKey)) {
      return [];
    }
    referredAt.set(peerKey, now);
    const others = heardNow().filter(each => each.peerKey !== peerKey);
    return likelyMatches(card, others).slice(0, MAX_REFERRALS);
  };

  // A locked iPhone shows no id, but Android phones all hear it at one address.
  // iOS hides addresses behind identifiers that mean nothing to another phone.
  const hasSharedAddress = ({isIphone}) => isIphone && !isIos;

  return async (channel, ownCard, peerCard) => {
    const bothHaveTags = ownCard.tags.length > 0 && peerCard.tags.length > 0;
    const list = bothHaveTags ? takeListFor(channel.peerKey, peerCard) : [];
    const {ids, addresses} = await channel.swap('referrals', {
      ids: list.map(({id}) => id),
      addresses: list.filter(hasSharedAddress).map(({deviceId}) => deviceId),
    });
    const isNamed = sighting =>
      ids.includes(sighting.id) ||
      (hasSharedAddress(sighting) && addresses.includes(sighting.deviceId));
    sightings.all().filter(isNamed).forEach(sightings.markReferred);
  };
};

export {createReferralSwap, likelyMatches};
