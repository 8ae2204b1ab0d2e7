import {uniqueTags} from '@earshot/contract/tag';
import {createSelector, original} from '@reduxjs/toolkit';
import {isOnNow, latestFirst} from '../../matching/anchors';
import {
  storedPublicEvents,
  storedUnlockedEvents,
} from '../../storage/eventStorage';
import {maskObscenity} from '../../utils/maskObscenity';
import {selectOwnEvents} from './organiserReducer';
import {selectRadioStatus} from './radioReducer';
import {createStoredSlice} from './storedSlice';

const idsOf = events => events.map(event => event.eventId);

const without = (events, eventIds) => {
  const unwanted = new Set(eventIds);
  return events.filter(event => !unwanted.has(event.eventId));
};

// Both lists as one. Where they have the same event, the first one's copy wins.
const merge = (preferred, others) => [
  ...preferred,
  ...without(others, idsOf(preferred)),
];

const unlockedEventSlice = createStoredSlice({
  name: 'unlockedEvents',
  stored: storedUnlockedEvents,
  reducers: {
    unlocked: (events, {payload: event}) => latestFirst(merge([event], events)),
    refreshed: (events, {payload: {askedIds, found, now}}) => {
      for (const event of events) {
        // A code that version 1.0 stored has been tried by now.
        delete event.code;
        const current = found.find(({eventId}) => eventId === event.eventId);
        if (current) {
          Object.assign(event, current);
          delete event.cancelledAt;
        } else if (askedIds.includes(event.eventId)) {
          event.cancelledAt ??= now;
        }
      }
    },
    forgotten: (events, {payload: eventId}) => without(events, [eventId]),
  },
});

const publicEventSlice = createStoredSlice({
  name: 'publicEvents',
  stored: storedPublicEvents,
  reducers: {
    // docs/api-events.md describes a page.
    pageFetched: (draft, {payload: page}) => {
      // Reading thousands of events through a draft would be slow.
      const {version, resume, events} = original(draft);
      const isInPage = ({eventId}) =>
        (!resume || eventId > resume.after) &&
        (!page.next || eventId <= page.next);
      const kept = without(events, page.removedIds)
        .filter(event => !(page.isWhole && isInPage(event)))
        .filter(event => event.endsAt >= page.day);

      // The first page's version, so that the next sync brings whatever has
      // changed during this one.
      const reached = resume?.version ?? page.version;
      return {
        events: merge(page.events, kept),
        version: page.next ? version : reached,
        resume: page.next ? {version: reached, after: page.next} : null,
      };
    },
  },
  selectors: {
    selectPublicEvents: state => state.events,
    selectNextPublicPage: ({version, resume}) => ({
      since: version,
      after: resume?.after,
    }),
  },
});

const selectUnlockedEvents = unlockedEventSlice.selectSlice;
const {selectPublicEvents, selectNextPublicPage} = publicEventSlice.selectors;

const asAttendeesSeeIt = ({id, anchors, ...details}) => ({
  ...details,
  eventId: id,
  beaconIds: anchors.map(anchor => anchor.id),
  isOwn: true,
});

// The events that this user has unlocked or organises.
const selectMyEvents = createSelector(
  [selectOwnEvents, selectUnlockedEvents],
  (own, unlocked) => merge(own.map(asAttendeesSeeIt), unlocked),
);

// What the radio matches beacons against.
const selectKnownEvents = createSelector(
  [selectMyEvents, selectPublicEvents],
  (myEvents, publicEvents) => ({
    unlockedEvents: myEvents.filter(event => !event.cancelledAt),
    publicEvents,
  }),
);

// A Map from each known event's id to its current name.
const selectEventNames = createSelector(
  [selectMyEvents, selectPublicEvents],
  (myEvents, publicEvents) =>
    new Map(
      merge(myEvents, publicEvents).map(({eventId, name}) => [eventId, name]),
    ),
);

const selectHeardEventIds = state => selectRadioStatus(state).eventIds;

// This user's events, and the public ones whose beacons the phone hears.
const selectListedEvents = createSelector(
  [selectMyEvents, selectPublicEvents, selectHeardEventIds],
  (myEvents, publicEvents, heardIds) =>
    merge(
      myEvents,
      publicEvents.filter(({eventId}) => heardIds.includes(eventId)),
    ).map(event => ({...event, isHeard: heardIds.includes(event.eventId)})),
);

const selectEventsOnNow = (state, now) =>
  selectListedEvents(state).filter(
    event => !event.cancelledAt && isOnNow(event, now),
  );

const selectSuggestedTags = (state, now) =>
  uniqueTags(selectEventsOnNow(state, now).flatMap(event => event.tags)).filter(
    tag => maskObscenity(tag) === tag,
  );

const selectIsUnlocked = (state, eventId) =>
  idsOf(selectUnlockedEvents(state)).includes(eventId);

const selectHasEventKey = (state, eventKey) =>
  selectKnownEvents(state).unlockedEvents.some(
    event => event.eventKey === eventKey,
  );

export {
  unlockedEventSlice,
  publicEventSlice,
  selectEventNames,
  selectEventsOnNow,
  selectHasEventKey,
  selectIsUnlocked,
  selectKnownEvents,
  selectListedEvents,
  selectNextPublicPage,
  selectPublicEvents,
  selectSuggestedTags,
  selectUnlockedEvents,
};
