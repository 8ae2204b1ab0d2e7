import {Platform} from 'react-native';
import {Passkey} from 'react-native-passkey';
import {duringSystemPrompt} from './appState';

const runCeremony = async ceremony => {
  try {
    // WebAuthn's JSON always has the extension results, but iOS may omit them.
    return {
      clientExtensionResults: {},
      ...(await duringSystemPrompt(ceremony)),
    };
  } catch (failure) {
    if (failure.error === 'UserCancelled') {
      return null;
    }
    // The library throws plain objects.
    throw new Error(failure.message, {cause: failure});
  }
};

const passkeys = {
  // Android 8 has none. The library also counts iOS 15, where they were only a preview.
  isSupported: () =>
    Platform.OS === 'ios'
      ? parseInt(Platform.Version, 10) >= 16
      : Passkey.isSupported(),
  create: options => runCeremony(() => Passkey.create(options)),
  get: options => runCeremony(() => Passkey.get(options)),
};

export {passkeys};
