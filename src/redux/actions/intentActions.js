import {MINUTE} from '@earshot/contract/time';
import {isClockPutBack} from '../../matching/tags';
import {selectIsOnScreen, toastShown} from '../reducers/deviceReducer';
import {intentSlice, selectIntent, selectTags} from '../reducers/intentReducer';
import {selectPreferences} from '../reducers/preferenceReducer';
import {turnOnNotifications} from './preferenceActions';
import {applyThenSave, save} from './storageActions';
import {watch, watchChanges} from './watchActions';

const CHECK_EVERY = MINUTE;
const CLOCK_PUT_BACK =
  "This phone's clock was put back, so your tags are off. Set them again.";

const {checked, chosen, labelsReplaced} = intentSlice.actions;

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

// While tags are on, notes the time every minute. That is how a clock that was
// put back is noticed, even if the app was closed meanwhile.
const watchTagExpiry =
  () =>
  (dispatch, getState, {account, clock, log}) => {
    let timer = null;

    const check = () => {
      clock.clearTimeout(timer);
      const {tags, checkedAt} = selectIntent(getState());
      if (tags.every(tag => tag.hasEnded)) {
        return;
      }
      timer = clock.setTimeout(check, CHECK_EVERY);
      if (isClockPutBack(checkedAt, clock.now())) {
        dispatch(toastShown(CLOCK_PUT_BACK));
      }
      dispatch(applyThenSave(intentSlice, checked(clock.now()))).catch(error =>
        log.error('Could not store the state of the tags', error),
      );
    };

    account.onClose(() => clock.clearTimeout(timer));
    dispatch(watch(selectTags, check));
    dispatch(watchChanges(selectIsOnScreen, check));
  };

export {replaceTags, saveIntent, watchTagExpiry};
