import {limits} from '@earshot/contract/limits';
import {nullOn} from '../../api/apiErrors';
import {selectWaitingCode} from '../reducers/eventLinkReducer';
import {
  publicEventSlice,
  selectNextPublicPage,
  selectUnlockedEvents,
  unlockedEventSlice,
} from '../reducers/eventReducer';
import {selectOwnEvents} from '../reducers/organiserReducer';
import {lookUpEventLink} from './eventLinkActions';
import {startOrganiserSync} from './organiserActions';
import {save, saveIfChanged} from './storageActions';
import {keepSynced} from './watchActions';

const {unlocked, refreshed, forgotten} = unlockedEventSlice.actions;
const {pageFetched} = publicEventSlice.actions;

const unlockEvent =
  ({code}) =>
  async (dispatch, getState, {api}) =>
    dispatch(save(unlockedEventSlice, unlocked(await api.unlockEvent(code))));

const forgetEvent = eventId => save(unlockedEventSlice, forgotten(eventId));

// Every phone follows the same list. Asking about one beacon would say where the
// phone is. Each page is stored as it comes, so a broken sync goes on from there.
const syncPublicEvents =
  () =>
  async (dispatch, getState, {api}) => {
    let page;
    do {
      const {since, after} = selectNextPublicPage(getState());
      page = await api.getPublicEvents({since, after});
      if (after || page.version !== since) {
        await dispatch(save(publicEventSlice, pageFetched(page)));
      }
    } while (page.next);
  };

// Version 1.0 stored an event's code, and no pass.
const tradeCodesForPasses = () => async (dispatch, getState) => {
  for (const {code} of selectUnlockedEvents(getState())) {
    if (code) {
      await dispatch(unlockEvent({code})).catch(nullOn(404));
    }
  }
};

const syncUnlockedEvents =
  () =>
  async (dispatch, getState, {api, clock}) => {
    await dispatch(tradeCodesForPasses());
    const asked = selectUnlockedEvents(getState())
      .slice(0, limits.eventsPerRefresh)
      .map(({eventId, eventKey, pass}) => ({eventId, eventKey, pass}));
    if (asked.length === 0) {
      return;
    }
    const outcome = {
      askedIds: asked.map(({eventId}) => eventId),
      found: await api.refreshEvents(asked),
      now: clock.now(),
    };
    await dispatch(saveIfChanged(unlockedEventSlice, refreshed(outcome)));
  };

const startEventSync = () => dispatch => {
  // Either list may hold a copy of an event that this user has just changed.
  dispatch(keepSynced('public events', syncPublicEvents(), selectOwnEvents));
  dispatch(
    keepSynced('unlocked events', syncUnlockedEvents(), selectOwnEvents),
  );
  dispatch(keepSynced('event link', lookUpEventLink(), selectWaitingCode));
  dispatch(startOrganiserSync());
};

export {forgetEvent, startEventSync, unlockEvent};
