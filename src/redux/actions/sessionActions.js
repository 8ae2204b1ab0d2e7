import {addListener} from '@reduxjs/toolkit';
import dayjs from 'dayjs';
import {Unreachable} from '../../api/apiErrors';
import {createSyncJob} from '../../api/syncJob';
import {hasIdentity} from '../../storage/identityStorage';
import {SIGNED_OUT, SUSPENDED} from '../notificationContent';
import {
  selectIsOnline,
  toastShownOnNextScreen,
} from '../reducers/deviceReducer';
import {
  accountClosed,
  deletingChanged,
  selectIsDeleting,
  suspensionExplained,
} from '../reducers/sessionReducer';
import {selectShouldNotify} from '../selectors';
import {closeAccount, failToOpen, openAccount} from './accountActions';
import {checkPhoneSettings, watchDevice} from './deviceActions';
import {showError} from './errorActions';
import {watchEventLinks} from './eventLinkActions';

// Asks nothing of the server, so the app opens offline with no wait.
const restoreSession =
  () =>
  async (dispatch, getState, {account, api, openKeyValue}) => {
    try {
      const [{userId, ending}] = await Promise.all([
        api.session.restore(),
        dispatch(checkPhoneSettings()),
      ]);
      if (!userId) {
        dispatch(accountClosed(ending));
      } else if (
        account.userId() === userId ||
        (await hasIdentity({openKeyValue}, userId))
      ) {
        await dispatch(openAccount({userId, hasJustSignedIn: false}));
      } else {
        // An iPhone's keystore outlives an uninstall. Reinstalling must not be a
        // way round the lock.
        await dispatch(closeAccount(null));
      }
    } catch (error) {
      await dispatch(failToOpen(error));
    }
  };

// Tells the server of each sign-out as soon as it can be reached, whoever is
// signed in by then.
const startLogoutSync =
  () =>
  (dispatch, getState, {api, clock, crypto, log}) => {
    const job = createSyncJob(
      {clock, crypto},
      () => selectIsOnline(getState()) && api.sendLogouts(),
      error => log.error('Syncing the sign-outs failed', error),
    );
    dispatch(
      addListener({
        predicate: (action, state, previous) =>
          accountClosed.match(action) ||
          (selectIsOnline(state) && !selectIsOnline(previous)),
        effect: job.run,
      }),
    );
    job.run();
  };

const startApp = () => dispatch => {
  dispatch(watchDevice());
  dispatch(watchEventLinks());
  dispatch(startLogoutSync());
  return dispatch(restoreSession());
};

const signInWith =
  callServer =>
  async (dispatch, getState, {api}) => {
    const {serverProfile, ...tokens} = await callServer(api);
    const userId = await api.session.begin(tokens);
    await dispatch(openAccount({userId, serverProfile, hasJustSignedIn: true}));
  };

const signUp =
  form =>
  (dispatch, getState, {clock}) => {
    const utcOffset = dayjs(clock.now()).utcOffset();
    return dispatch(signInWith(api => api.signUp({...form, utcOffset})));
  };

const signIn = form => signInWith(api => api.logIn(form));
const resetPassword = form => signInWith(api => api.resetPassword(form));

const sendResetCode =
  form =>
  (dispatch, getState, {api}) =>
    api.sendResetCode(form);

const changePassword =
  form =>
  async (dispatch, getState, {api}) => {
    await api.changePassword(form);
    dispatch(toastShownOnNextScreen('Password changed'));
  };

const ENDING_BY_ERROR_CODE = {
  account_deleted: 'deleted',
  account_suspended: 'suspended',
};

// Closes the account when the server no longer accepts its session.
const leaveRefusedSession =
  ({code, message}) =>
  async (dispatch, getState, {notifications}) => {
    const ending =
      ENDING_BY_ERROR_CODE[code] ??
      (selectIsDeleting(getState()) ? 'notDeleted' : 'expired');
    const shouldNotify = ending !== 'deleted' && selectShouldNotify(getState());
    try {
      await dispatch(closeAccount(ending));
      if (ending === 'suspended') {
        dispatch(suspensionExplained(message));
      }
      if (shouldNotify) {
        await notifications.show(
          ending === 'suspended' ? SUSPENDED : SIGNED_OUT,
        );
      }
    } catch (error) {
      dispatch(showError(error));
    }
  };

const signOut = () => closeAccount('signedOut');

const deleteAccount =
  () =>
  async (dispatch, getState, {api}) => {
    dispatch(deletingChanged(true));
    try {
      await api.deleteAccount();
    } catch (error) {
      // The server may have acted. If so, it refuses this call, which wipes the phone.
      if (error instanceof Unreachable) {
        await api.getAccount();
      }
      throw error;
    } finally {
      dispatch(deletingChanged(false));
    }
    await dispatch(closeAccount('deleted'));
  };

export {
  changePassword,
  deleteAccount,
  leaveRefusedSession,
  resetPassword,
  restoreSession,
  sendResetCode,
  signIn,
  signInWith,
  signOut,
  signUp,
  startApp,
};
