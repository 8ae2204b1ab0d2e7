import {scoreCards} from '../../matching/score';
import {IDS, MAX_REFERRALS} from '../constants';

// The ids that a card is likely to match, best first. It assumes the event
// bonus, as we cannot know who holds which event's key.
const likelyMatches = (card, sightings) =>
  sightings
    .filter(({traits}) => traits)
    .map(({id, traits}) => ({id, result: scoreCards(card, traits, true)}))
    .filter(({result}) => result.band)
    .sort((a, b) => b.result.score - a.result.score)
    .slice(0, MAX_REFERRALS)
    .map(({id}) => id);

// Gives each key one list a quarter hour, so that no one can map the room by
// trying one card after another.
const createReferrer = clock => {
  const referredAt = new Map();
  return (peerKey, card, sightings) => {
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
    return likelyMatches(card, sightings);
  };
};

export {createReferrer};
