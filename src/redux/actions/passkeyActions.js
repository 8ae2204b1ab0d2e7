import {UserFacingError} from '../../utils/userFacingError';
import {toastShown} from '../reducers/deviceReducer';
import {signInWith} from './sessionActions';

// The `passkeys` service resolves to null when the user cancels its prompt.

const failWith = message => cause => {
  throw new UserFacingError(message, {cause});
};

const signInWithPasskey =
  () =>
  async (dispatch, getState, {api, passkeys}) => {
    const credential = await passkeys
      .get(await api.passkeyLoginOptions())
      .catch(
        failWith(
          'This phone found no passkey to use. Sign in with your password.',
        ),
      );
    if (credential) {
      await dispatch(signInWith(() => api.logInWithPasskey(credential)));
    }
  };

const listPasskeys =
  () =>
  (dispatch, getState, {api}) =>
    api.getPasskeys();

const addPasskey =
  () =>
  async (dispatch, getState, {api, passkeys}) => {
    const credential = await passkeys
      .create(await api.newPasskeyOptions())
      .catch(
        failWith(
          'This phone could not make a passkey. It may have one already.',
        ),
      );
    if (credential) {
      await api.registerPasskey(credential);
      dispatch(toastShown('Passkey added'));
    }
  };

const removePasskey =
  id =>
  async (dispatch, getState, {api}) => {
    await api.removePasskey(id);
    dispatch(toastShown('Passkey removed'));
  };

export {addPasskey, listPasskeys, removePasskey, signInWithPasskey};
