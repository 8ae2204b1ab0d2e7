import {hasIdentity} from '../../storage/identityStorage';
import {UserFacingError} from '../../utils/userFacingError';
import {SIGNED_OUT} from '../notificationContent';
import {toastShown} from '../reducers/deviceReducer';
import {accountClosed} from '../reducers/sessionReducer';
import {closeAccount, failToOpen, openAccount} from './accountActions';
import {checkPhoneSettings, watchDevice} from './deviceActions';
import {showError} from './errorActions';
import {selectShouldNotify} from './notificationActions';

// Asks nothing of the server, so the app opens offline with no wait.
const restoreSession = () => async (dispatch, getState, services) => {
  try {
    const [userId] = await Promise.all([
      services.api.session.restore(),
      dispatch(checkPhoneSettings()),
    ]);
    // An iPhone's keystore outlives an uninstall. Reinstalling must not be a
    // way round the lock.
    const isKnown = userId && (await hasIdentity(services, userId));
    await dispatch(
      isKnown
        ? openAccount({userId, hasJustSignedIn: false})
        : accountClosed(null),
    );
  } catch (error) {
    await dispatch(failToOpen(error));
  }
};

const startApp = () => dispatch => {
  dispatch(watchDevice());
  return dispatch(restoreSession());
};

const enterWith =
  getTokens =>
  async (dispatch, getState, {api}) => {
    const userId = await api.session.begin(await getTokens(api));
    // Without this answer, Profile setup could overwrite a profile that exists.
    const serverProfile = await api.getProfile();
    await dispatch(openAccount({userId, serverProfile, hasJustSignedIn: true}));
  };

const signUp = form => enterWith(api => api.signUp(form));
const signIn = form => enterWith(api => api.logIn(form));
const resetPassword = form => enterWith(api => api.resetPassword(form));

const sendResetCode =
  form =>
  (dispatch, getState, {api}) =>
    api.sendResetCode(form);

const refuseWith = message => () => {
  throw new UserFacingError(message);
};

const signInWithPasskey =
  () =>
  async (dispatch, getState, {api, passkeys}) => {
    const credential = await passkeys
      .get(await api.passkeyLoginOptions())
      .catch(
        refuseWith(
          'This phone has no passkey for Earshot. Sign in with your password.',
        ),
      );
    if (credential) {
      await dispatch(enterWith(() => api.logInWithPasskey(credential)));
    }
  };

const addPasskey =
  () =>
  async (dispatch, getState, {api, passkeys}) => {
    const credential = await passkeys
      .create(await api.newPasskeyOptions())
      .catch(
        refuseWith(
          'This phone could not make a passkey. It may have one already.',
        ),
      );
    if (credential) {
      await api.registerPasskey(credential);
      dispatch(toastShown('Passkey added'));
    }
  };

const ENDING_BY_ERROR_CODE = {
  account_deleted: 'deleted',
  account_suspended: 'suspended',
};

const leaveRefusedSession =
  code =>
  async (dispatch, getState, {notifications}) => {
    const ending = ENDING_BY_ERROR_CODE[code] ?? 'expired';
    const shouldNotify = ending !== 'deleted' && selectShouldNotify(getState());
    try {
      await dispatch(closeAccount(ending));
      if (shouldNotify) {
        await notifications.show(SIGNED_OUT);
      }
    } catch (error) {
      dispatch(showError(error));
    }
  };

const signOut = () => closeAccount('signedOut');

const deleteAccount =
  () =>
  async (dispatch, getState, {api}) => {
    await api.deleteAccount();
    await dispatch(closeAccount('deleted'));
  };

export {
  addPasskey,
  deleteAccount,
  leaveRefusedSession,
  resetPassword,
  restoreSession,
  sendResetCode,
  signIn,
  signInWithPasskey,
  signOut,
  signUp,
  startApp,
};
