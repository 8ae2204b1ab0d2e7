import {plural} from '../wording';

const NO_MATCHES = 'No one nearby matches yet.';

const formatMatches = count => plural(count, 'match', 'matches');

const formatPeople = count => plural(count, 'person', 'people');

const isPartlyMet = ({people, heardCount}) => people.length < heardCount;

// A count among the people met is a lower bound while others are still unmet.
const atLeast = (room, count) =>
  isPartlyMet(room) ? `at least ${count}` : count;

// How many people nearby a choice of tags matches.
const forecast = (room, matchCount) => {
  if (matchCount > 0) {
    return `These tags match ${atLeast(room, formatPeople(matchCount))} nearby.`;
  }
  return isPartlyMet(room)
    ? 'These tags match no one nearby so far.'
    : 'These tags match no one nearby.';
};

// Tells an empty Radar from a broken one.
const searchProgress = ({people}, comingCount) => {
  if (comingCount > 0) {
    return `${plural(comingCount, 'match is', 'matches are')} on the way. This can take a minute.`;
  }
  return people.length > 0
    ? `Earshot has checked ${formatPeople(people.length)} and keeps looking. You can put the phone away.`
    : 'You can put the phone away. Earshot keeps looking.';
};

// The line over the current matches.
const listTitle = (shownCount, comingCount) => {
  if (shownCount === 0) {
    return comingCount > 0
      ? `${formatMatches(comingCount)} on the way`
      : NO_MATCHES;
  }
  const nearby = `${formatMatches(shownCount)} nearby`;
  return comingCount > 0 ? `${nearby}, ${comingCount} more on the way` : nearby;
};

export {
  NO_MATCHES,
  atLeast,
  forecast,
  listTitle,
  formatMatches,
  formatPeople,
  searchProgress,
};
