import {MINUTE} from '@earshot/contract/time';
import {isClockPutBack} from '../../matching/tags';
import {INTENT_ENDED} from '../notificationContent';
import {selectIsOnScreen, toastShown} from '../reducers/deviceReducer';
import {
  intentSlice,
  selectIntent,
  selectIsIntentRunning,
} from '../reducers/intentReducer';
import {selectPreferences} from '../reducers/preferenceReducer';
import {selectNeedsBackground} from '../reducers/radioReducer';
import {selectShouldNotify} from '../selectors';
import {pollWhile} from './pollActions';
import {turnOnNotifications} from './preferenceActions';
import {applyThenSave, save} from './storageActions';
import {watchChanges} from './watchActions';

const STORE_TIME_EVERY = MINUTE;
const CLOCK_PUT_BACK = {
  ...INTENT_ENDED,
  id: 'clockPutBack',
  body: "This phone's clock was put back, so your tags are off. Set them again.",
};

const {checked, chosen, cutShort, labelsReplaced} = intentSlice.actions;

const saveIntent =
  ({labels, hours}) =>
  async (dispatch, getState, {clock}) => {
    await dispatch(
      save(intentSlice, chosen({labels, hours, now: clock.now()})),
    );

    // The phone is about to go into a pocket, so the user can see why we ask.
    const {wantsNotifications, wasAskedForNotifications} =
      selectPreferences(getState());
    if (labels.length > 0 && wantsNotifications && !wasAskedForNotifications) {
      await dispatch(turnOnNotifications());
    }
  };

// The new tags end when the present ones would have.
const replaceTags = labels => save(intentSlice, labelsReplaced(labels));

// This runs unasked, so a full disk is logged and not shown.
const applyQuietly =
  action =>
  (dispatch, getState, {log}) =>
    dispatch(applyThenSave(intentSlice, action)).catch(error =>
      log.error('Could not store the state of the tags', error),
    );

const endTagsEarly =
  () =>
  async (dispatch, getState, {notifications}) => {
    await dispatch(applyQuietly(cutShort()));
    dispatch(toastShown(CLOCK_PUT_BACK.body));
    if (selectShouldNotify(getState())) {
      await notifications.show(CLOCK_PUT_BACK);
    }
  };

const checkClock =
  () =>
  async (dispatch, getState, {clock}) => {
    if (!selectIsIntentRunning(getState())) {
      return;
    }
    const {checkedAt} = selectIntent(getState());
    const now = clock.now();
    if (isClockPutBack(checkedAt, now)) {
      await dispatch(endTagsEarly());
    } else if (now - checkedAt >= STORE_TIME_EVERY) {
      await dispatch(applyQuietly(checked(now)));
    }
  };

// While tags are on, the time is stored every minute. That is how a clock that
// was put back is noticed. A change made while the app is closed is noticed only
// if it goes back past the stored time.
const watchTagExpiry = () => dispatch => {
  dispatch(pollWhile(selectIsIntentRunning, checkClock()));
  // Timers are not enough. On iOS they stall when the clock is put back, and on
  // Android they stop with the service, as soon as the radio sees the tags off.
  for (const select of [selectIsOnScreen, selectNeedsBackground]) {
    dispatch(watchChanges(select, () => dispatch(checkClock())));
  }
};

export {replaceTags, saveIntent, watchTagExpiry};
