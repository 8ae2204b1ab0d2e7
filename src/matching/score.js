// Weights and thresholds, in hundredths.
const TAG_WEIGHT = 60;
const INTEREST_WEIGHT = 30;
const EVENT_WEIGHT = 10;
const GOOD_FROM = 50;
const STRONG_FROM = 65;
const EXCELLENT_ABOVE = 80;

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
const scoreCards = (mine, theirs, sameEvent) => {
  const tags = overlap(mine.tags, theirs.tags);
  const interests = overlap(mine.interests, theirs.interests);
  const denominator = tags.union * interests.union;
  const points =
    TAG_WEIGHT * tags.shared.length * interests.union +
    INTEREST_WEIGHT * interests.shared.length * tags.union +
    (sameEvent ? EVENT_WEIGHT * denominator : 0);

  return {
    score: points / (100 * denominator),
    band: bandOf(points, denominator),
    sharedTags: tags.shared.sort(),
    sharedInterests: interests.shared.sort(),
  };
};

export {scoreCards};
