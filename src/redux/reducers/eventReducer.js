import {
  storedPublicEvents,
  storedUnlockedEvents,
} from '../../storage/eventStorage';
import {createStoredSlice} from './storedSlice';

const without = (events, eventId) =>
  events.filter(event => event.eventId !== eventId);

const unlockedEventSlice = createStoredSlice({
  name: 'unlockedEvents',
  stored: storedUnlockedEvents,
  reducers: {
    unlocked: (events, {payload: event}) =>
      [...without(events, event.eventId), event].sort((a, b) =>
        b.startsAt.localeCompare(a.startsAt),
      ),
    refreshed: (events, {payload: {code, changes}}) =>
      events.map(event =>
        event.code === code ? {...event, ...changes} : event,
      ),
    forgotten: (events, {payload: eventId}) => without(events, eventId),
  },
});

const publicEventSlice = createStoredSlice({
  name: 'publicEvents',
  stored: storedPublicEvents,
  reducers: {
    fetched: (state, {payload}) => payload,
  },
  selectors: {
    selectPublicEvents: state => state.events,
    selectPublicEventsTag: state => state.etag,
  },
});

const selectUnlockedEvents = unlockedEventSlice.selectSlice;
const {selectPublicEvents, selectPublicEventsTag} = publicEventSlice.selectors;

export {
  unlockedEventSlice,
  publicEventSlice,
  selectUnlockedEvents,
  selectPublicEvents,
  selectPublicEventsTag,
};
