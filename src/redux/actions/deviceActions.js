import {UserFacingError} from '../../utils/userFacingError';
import {
  deviceChanged,
  permissionsChanged,
  toastShown,
} from '../reducers/deviceReducer';
import {attempt} from './errorActions';

// These can be changed in the phone's settings while the app is away.
const checkPhoneSettings =
  () =>
  async (dispatch, getState, {permissions, screenLock}) => {
    const [bluetooth, notifications, hasPasscode] = await Promise.all([
      permissions.check('bluetooth'),
      permissions.check('notifications'),
      screenLock.isAvailable(),
    ]);
    dispatch(deviceChanged({hasPasscode}));
    dispatch(permissionsChanged({bluetooth, notifications}));
  };

const watchDevice =
  () =>
  (dispatch, getState, {platform, passkeys, network, appState, log}) => {
    dispatch(deviceChanged({platform, hasPasskeys: passkeys.isSupported()}));
    network.watch(isOnline => dispatch(deviceChanged({isOnline})));
    appState.watch(isOnScreen => {
      log.info(isOnScreen ? 'On screen' : 'In the background');
      dispatch(deviceChanged({isOnScreen}));
      // Off screen too, since iOS can launch the app there for the radio.
      dispatch(attempt(checkPhoneSettings()));
    });
  };

// Resolves to whether the permission was given.
const askFor =
  subject =>
  async (dispatch, getState, {permissions}) => {
    const answer = await permissions.request(subject);
    // Only this answer can say 'blocked' on Android. A check says 'denied'.
    dispatch(permissionsChanged({[subject]: answer}));
    return answer === 'granted';
  };

const openPhoneSettings =
  page =>
  (dispatch, getState, {permissions}) =>
    permissions.openSettings(page);

const copyText =
  text =>
  async (dispatch, getState, {sharing}) => {
    await sharing.copy(text);
    dispatch(toastShown('Copied'));
  };

const shareText =
  text =>
  (dispatch, getState, {sharing}) =>
    sharing.shareText(text);

const openUrl =
  url =>
  (dispatch, getState, {sharing}) =>
    sharing.openUrl(url).catch(cause => {
      throw new UserFacingError('No app on this phone can open that.', {cause});
    });

const openServerPage =
  path =>
  (dispatch, getState, {server}) =>
    dispatch(openUrl(server.url + path));

export {
  askFor,
  checkPhoneSettings,
  copyText,
  openPhoneSettings,
  openServerPage,
  openUrl,
  shareText,
  watchDevice,
};
