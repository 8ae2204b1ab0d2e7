import {limits} from '@earshot/contract/limits';
import {isFitToSuggest, popularTags} from './roomTags';
import {createMatchCounter} from './score';

// Someone with this many matches is left in peace.
const ENOUGH_MATCHES = 3;

const subsetsOf = items =>
  items.reduce(
    (subsets, item) => [...subsets, ...subsets.map(some => [...some, item])],
    [[]],
  );

// Those that keep the most tags come first, and so win a tie.
const waysToNarrow = ownTags =>
  subsetsOf(ownTags.filter(isFitToSuggest))
    .filter(tags => tags.length > 0)
    .sort((a, b) => b.length - a.length)
    .map(tags => ({kind: 'keep', tags}));

const waysToAdd = (ownTags, nearbyTags) =>
  ownTags.length < limits.activeTags
    ? nearbyTags.map(tag => ({kind: 'add', tags: [...ownTags, tag]}))
    : [];

const waysToSwitch = nearbyTags =>
  nearbyTags.map(tag => ({kind: 'switch', tags: [tag]}));

// The one change of tags that brings the most matches among these people, as
// `{kind, tags, matchCount}`, or null if none is needed or none helps.
//
// The user's own tags come first: a tag from the room is added only if fewer
// tags would not help, and replaces them only if they match no one at all.
const adviseOnTags = (own, people) => {
  const countMatches = createMatchCounter(own.interests, people);
  const countNow = countMatches(own.tags);
  if (own.tags.length === 0 || countNow >= ENOUGH_MATCHES) {
    return null;
  }

  const bestOf = changes =>
    changes
      .map(change => ({...change, matchCount: countMatches(change.tags)}))
      .filter(({matchCount}) => matchCount > countNow)
      .sort((a, b) => b.matchCount - a.matchCount)[0] ?? null;

  const nearbyTags = popularTags(people);
  return (
    bestOf(waysToNarrow(own.tags)) ??
    bestOf(waysToAdd(own.tags, nearbyTags)) ??
    bestOf(countNow === 0 ? waysToSwitch(nearbyTags) : [])
  );
};

export {adviseOnTags};
