import {singleRecord} from './records';

// Version 1.0 stored events with no tags.
const withTags = event => ({tags: [], ...event});

const unlockedRecord = singleRecord('unlockedEvents', []);

const storedUnlockedEvents = {
  ...unlockedRecord,
  read: async records => (await unlockedRecord.read(records)).map(withTags),
};

const organiserRecord = singleRecord('organiser', {
  events: [],
  // By event. The server keeps only a hash of a code, so this is the one copy.
  codes: {},
  // For the console's list of what is left to do, also by event.
  sharedCodes: {},
  heardNamespaces: {},
});

const storedOrganiser = {
  ...organiserRecord,
  read: async records => {
    const stored = await organiserRecord.read(records);
    return {
      ...organiserRecord.initialValue,
      ...stored,
      events: stored.events.map(withTags),
    };
  },
};

// The public list is stored in groups, by the first two digits of an event's id.
// Android cannot read a value of 2 MB, and an edit then rewrites only its group.
const groupOf = ({eventId}) => `publicEventGroup/${eventId.slice(0, 2)}`;

// Version 1.0 stored an `etag`, and numbered pages of 200 events.
const PAGE_PREFIX = 'publicEvents/';
const pageNames = count =>
  Array.from({length: Math.ceil(count / 200)}, (_, page) => PAGE_PREFIX + page);

const inOnlyOneOf = (one, other) => {
  const [inOne, inOther] = [new Set(one), new Set(other)];
  return [...one, ...other].filter(
    item => inOne.has(item) !== inOther.has(item),
  );
};

const storedPublicEvents = {
  // `resume` is where an unfinished sync goes on: `{version, after}`.
  initialValue: {version: null, resume: null, events: []},

  read: async records => {
    const head = (await records.read('publicEvents')) ?? {};
    const names = 'etag' in head ? pageNames(head.count) : (head.groups ?? []);
    const events = (await records.readMany(names)).filter(Boolean).flat();
    // With no version, the next sync brings back what a damaged record held.
    const {version = null, resume = null} =
      events.length === head.count ? head : {};
    return {version, resume, events: events.map(withTags)};
  },

  write: async (records, {version, resume, events}, previous) => {
    const isFirstPage = !previous.version && !previous.resume;
    const changed = isFirstPage
      ? [...previous.events, ...events]
      : inOnlyOneOf(previous.events, events);
    const groups = Object.fromEntries(
      changed.map(event => [groupOf(event), []]),
    );
    events.forEach(event => groups[groupOf(event)]?.push(event));

    await records.write({
      ...groups,
      publicEvents: {
        version,
        resume,
        count: events.length,
        groups: [...new Set(events.map(groupOf))],
      },
    });
    if (isFirstPage) {
      await records.removeUnder(PAGE_PREFIX);
    }
  },
};

export {storedOrganiser, storedPublicEvents, storedUnlockedEvents};
