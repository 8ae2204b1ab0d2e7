import {DAY} from '@earshot/contract/time';
import {nullOn} from '../../api/apiErrors';
import {
  publicEventSlice,
  selectPublicEventsTag,
  selectUnlockedEvents,
  unlockedEventSlice,
} from '../reducers/eventReducer';
import {save} from './storageActions';
import {keepSynced} from './watchActions';

// An event that has just ended may yet be extended or moved.
const REFRESH_AFTER_END = 7 * DAY;

const {unlocked, refreshed, forgotten} = unlockedEventSlice.actions;

const unlockEvent =
  ({code}) =>
  async (dispatch, getState, {api}) => {
    const event = await api.unlockEvent(code);
    // Only the list can tell whether this event is a public one.
    await dispatch(syncPublicEvents());
    await dispatch(save(unlockedEventSlice, unlocked({...event, code})));
  };

const forgetEvent = eventId => save(unlockedEventSlice, forgotten(eventId));

// Always the whole list. Asking about one beacon would say where the phone is.
const syncPublicEvents =
  () =>
  async (dispatch, getState, {api}) => {
    const {body, etag} = await api.getPublicEvents(
      selectPublicEventsTag(getState()),
    );
    if (body?.events) {
      await dispatch(
        save(
          publicEventSlice,
          publicEventSlice.actions.fetched({etag, events: body.events}),
        ),
      );
    }
  };

// Unlocks again, to pick up a new name or times. When a code has been replaced,
// the event stays as it is and the code is not tried again.
const syncUnlockedEvents =
  () =>
  async (dispatch, getState, {api, clock}) => {
    const isCurrent = ({code, endsAt}) =>
      code && clock.now() < Date.parse(endsAt) + REFRESH_AFTER_END;
    for (const {code} of selectUnlockedEvents(getState()).filter(isCurrent)) {
      const event = await api.unlockEvent(code).catch(nullOn(404));
      await dispatch(
        save(
          unlockedEventSlice,
          refreshed({code, changes: event ?? {code: null}}),
        ),
      );
    }
  };

const startEventSync = () => dispatch => {
  dispatch(keepSynced(syncPublicEvents()));
  dispatch(keepSynced(syncUnlockedEvents()));
};

export {
  forgetEvent,
  startEventSync,
  syncPublicEvents,
  syncUnlockedEvents,
  unlockEvent,
};
