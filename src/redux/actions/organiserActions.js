import {createSelector} from '@reduxjs/toolkit';
import {nullOn} from '../../api/apiErrors';
import {newUuid} from '../../crypto/keys';
import {
  organiserSlice,
  selectEventCode,
  selectOwnEvent,
  selectOwnEvents,
  selectWasAnchorHeard,
} from '../reducers/organiserReducer';
import {selectIsOrganiser} from '../reducers/profileReducer';
import {selectAnchorHeardAt} from '../reducers/radioReducer';
import {saveIfChanged} from './storageActions';
import {keepSynced, watchChanges} from './watchActions';

const {
  fetched,
  eventSaved,
  eventDeleted,
  codeRenewed,
  codeStopped,
  anchorAdded,
  anchorRemoved,
  anchorHeard,
} = organiserSlice.actions;

// The stored copy lets the console check beacons in a hall with no internet.
const store = action => saveIfChanged(organiserSlice, action);

const fetchOwnEvents =
  () =>
  async (dispatch, getState, {api}) => {
    const before = selectOwnEvents(getState());
    const events = await api.getOwnEvents();
    // A change that was saved meanwhile is newer than this answer.
    if (selectOwnEvents(getState()) === before) {
      await dispatch(store(fetched(events)));
    }
  };

// Forgets a code that no longer works, as when another phone has replaced it.
const checkEventCode =
  eventId =>
  async (dispatch, getState, {api}) => {
    const code = selectEventCode(getState(), eventId);
    if (code && !(await api.unlockEvent(code).catch(nullOn(404)))) {
      await dispatch(store(codeStopped({eventId, code})));
    }
  };

// Brings all that the console shows of one event up to date, and resolves to
// its match count.
const refreshOwnEvent =
  eventId =>
  async (dispatch, getState, {api}) => {
    const [matchCount] = await Promise.all([
      api.getMatchCount(eventId),
      dispatch(fetchOwnEvents()),
      dispatch(checkEventCode(eventId)),
    ]);
    return matchCount;
  };

// The form chooses the id, so that saving twice makes one event.
const newEventId =
  () =>
  (dispatch, getState, {crypto}) =>
    newUuid(crypto);

const createEvent =
  fields =>
  async (dispatch, getState, {api}) =>
    dispatch(store(eventSaved(await api.createEvent(fields))));

const updateEvent =
  (eventId, changes) =>
  async (dispatch, getState, {api}) =>
    dispatch(store(eventSaved(await api.updateEvent(eventId, changes))));

const deleteEvent =
  eventId =>
  async (dispatch, getState, {api}) => {
    await api.deleteEvent(eventId);
    await dispatch(store(eventDeleted(eventId)));
  };

const renewEventCode =
  eventId =>
  async (dispatch, getState, {api}) => {
    const {code} = await api.renewEventCode(eventId);
    await dispatch(store(codeRenewed({eventId, code})));
  };

const addAnchor =
  ({eventId, id, label}) =>
  async (dispatch, getState, {api}) => {
    try {
      const anchor = await api.addAnchor({eventId, id, label});
      await dispatch(store(anchorAdded({eventId, anchor})));
    } catch (error) {
      if (error.code !== 'beacon_taken') {
        throw error;
      }
      // Under the same label, it came from a try whose answer was lost.
      await dispatch(fetchOwnEvents());
      const anchors = selectOwnEvent(getState(), eventId)?.anchors ?? [];
      if (!anchors.some(anchor => anchor.id === id && anchor.label === label)) {
        throw error;
      }
    }
  };

const removeAnchor =
  (eventId, id) =>
  async (dispatch, getState, {api}) => {
    await api.removeAnchor(eventId, id);
    await dispatch(store(anchorRemoved({eventId, id})));
  };

const selectOwnAnchors = createSelector([selectOwnEvents], events =>
  events.flatMap(({id, anchors}) =>
    anchors.map(({namespace}) => ({eventId: id, namespace})),
  ),
);

const selectNewlyHeardAnchor = state =>
  selectOwnAnchors(state).find(
    anchor =>
      selectAnchorHeardAt(state, anchor.namespace) &&
      !selectWasAnchorHeard(state, anchor),
  );

const syncOwnEvents = () => (dispatch, getState) =>
  selectIsOrganiser(getState()) && dispatch(fetchOwnEvents());

const startOrganiserSync = () => dispatch => {
  dispatch(keepSynced('own events', syncOwnEvents(), selectIsOrganiser));
  dispatch(
    watchChanges(
      selectNewlyHeardAnchor,
      anchor => anchor && dispatch(store(anchorHeard(anchor))),
    ),
  );
};

export {
  addAnchor,
  checkEventCode,
  createEvent,
  deleteEvent,
  fetchOwnEvents,
  newEventId,
  refreshOwnEvent,
  removeAnchor,
  renewEventCode,
  startOrganiserSync,
  updateEvent,
};
