import {organiserSlice} from '../reducers/organiserReducer';
import {save} from './storageActions';

const {
  fetched,
  eventSaved,
  eventDeleted,
  codeRenewed,
  anchorAdded,
  anchorRemoved,
} = organiserSlice.actions;

// Asks the server, stores what its answer means, and resolves to the answer.
// The stored copy lets the console check beacons in a hall with no internet.
const throughServer =
  (ask, toAction) =>
  async (dispatch, getState, {api}) => {
    const answer = await ask(api);
    await dispatch(save(organiserSlice, toAction(answer)));
    return answer;
  };

const fetchOwnEvents = () => throughServer(api => api.getOwnEvents(), fetched);

const createEvent = fields =>
  throughServer(api => api.createEvent(fields), eventSaved);

const updateEvent = (eventId, fields) =>
  throughServer(api => api.updateEvent(eventId, fields), eventSaved);

const deleteEvent = eventId =>
  throughServer(
    api => api.deleteEvent(eventId),
    () => eventDeleted(eventId),
  );

const renewEventCode = eventId =>
  throughServer(
    api => api.renewEventCode(eventId),
    ({code}) => codeRenewed({eventId, code}),
  );

const addAnchor = fields =>
  throughServer(
    api => api.addAnchor(fields),
    anchor => anchorAdded({eventId: fields.eventId, anchor}),
  );

const removeAnchor = (eventId, id) =>
  throughServer(
    api => api.removeAnchor(eventId, id),
    () => anchorRemoved({eventId, id}),
  );

const fetchMatchCount =
  eventId =>
  async (dispatch, getState, {api}) =>
    (await api.getEventStats(eventId)).matchCount;

export {
  addAnchor,
  createEvent,
  deleteEvent,
  fetchMatchCount,
  fetchOwnEvents,
  removeAnchor,
  renewEventCode,
  updateEvent,
};
