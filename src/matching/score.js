import {tagKey} from '@earshot/contract/tag';

// Weights and thresholds, in hundredths.
const TAG_WEIGHT = 60;
const INTEREST_WEIGHT = 30;
const EVENT_WEIGHT = 10;
const GOOD_FROM = 50;
const STRONG_FROM = 65;
const EXCELLENT_ABOVE = 80;

// A card is scored hundreds of times in a crowd, and keys are slow to work out.
const keyedTagsCache = new WeakMap();

// Each tag once: its key, and at the same index its label.
const keyedTags = tags => {
  let keyed = keyedTagsCache.get(tags);
  if (!keyed) {
    const byKey = new Map(tags.map(label => [tagKey(label), label]));
    keyed = {keys: [...byKey.keys()], labels: [...byKey.values()]};
    keyedTagsCache.set(tags, keyed);
  }
  return keyed;
};

// The Jaccard index is `shared.length / union`, and 0 for two empty lists.
const overlap = (mine, theirs) => {
  const shared = mine.filter(item => theirs.includes(item));
  return {shared, union: mine.length + theirs.length - shared.length || 1};
};

const bandOf = (points, denominator) => {
  if (points > EXCELLENT_ABOVE * denominator) {
    return 'Excellent';
  }
  if (points >= STRONG_FROM * denominator) {
    return 'Strong';
  }
  return points >= GOOD_FROM * denominator ? 'Good' : null;
};

// Works in whole numbers over a common denominator. In floating point, tags
// 2 of 3 with interests 1 of 3 fall just short of 0.5 and lose a true match.
const weigh = (tags, interests, sameEvent) => {
  const denominator = tags.union * interests.union;
  const points =
    TAG_WEIGHT * tags.shared.length * interests.union +
    INTEREST_WEIGHT * interests.shared.length * tags.union +
    (sameEvent ? EVENT_WEIGHT * denominator : 0);
  return {
    score: points / (100 * denominator),
    band: bandOf(points, denominator),
  };
};

// Both phones reach the same score. Each gets the shared tags in its own spelling.
const scoreCards = (mine, theirs, sameEvent) => {
  const {keys, labels} = keyedTags(mine.tags);
  const tags = overlap(keys, keyedTags(theirs.tags).keys);
  const interests = overlap(mine.interests, theirs.interests);
  const {score, band} = weigh(tags, interests, sameEvent);
  return {
    score,
    band,
    sharedTags: tags.shared.map(key => labels[keys.indexOf(key)]).sort(),
    sharedInterests: interests.shared.sort(),
  };
};

// Gives a function that says how many of these people a choice of tags would
// match. It compares the interests only once, however many choices are tried.
const createMatchCounter = (ownInterests, people) => {
  const others = people.map(({tags, interests, sameEvent}) => ({
    keys: keyedTags(tags).keys,
    interests: overlap(ownInterests, interests),
    sameEvent,
  }));
  return ownTags => {
    const ownKeys = keyedTags(ownTags).keys;
    return others.filter(
      ({keys, interests, sameEvent}) =>
        weigh(overlap(ownKeys, keys), interests, sameEvent).band,
    ).length;
  };
};

export {createMatchCounter, keyedTags, scoreCards};
