import {MINUTE} from '@earshot/contract/time';
import {lastExpiry} from '../../matching/tags';
import {
  INTENT_ENDED,
  RADIO_STOPPED,
  newMatchNotification,
  peerNotification,
} from '../notificationContent';
import {selectIsOnScreen} from '../reducers/deviceReducer';
import {selectTags} from '../reducers/intentReducer';
import {
  selectShownNotifications,
  notificationSlice,
} from '../reducers/notificationReducer';
import {selectPreferences} from '../reducers/preferenceReducer';
import {selectNeedsBackground} from '../reducers/radioReducer';
import {targetChanged} from '../reducers/sessionReducer';
import {selectNotifies, selectObstacle} from '../selectors';
import {attempt} from './errorActions';
import {watch} from './watchActions';

// A crowd brings dozens of matches in a minute, and one buzz is enough.
const MATCH_ALERT_GAP = 5 * MINUTE;

const {shown, matchCounted, emptied} = notificationSlice.actions;

const selectShouldNotify = state =>
  selectNotifies(state) && !selectIsOnScreen(state);

const notify =
  ({plain, ...notification}) =>
  async (dispatch, getState, {notifications}) => {
    const isDiscreet = plain && selectPreferences(getState()).locksApp;
    dispatch(shown(notification.id));
    await notifications.show(
      isDiscreet
        ? {...notification, title: 'Earshot', body: plain}
        : notification,
    );
  };

const notifyOfNewMatch =
  match =>
  (dispatch, getState, {clock}) => {
    const {newMatches, alertedAt} = selectShownNotifications(getState());
    const isQuiet = clock.now() - alertedAt < MATCH_ALERT_GAP;
    dispatch(matchCounted(isQuiet ? alertedAt : clock.now()));
    return dispatch(
      notify({...newMatchNotification(match, newMatches + 1), isQuiet}),
    );
  };

const notifyOfChange = change => async (dispatch, getState) => {
  if (!selectShouldNotify(getState())) {
    return;
  }
  if (!change.before) {
    await dispatch(notifyOfNewMatch(change.match));
  } else if (peerNotification(change)) {
    await dispatch(notify(peerNotification(change)));
  }
};

const selectIntentEnd = state =>
  selectNotifies(state) ? lastExpiry(selectTags(state)) : 0;

const selectHasStoppedUnseen = state =>
  selectShouldNotify(state) &&
  selectNeedsBackground(state) &&
  selectObstacle(state) !== null;

const startNotifications =
  () =>
  (dispatch, getState, {account, clock, notifications}) => {
    // The system shows this one, so it comes even if the app was killed.
    // Showing it can start the app, which must not then take it away.
    const scheduleIntentEnd = async at => {
      const isComing = at > clock.now();
      if (isComing || at === 0) {
        await notifications.cancel(INTENT_ENDED.id);
      }
      if (isComing) {
        await notifications.schedule({...INTENT_ENDED, at});
      }
    };

    // On screen, the tabs' badges take over.
    const dismissShown = () => {
      const {ids} = selectShownNotifications(getState());
      dispatch(emptied());
      return Promise.all(ids.map(id => notifications.cancel(id)));
    };

    dispatch(watch(selectIntentEnd, scheduleIntentEnd));
    dispatch(
      watch(selectIsOnScreen, isOnScreen => isOnScreen && dismissShown()),
    );
    dispatch(
      watch(
        selectHasStoppedUnseen,
        hasStopped => hasStopped && dispatch(notify(RADIO_STOPPED)),
      ),
    );
    account.onClose(
      account
        .matches()
        .subscribe({
          onChange: change => dispatch(attempt(notifyOfChange(change))),
        }),
      notifications.watchPresses(target => dispatch(targetChanged(target))),
      notifications.cancelAll,
    );
  };

export {selectShouldNotify, startNotifications};
