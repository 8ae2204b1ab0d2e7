import {Platform} from 'react-native';
import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  STORAGE_TYPE,
  getGenericPassword,
  isPasscodeAuthAvailable,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import {duringSystemPrompt, whenInFront} from './appState';
import {hideFromAppSwitcher} from './appSwitcher';

// Before this, Android has no prompt that takes a fingerprint or the passcode.
const ANDROID_11 = 30;

// The item holds no secret. Reading it makes the phone ask for its owner.
const GUARDED_ITEM = {
  service: 'app.earshot.screenLock',
  accessControl: ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE,
  accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
  storage: STORAGE_TYPE.AES_GCM,
  authenticationPrompt: {title: 'Unlock Earshot'},
};

const isAvailable = async () =>
  (Platform.OS === 'ios' || Platform.Version >= ANDROID_11) &&
  isPasscodeAuthAvailable();

const disable = async () => {
  await resetGenericPassword(GUARDED_ITEM);
};

// The item is made afresh each time. Removing the passcode destroys an old
// one, which would then lock its owner out for good.
const openGuardedItem = async () => {
  await disable();
  await setGenericPassword('owner', 'present', GUARDED_ITEM);
  return Boolean(await getGenericPassword(GUARDED_ITEM));
};

const createScreenLock = ({log}) => {
  const askForOwner = async () => {
    // Android ignores a prompt from the background. keychain would wait for its
    // answer for good, and hold up every other call to the keystore.
    await whenInFront();
    try {
      return await duringSystemPrompt(openGuardedItem);
    } catch (error) {
      log.error('The unlock prompt was cancelled or failed', error);
      return false;
    }
  };

  return {
    isAvailable,
    enable: async () => (await isAvailable()) && askForOwner(),
    // Only the owner can remove the passcode, and then there is nothing to ask.
    unlock: async () => !(await isAvailable()) || askForOwner(),
    disable,
    hideFromAppSwitcher,
  };
};

export {createScreenLock};
