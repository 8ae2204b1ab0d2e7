import {
  selectIsOnScreen,
  selectMayNotify,
  selectMayUseBluetooth,
} from './reducers/deviceReducer';
import {selectPreferences} from './reducers/preferenceReducer';
import {selectProfile} from './reducers/profileReducer';
import {selectRadioStatus} from './reducers/radioReducer';
import {
  selectCanOfferLock,
  selectIsLocked,
  selectSessionEnding,
  selectSessionStatus,
} from './reducers/sessionReducer';

// Selectors that read more than one slice.

// Which set of screens the app shows.
const selectStage = state => {
  const {wasAskedForBluetooth, wasOfferedLock} = selectPreferences(state);
  const status = selectSessionStatus(state);
  if (status === 'signedOut') {
    const isNewcomer = [null, 'deleted'].includes(selectSessionEnding(state));
    return isNewcomer ? 'welcome' : 'signIn';
  }
  if (status !== 'signedIn') {
    return status;
  }
  if (!selectProfile(state)) {
    return 'profileSetup';
  }
  if (!wasAskedForBluetooth) {
    return 'permissions';
  }
  return selectCanOfferLock(state) && !wasOfferedLock ? 'lockOffer' : 'ready';
};

// What stops this phone from finding people, or null.
const selectObstacle = state => {
  const {bluetooth, scanError} = selectRadioStatus(state);
  if (!selectMayUseBluetooth(state) || bluetooth === 'unauthorized') {
    return 'unauthorized';
  }
  return ['off', 'unsupported'].includes(bluetooth) ? bluetooth : scanError;
};

const selectIsBeingRead = state =>
  selectIsOnScreen(state) && !selectIsLocked(state);

const selectNotifies = state =>
  selectMayNotify(state) && selectPreferences(state).wantsNotifications;

const selectShouldNotify = state =>
  selectNotifies(state) && !selectIsOnScreen(state);

export {
  selectIsBeingRead,
  selectNotifies,
  selectObstacle,
  selectShouldNotify,
  selectStage,
};
