import {MINUTE} from '@earshot/contract/time';
import {lastExpiry} from '../../matching/tags';
import {APP_STOPPED, INTENT_ENDED, RADIO_STOPPED} from '../notificationContent';
import {selectIntent} from '../reducers/intentReducer';
import {selectNeedsBackground} from '../reducers/radioReducer';
import {selectNotifies, selectObstacle, selectShouldNotify} from '../selectors';
import {pollWhile} from './pollActions';
import {watch, watchChanges} from './watchActions';

// The three notifications that say that Earshot is no longer looking.
//
// Two of them are scheduled, so that the system shows them even if the app was
// killed. Android starts the app to do so, and that launch must leave them up.

// Longer than the quarter hour in which everyone's address changes, which wakes
// a locked iPhone in any room that has another user in it.
const STOP_WARNING_DELAY = 25 * MINUTE;
const STOP_WARNING_RENEWAL = 5 * MINUTE;

// When the last tag expires, or 0 if there is nothing to announce.
const selectIntentEnd = state => {
  const {tags, checkedAt} = selectIntent(state);
  const endsAt = lastExpiry(tags);
  // Putting the clock back ends the tags early, and a toast says so.
  const hasEndedEarly = checkedAt < endsAt && tags.every(tag => tag.hasEnded);
  return selectNotifies(state) && !hasEndedEarly ? endsAt : 0;
};

const announceIntentEnd =
  () =>
  (dispatch, getState, {clock, notifications}) => {
    const reschedule = async at => {
      if (at > clock.now()) {
        await notifications.schedule({...INTENT_ENDED, at});
      } else if (at === 0) {
        await notifications.cancel(INTENT_ENDED.id);
      }
    };
    dispatch(watch(selectIntentEnd, reschedule));
  };

const selectHasUnseenObstacle = state =>
  selectShouldNotify(state) &&
  selectNeedsBackground(state) &&
  selectObstacle(state) !== null;

const announceObstacles =
  () =>
  (dispatch, getState, {notifications}) =>
    dispatch(
      watch(selectHasUnseenObstacle, hasObstacle =>
        hasObstacle
          ? notifications.show(RADIO_STOPPED)
          : notifications.cancel(RADIO_STOPPED.id),
      ),
    );

// Until when the user counts on Earshot to keep looking, or 0.
const selectLookingUntil = state =>
  selectNeedsBackground(state) && selectObstacle(state) === null
    ? selectIntentEnd(state)
    : 0;

// An app that the system has killed cannot say so. So a warning stays scheduled
// while tags are on, and is put off again and again for as long as the app runs.
const warnIfStopped =
  () =>
  (dispatch, getState, {clock, notifications, platform}) => {
    let renewedAt = -Infinity;

    const renew = async () => {
      renewedAt = clock.now();
      const at = renewedAt + STOP_WARNING_DELAY;
      if (at < selectLookingUntil(getState())) {
        // An iPhone also sleeps when no one is near, which is not worth a buzz.
        const isQuiet = platform === 'ios';
        await notifications.schedule({...APP_STOPPED, at, isQuiet});
      } else {
        await notifications.cancel(APP_STOPPED.id);
      }
    };

    const renewIfDue = () =>
      clock.now() - renewedAt >= STOP_WARNING_RENEWAL && renew();

    dispatch(watchChanges(selectLookingUntil, renew));
    dispatch(pollWhile(selectNeedsBackground, renewIfDue));
  };

export {announceIntentEnd, announceObstacles, warnIfStopped};
