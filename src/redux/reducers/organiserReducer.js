import {storedOrganiser} from '../../storage/eventStorage';
import {createStoredSlice} from './storedSlice';

const findEvent = (state, eventId) =>
  state.events.find(({id}) => id === eventId);
const without = (items, id) => items.filter(item => item.id !== id);
const latestFirst = events =>
  [...events].sort((a, b) => b.startsAt.localeCompare(a.startsAt));

const organiserSlice = createStoredSlice({
  name: 'organiser',
  stored: storedOrganiser,
  reducers: {
    fetched: (state, {payload: events}) => {
      state.events = latestFirst(events);
    },
    eventSaved: (state, {payload: {code, ...event}}) => {
      state.events = latestFirst([...without(state.events, event.id), event]);
      state.codes[event.id] ??= code;
    },
    eventDeleted: (state, {payload: eventId}) => {
      state.events = without(state.events, eventId);
      delete state.codes[eventId];
    },
    codeRenewed: (state, {payload: {eventId, code}}) => {
      state.codes[eventId] = code;
    },
    anchorAdded: (state, {payload: {eventId, anchor}}) => {
      findEvent(state, eventId).anchors.push(anchor);
    },
    anchorRemoved: (state, {payload: {eventId, id}}) => {
      const event = findEvent(state, eventId);
      event.anchors = without(event.anchors, id);
    },
  },
  selectors: {
    selectOwnEvents: state => state.events,
    selectOwnEvent: findEvent,
    selectEventCode: (state, eventId) => state.codes[eventId],
    selectIsOwnAnchor: (state, {beaconId, namespace}) =>
      state.events.some(({anchors}) =>
        anchors.some(
          anchor => anchor.id === beaconId && anchor.namespace === namespace,
        ),
      ),
  },
});

const {selectOwnEvents, selectOwnEvent, selectEventCode, selectIsOwnAnchor} =
  organiserSlice.selectors;

export {
  organiserSlice,
  selectOwnEvents,
  selectOwnEvent,
  selectEventCode,
  selectIsOwnAnchor,
};
