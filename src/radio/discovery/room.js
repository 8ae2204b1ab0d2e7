import {isFaint} from '../../matching/dwell';
import {isPaired} from '../../matching/matchState';
import {RANGE, TICK} from '../constants';

const isSameRoom = (one, other) =>
  one.heardCount === other.heardCount &&
  one.people.length === other.people.length &&
  one.people.every((person, index) => person === other.people[index]);

// A phone that has just changed its address has two sightings, but was never at
// both at once. So phones are counted at single moments: a recent one, and an
// earlier one that a slow scan has had time to confirm.
const countPhones = (heard, now) => {
  const countAt = time =>
    heard.filter(each => each.firstSeen <= time && time <= each.lastSeen)
      .length;
  return Math.max(countAt(now - 2 * TICK), countAt(now - RANGE.heardFor));
};

// Tells `onChange`, at most once a tick, how many phones are heard and what is
// on the cards of those that we have met.
const createRoom = ({clock, matches, onChange}) => {
  // By peer key. A card stays for as long as a silent match would stay in range,
  // which bridges the time between a change of id and the next exchange.
  const cards = new Map();
  let reported = {heardCount: 0, people: []};
  let reportedAt = -Infinity;

  // A stranger who has moved away could not be matched, whatever our tags.
  const canBeMatched = ({peerKey, trace}) =>
    !isFaint(trace) || isPaired(matches.get(peerKey));

  const updateCards = (heard, now) => {
    for (const sighting of heard.filter(({traits}) => traits)) {
      if (canBeMatched(sighting)) {
        cards.set(sighting.peerKey, {traits: sighting.traits, heardAt: now});
      } else {
        cards.delete(sighting.peerKey);
      }
    }
    cards.forEach(({heardAt}, peerKey) => {
      if (now - heardAt >= RANGE.lostAfter || matches.isBlocked(peerKey)) {
        cards.delete(peerKey);
      }
    });
  };

  // Takes the sightings of the phones heard now.
  const update = heard => {
    const now = clock.now();
    updateCards(heard, now);
    const unblocked = heard.filter(({peerKey}) => !matches.isBlocked(peerKey));
    const room = {
      heardCount: Math.max(countPhones(unblocked, now), cards.size),
      people: [...cards.values()].map(({traits}) => traits),
    };
    if (now - reportedAt >= TICK && !isSameRoom(room, reported)) {
      reported = room;
      reportedAt = now;
      onChange(room);
    }
  };

  // At once, or Radar would promise someone just blocked as a match on the way.
  const forget = peerKey => {
    const {traits} = cards.get(peerKey) ?? {};
    const people = reported.people.filter(person => person !== traits);
    reported = {...reported, people};
    onChange(reported);
  };

  return {update, forget, clear: () => cards.clear()};
};

export {createRoom};
