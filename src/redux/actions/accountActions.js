import pLimit from 'p-limit';
import {MissingKeyError, openRecords, wipeRecords} from '../../storage/records';
import {SIGNED_OUT} from '../notificationContent';
import {toastShown} from '../reducers/deviceReducer';
import {selectPreferences} from '../reducers/preferenceReducer';
import {selectProfile, selectUnsyncedProfile} from '../reducers/profileReducer';
import {
  accountClosed,
  accountOpened,
  openingFailed,
} from '../reducers/sessionReducer';
import {showError} from './errorActions';
import {syncPublicEvents, syncUnlockedEvents} from './eventActions';
import {lockAfterAbsence} from './lockActions';
import {selectShouldNotify, startNotifications} from './notificationActions';
import {adoptServerProfile, syncProfile} from './profileActions';
import {startRadio} from './radioActions';
import {loadStoredSlices} from './storageActions';
import {startUploads} from './uploadActions';
import {keepSynced} from './watchActions';

// Opening and closing one account on this phone. While it is open, thunks find
// its records and radio in `services.account`.

// Stops everything that was started for the account, the latest first.
const stopAccount = async account => {
  while (account?.onClose.length > 0) {
    await account.onClose.pop()();
  }
};

const startAccount =
  ({hasJustSignedIn, serverProfile}) =>
  async (dispatch, getState, services) => {
    const {account} = services;
    account.records = await openRecords(services, account.userId, () =>
      dispatch(
        toastShown('Some saved data was damaged and has been left out.'),
      ),
    );
    account.onClose.push(account.records.close);
    await dispatch(loadStoredSlices());
    if (!selectProfile(getState())) {
      await dispatch(adoptServerProfile(serverProfile));
    }
    await dispatch(startRadio());

    const {locksApp} = selectPreferences(getState());
    dispatch(accountOpened({isLocked: locksApp && !hasJustSignedIn}));
    dispatch(lockAfterAbsence());
    dispatch(startNotifications());
    dispatch(keepSynced(syncProfile(), selectUnsyncedProfile));
    dispatch(keepSynced(syncPublicEvents()));
    dispatch(keepSynced(syncUnlockedEvents()));
    dispatch(startUploads());
  };

const openAccount =
  ({userId, ...arrival}) =>
  async (dispatch, getState, services) => {
    services.account = {userId, serially: pLimit(1), onClose: []};
    try {
      await dispatch(startAccount(arrival));
    } catch (error) {
      await stopAccount(services.account);
      dispatch(
        openingFailed(
          error instanceof MissingKeyError ? 'keyMissing' : 'openFailed',
        ),
      );
    }
  };

// The session goes last. If the wipe is cut short, the server's next refusal
// starts it again.
const closeAccount = ending => async (dispatch, getState, services) => {
  const {account, api} = services;
  try {
    await stopAccount(account);
    if (ending === 'deleted') {
      await wipeRecords(services, account.userId);
    }
    await api.session.end();
  } finally {
    dispatch(accountClosed(ending));
  }
};

const leaveRefusedSession =
  code =>
  async (dispatch, getState, {notifications}) => {
    const ending = code === 'account_deleted' ? 'deleted' : 'expired';
    const shouldNotify = ending === 'expired' && selectShouldNotify(getState());
    try {
      await dispatch(closeAccount(ending));
      if (shouldNotify) {
        await notifications.show(SIGNED_OUT);
      }
    } catch (error) {
      dispatch(showError(error));
    }
  };

// For when the key to this phone's records is gone for good.
const startAfresh = () => async (dispatch, getState, services) => {
  const {userId} = services.account;
  const serverProfile = await services.api.getProfile();
  await wipeRecords(services, userId);
  await dispatch(openAccount({userId, serverProfile, hasJustSignedIn: true}));
};

export {closeAccount, leaveRefusedSession, openAccount, startAfresh};
