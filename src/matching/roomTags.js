import {maskObscenity} from '../utils/maskObscenity';
import {keyedTags} from './score';

// With fewer, a tag would tell the user what one stranger is open to.
const MIN_PEOPLE = 3;
const MAX_TAGS = 10;

const isFitToSuggest = label => maskObscenity(label) === label;

// The spelling that most people use, and of those the shortest.
const usualSpelling = spellings => {
  const counts = new Map();
  for (const label of spellings) {
    counts.set(label, (counts.get(label) ?? 0) + 1);
  }
  return [...counts.keys()].sort(
    (a, b) => counts.get(b) - counts.get(a) || a.length - b.length,
  )[0];
};

// The strangers' tags that a screen may name, the most used first.
const popularTags = people => {
  const spellingsByKey = new Map();
  for (const person of people) {
    const {keys, labels} = keyedTags(person.tags);
    keys.forEach((key, index) => {
      if (!spellingsByKey.has(key)) {
        spellingsByKey.set(key, []);
      }
      spellingsByKey.get(key).push(labels[index]);
    });
  }
  return [...spellingsByKey.values()]
    .filter(spellings => spellings.length >= MIN_PEOPLE)
    .sort((a, b) => b.length - a.length)
    .slice(0, MAX_TAGS)
    .map(usualSpelling)
    .filter(isFitToSuggest);
};

export {isFitToSuggest, popularTags};
