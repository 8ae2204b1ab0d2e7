import {latestFirst} from '../../matching/anchors';
import {storedOrganiser} from '../../storage/eventStorage';
import {createStoredSlice} from './storedSlice';

const findEvent = (state, eventId) =>
  state.events.find(({id}) => id === eventId);
const without = (items, id) => items.filter(item => item.id !== id);

const organiserSlice = createStoredSlice({
  name: 'organiser',
  stored: storedOrganiser,
  reducers: {
    fetched: (state, {payload: events}) => {
      state.events = latestFirst(events);
    },
    eventSaved: (state, {payload: {code, ...event}}) => {
      state.events = latestFirst([...without(state.events, event.id), event]);
      if (code) {
        state.codes[event.id] = code;
      }
    },
    eventDeleted: (state, {payload: eventId}) => {
      state.events = without(state.events, eventId);
      delete state.codes[eventId];
      delete state.sharedCodes[eventId];
      delete state.heardNamespaces[eventId];
    },
    codeRenewed: (state, {payload: {eventId, code}}) => {
      state.codes[eventId] = code;
    },
    codeStopped: (state, {payload: {eventId, code}}) => {
      if (state.codes[eventId] === code) {
        delete state.codes[eventId];
      }
    },
    codeShared: (state, {payload: {eventId, code}}) => {
      state.sharedCodes[eventId] = code;
    },
    anchorAdded: (state, {payload: {eventId, anchor}}) => {
      const event = findEvent(state, eventId);
      event.anchors = [...without(event.anchors, anchor.id), anchor];
    },
    anchorRemoved: (state, {payload: {eventId, id}}) => {
      const event = findEvent(state, eventId);
      event.anchors = without(event.anchors, id);
    },
    anchorHeard: (state, {payload: {eventId, namespace}}) => {
      state.heardNamespaces[eventId] ??= [];
      state.heardNamespaces[eventId].push(namespace);
    },
  },
  selectors: {
    selectOwnEvents: state => state.events,
    selectOwnEvent: findEvent,
    selectEventCode: (state, eventId) => state.codes[eventId],
    selectIsCodeShared: ({codes, sharedCodes}, eventId) =>
      Boolean(codes[eventId]) && codes[eventId] === sharedCodes[eventId],
    selectWasAnchorHeard: (state, {eventId, namespace}) =>
      state.heardNamespaces[eventId]?.includes(namespace) ?? false,
    selectIsOwnAnchor: (state, {beaconId, namespace}) =>
      state.events.some(({anchors}) =>
        anchors.some(
          anchor => anchor.id === beaconId && anchor.namespace === namespace,
        ),
      ),
  },
});

const {
  selectOwnEvents,
  selectOwnEvent,
  selectEventCode,
  selectIsCodeShared,
  selectWasAnchorHeard,
  selectIsOwnAnchor,
} = organiserSlice.selectors;

export {
  organiserSlice,
  selectOwnEvents,
  selectOwnEvent,
  selectEventCode,
  selectIsCodeShared,
  selectWasAnchorHeard,
  selectIsOwnAnchor,
};
