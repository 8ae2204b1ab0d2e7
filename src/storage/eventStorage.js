import {singleRecord} from './records';

// Android cannot read a value of 2 MB, and the public list can grow past that.
const EVENTS_PER_PAGE = 200;

const storedUnlockedEvents = singleRecord('unlockedEvents', []);

// The server keeps only a hash of a code, so `codes` is the one copy.
const storedOrganiser = singleRecord('organiser', {events: [], codes: {}});

const NO_PUBLIC_EVENTS = {etag: null, events: []};

const pageNames = count =>
  Array.from(
    {length: Math.ceil(count / EVENTS_PER_PAGE)},
    (_, index) => `publicEvents/${index}`,
  );

const storedPublicEvents = {
  initialValue: NO_PUBLIC_EVENTS,

  read: async records => {
    const {etag = null, count = 0} = (await records.read('publicEvents')) ?? {};
    const pages = await records.readMany(pageNames(count));
    const events = pages.filter(Boolean).flat();
    // With no tag, the next fetch brings back what a damaged page held.
    return {events, etag: events.length === count ? etag : null};
  },

  write: (records, {etag, events}) => {
    const pages = pageNames(events.length).map((name, index) => [
      name,
      events.slice(index * EVENTS_PER_PAGE, (index + 1) * EVENTS_PER_PAGE),
    ]);
    return records.write({
      publicEvents: {etag, count: events.length},
      ...Object.fromEntries(pages),
    });
  },
};

export {storedOrganiser, storedPublicEvents, storedUnlockedEvents};
