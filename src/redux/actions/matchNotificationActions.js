import {MINUTE} from '@earshot/contract/time';
import {isNewlyMatched} from '../../matching/matchStatus';
import {lastExpiry} from '../../matching/tags';
import {newMatchNotification, peerNotification} from '../notificationContent';
import {selectTags} from '../reducers/intentReducer';
import {
  notificationSlice,
  selectExpiredIds,
  selectIsScreenOpen,
  selectMatchAlertTime,
  selectNewMatchCount,
} from '../reducers/notificationReducer';
import {selectPreferences} from '../reducers/preferenceReducer';
import {selectIsBeingRead, selectShouldNotify} from '../selectors';

// News of other people: a banner on screen, and a notification off screen.

// A crowd brings dozens of matches in a minute, and one buzz is enough.
const MATCH_ALERT_GAP = 5 * MINUTE;

const {bannerShown, dismissed, matchCounted, shown} = notificationSlice.actions;

const notify =
  ({discreetBody, expiresAt, ...notification}) =>
  (dispatch, getState, {notifications}) => {
    dispatch(shown({id: notification.id, expiresAt}));
    return notifications.show(
      selectPreferences(getState()).locksApp
        ? {...notification, title: 'Earshot', body: discreetBody}
        : notification,
    );
  };

const notifyOfNewMatch =
  match =>
  (dispatch, getState, {clock}) => {
    const lastAlertAt = selectMatchAlertTime(getState());
    const isQuiet = clock.now() - lastAlertAt < MATCH_ALERT_GAP;
    const alertedAt = isQuiet ? lastAlertAt : clock.now();
    dispatch(matchCounted({peerKey: match.peerKey, alertedAt}));
    return dispatch(
      notify({
        ...newMatchNotification(match, selectNewMatchCount(getState())),
        isQuiet,
        expiresAt: lastExpiry(selectTags(getState())),
      }),
    );
  };

const showBanner =
  ({title, body, target}) =>
  (dispatch, getState, {vibration}) => {
    if (selectIsScreenOpen(getState(), target)) {
      return;
    }
    dispatch(bannerShown({title, body, target}));
    if (selectPreferences(getState()).wantsNotifications) {
      vibration.pulse();
    }
  };

// A new match gets no banner: Radar shows it, and a crowd would bring dozens.
const announceChange = change => async (dispatch, getState) => {
  const notification = peerNotification(change);
  if (selectShouldNotify(getState())) {
    if (isNewlyMatched(change)) {
      await dispatch(notifyOfNewMatch(change.match));
    } else if (notification) {
      await dispatch(notify(notification));
    }
  } else if (notification && selectIsBeingRead(getState())) {
    dispatch(showBanner(notification));
  }
};

const dismissExpired =
  () =>
  async (dispatch, getState, {clock, notifications}) => {
    for (const id of selectExpiredIds(getState(), clock.now())) {
      dispatch(dismissed(id));
      await notifications.cancel(id);
    }
  };

export {announceChange, dismissExpired, selectShouldNotify};
