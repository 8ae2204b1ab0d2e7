import {MINUTE} from '@earshot/contract/time';
import {UserFacingError} from '../../utils/userFacingError';
import {selectHasPasscode, selectIsOnScreen} from '../reducers/deviceReducer';
import {selectPreferences} from '../reducers/preferenceReducer';
import {lockChanged} from '../reducers/sessionReducer';
import {savePreferences} from './preferenceActions';
import {watch} from './watchActions';

const LOCK_AFTER = MINUTE;

const lockAfterAbsence =
  () =>
  (dispatch, getState, {clock}) => {
    let leftAt = clock.now();
    const follow = isOnScreen => {
      const absence = clock.now() - leftAt;
      // Setting the clock back must not get anyone in.
      const isBrief = absence >= 0 && absence < LOCK_AFTER;
      if (!isOnScreen) {
        leftAt = clock.now();
      } else if (!isBrief && selectLocksApp(getState())) {
        dispatch(lockChanged(true));
      }
    };
    dispatch(watch(selectIsOnScreen, follow));
  };

const selectLocksApp = state => selectPreferences(state).locksApp;

const startAppLock =
  () =>
  (dispatch, getState, {account, screenLock}) => {
    dispatch(lockAfterAbsence());
    // The app switcher shows the last screen to anyone who holds the phone.
    dispatch(watch(selectLocksApp, screenLock.hideFromAppSwitcher));
    account.onClose(() => screenLock.hideFromAppSwitcher(false));
  };

const unlockApp =
  () =>
  async (dispatch, getState, {screenLock}) => {
    if (await screenLock.unlock()) {
      dispatch(lockChanged(false));
    }
  };

const turnOnLock =
  () =>
  async (dispatch, getState, {screenLock}) => {
    if (!selectHasPasscode(getState())) {
      throw new UserFacingError(
        'This needs a passcode on the phone, and on Android version 11 or later.',
      );
    }
    if (await screenLock.enable()) {
      await dispatch(savePreferences({locksApp: true, wasOfferedLock: true}));
    }
  };

const turnOffLock =
  () =>
  async (dispatch, getState, {screenLock}) => {
    await dispatch(savePreferences({locksApp: false, wasOfferedLock: true}));
    await screenLock.disable();
  };

export {startAppLock, turnOffLock, turnOnLock, unlockApp};
