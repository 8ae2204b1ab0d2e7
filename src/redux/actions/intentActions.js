import {HOUR} from '@earshot/contract/time';
import {intentSlice} from '../reducers/intentReducer';
import {selectPreferences} from '../reducers/preferenceReducer';
import {turnOnNotifications} from './preferenceActions';
import {save} from './storageActions';

const saveIntent =
  ({labels, hours}) =>
  async (dispatch, getState, {clock}) => {
    const startsAt = clock.now();
    const tags = labels.map(label => ({
      label,
      startsAt,
      expiresAt: startsAt + hours * HOUR,
    }));
    await dispatch(
      save(intentSlice, intentSlice.actions.chosen({tags, hours})),
    );

    // Now is when the phone goes into a pocket, so now the question makes sense.
    const {wantsNotifications, wasAskedForNotifications} =
      selectPreferences(getState());
    if (tags.length > 0 && wantsNotifications && !wasAskedForNotifications) {
      await dispatch(turnOnNotifications());
    }
  };

export {saveIntent};
