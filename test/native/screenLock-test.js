import {Platform} from 'react-native';
import {createScreenLock} from '../../src/native/screenLock';
import {createFakeLog} from './fakes/log';
import {moveAppTo, native, settle} from './fakes/nativeModules';

const {
  getGenericPasswordForOptions: read,
  setGenericPasswordForOptions: write,
  isPasscodeAuthAvailable: hasPasscode,
} = native.RNKeychainManager;

let log;
let screenLock;
beforeEach(() => {
  log = createFakeLog();
  screenLock = createScreenLock({log});
  Platform.OS = 'ios';
});

describe.each(['enable', 'unlock'])('%s', method => {
  it('guards a new item with face, fingerprint or passcode', async () => {
    await screenLock[method]();

    expect(write.mock.lastCall[0].accessControl).toBe(
      'BiometryAnyOrDevicePasscode',
    );
  });

  it('gives true once the owner has answered', async () => {
    read.mockResolvedValue({password: 'present'});

    expect(await screenLock[method]()).toBe(true);
  });

  it.each([
    ['iOS', read],
    ['Android', write],
  ])("gives false when %s's prompt is cancelled", async (_, promptingCall) => {
    read.mockResolvedValue({password: 'present'});
    promptingCall.mockRejectedValue(new Error('Cancelled'));

    expect(await screenLock[method]()).toBe(false);
  });
});

it('logs why a prompt failed', async () => {
  const failure = new Error('Too many attempts');
  read.mockRejectedValue(failure);

  await screenLock.unlock();

  expect(log.errors).toEqual([failure]);
});

it('puts off its prompt until the app is in front', async () => {
  moveAppTo('background');
  const unlocking = screenLock.unlock();
  await settle();
  expect(write).not.toHaveBeenCalled();

  moveAppTo('active');
  await unlocking;
  expect(write).toHaveBeenCalledTimes(1);
});

it('cannot be enabled without a passcode', async () => {
  hasPasscode.mockResolvedValue(false);

  expect(await screenLock.enable()).toBe(false);
  expect(write).not.toHaveBeenCalled();
});

it('does not shut out an owner who has removed the passcode', async () => {
  hasPasscode.mockResolvedValue(false);

  expect(await screenLock.unlock()).toBe(true);
});

it.each([
  [29, false],
  [30, true],
])('on Android API %i, availability is %s', async (version, isAvailable) => {
  Platform.OS = 'android';
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

  expect(await screenLock.isAvailable()).toBe(isAvailable);
});
