import {keystore} from '../../src/native/keystore';
import {native} from './fakes/nativeModules';

const {
  getGenericPasswordForOptions: read,
  setGenericPasswordForOptions: write,
  resetGenericPasswordForOptions: remove,
} = native.RNKeychainManager;

it('reads an item by its name', async () => {
  read.mockImplementation(async ({service}) => ({password: `the ${service}`}));

  expect(await keystore.read('tokens')).toBe('the tokens');
});

it('gives null when there is no such item', async () => {
  expect(await keystore.read('tokens')).toBeNull();
});

it('never takes an error for a missing item', async () => {
  read.mockRejectedValue(new Error('I/O error.'));

  await expect(keystore.read('tokens')).rejects.toThrow('I/O error.');
});

it('writes items that open while locked and stay on the phone', async () => {
  await keystore.write('tokens', 'secret');

  expect(write.mock.lastCall).toMatchObject([
    {
      service: 'tokens',
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
      storage: 'KeystoreAESGCM_NoAuth',
    },
    'tokens',
    'secret',
  ]);
});

it('removes an item by its name', async () => {
  await keystore.remove('tokens');

  expect(remove).toHaveBeenCalledWith({service: 'tokens'});
});
