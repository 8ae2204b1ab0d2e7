import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const keystore = {
  read: async name => {
    const item = await getGenericPassword({service: name});
    return item ? item.password : null;
  },

  // The radio runs in a pocket, so no item waits for the phone to be unlocked.
  write: async (name, text) => {
    await setGenericPassword(name, text, {
      service: name,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },

  remove: async name => {
    await resetGenericPassword({service: name});
  },
};

export {keystore};
