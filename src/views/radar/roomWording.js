import {plural} from '../wording';

const isPartlyMet = ({people, heardCount}) => people.length < heardCount;

// A count among the people met is a lower bound while others are still unmet.
const atLeast = (room, count) =>
  isPartlyMet(room) ? `at least ${count}` : count;

// How many people nearby a choice of tags matches.
const forecast = (room, matchCount) => {
  if (matchCount > 0) {
    return `These tags match ${atLeast(room, plural(matchCount, 'person', 'people'))} nearby.`;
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
    ? `Earshot has checked ${plural(people.length, 'person', 'people')} and keeps looking. You can put the phone away.`
    : 'You can put the phone away. Earshot keeps looking.';
};

export {atLeast, forecast, searchProgress};
