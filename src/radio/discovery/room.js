const isSameRoom = (one, other) =>
  one.heardCount === other.heardCount &&
  one.people.length === other.people.length &&
  one.people.every((person, index) => person === other.people[index]);

// Gives a function that takes the sightings of the phones heard now, and tells
// `onChange` how many they are and what is on the cards of those we have met.
const createRoomReporter = ({isBlocked, onChange}) => {
  let reported = {heardCount: 0, people: []};

  return heard => {
    // One person can be heard under two ids, so those we have met go by key.
    const traitsByKey = new Map();
    let unmetCount = 0;
    for (const {peerKey, traits} of heard) {
      if (!traits) {
        unmetCount += 1;
      } else if (!isBlocked(peerKey)) {
        traitsByKey.set(peerKey, traits);
      }
    }
    const people = [...traitsByKey.values()];
    const room = {heardCount: people.length + unmetCount, people};
    if (!isSameRoom(room, reported)) {
      reported = room;
      onChange(room);
    }
  };
};

export {createRoomReporter};
