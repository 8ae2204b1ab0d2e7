import {selectIsOnScreen} from '../reducers/deviceReducer';
import {notificationSlice} from '../reducers/notificationReducer';
import {selectNeedsBackground} from '../reducers/radioReducer';
import {targetChanged} from '../reducers/sessionReducer';
import {attempt} from './errorActions';
import {announceChange, dismissExpired} from './matchNotificationActions';
import {pollWhile} from './pollActions';
import {
  announceIntentEnd,
  announceObstacles,
  warnIfStopped,
} from './statusNotificationActions';
import {watch} from './watchActions';

const {allDismissed, bannerHidden} = notificationSlice.actions;

// On screen, the badges and Radar say all that the notifications did.
const followVisibility =
  isOnScreen =>
  async (dispatch, getState, {notifications}) => {
    if (isOnScreen) {
      dispatch(allDismissed());
      await notifications.dismissShown();
    } else {
      dispatch(bannerHidden());
    }
  };

const startNotifications =
  () =>
  (dispatch, getState, {account, notifications}) => {
    dispatch(watch(selectIsOnScreen, isOn => dispatch(followVisibility(isOn))));
    dispatch(pollWhile(selectNeedsBackground, dismissExpired()));
    dispatch(announceIntentEnd());
    dispatch(announceObstacles());
    dispatch(warnIfStopped());

    const onChange = change => dispatch(attempt(announceChange(change)));
    account.onClose(
      account.matches().subscribe({onChange}),
      notifications.watchPresses(target => dispatch(targetChanged(target))),
      notifications.cancelAll,
    );
  };

const openBanner = target => dispatch => {
  dispatch(bannerHidden());
  dispatch(targetChanged(target));
};

export {openBanner, startNotifications};
