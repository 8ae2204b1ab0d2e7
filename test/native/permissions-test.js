import {Linking, Platform} from 'react-native';
import {permissions} from '../../src/native/permissions';
import {native} from './fakes/nativeModules';

const {RNPermissions} = native;

const requested = () => RNPermissions.request.mock.calls.map(([name]) => name);
const answerFor = (pattern, result) => async name =>
  pattern.test(name) ? result : 'granted';

describe('on Android', () => {
  beforeEach(() => {
    Platform.OS = 'android';
  });

  it('asks for location together with Bluetooth', async () => {
    await permissions.request('bluetooth');

    expect(requested()).toEqual([
      'android.permission.BLUETOOTH_SCAN',
      'android.permission.BLUETOOTH_CONNECT',
      'android.permission.BLUETOOTH_ADVERTISE',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_COARSE_LOCATION',
    ]);
  });

  it('takes approximate location as a refusal', async () => {
    RNPermissions.check.mockImplementation(answerFor(/FINE/, 'denied'));

    expect(await permissions.check('bluetooth')).toBe('denied');
  });

  it('is blocked when one of the permissions is', async () => {
    RNPermissions.request.mockImplementation(answerFor(/SCAN/, 'blocked'));

    expect(await permissions.request('bluetooth')).toBe('blocked');
  });

  it('needs only location before Android 12', async () => {
    RNPermissions.check.mockImplementation(
      answerFor(/BLUETOOTH/, 'unavailable'),
    );

    expect(await permissions.check('bluetooth')).toBe('granted');
  });

  it.each([
    ['bluetooth', 'android.settings.BLUETOOTH_SETTINGS'],
    ['location', 'android.settings.LOCATION_SOURCE_SETTINGS'],
  ])('opens the page with the %s switch', async (page, intent) => {
    await permissions.openSettings(page);

    expect(Linking.sendIntent).toHaveBeenLastCalledWith(intent);
  });
});

describe('on iOS', () => {
  beforeEach(() => {
    Platform.OS = 'ios';
  });

  it('asks for Bluetooth alone', async () => {
    await permissions.request('bluetooth');

    expect(requested()).toEqual(['ios.permission.BLUETOOTH']);
  });

  it('sees a refusal that was made with Bluetooth off', async () => {
    RNPermissions.request.mockResolvedValue('unavailable');
    RNPermissions.check.mockResolvedValue('blocked');

    expect(await permissions.request('bluetooth')).toBe('blocked');
  });

  it("opens the app's own settings for Bluetooth", async () => {
    await permissions.openSettings('bluetooth');

    expect(RNPermissions.openSettings).toHaveBeenCalledWith('application');
  });

  it('checks notifications without asking', async () => {
    expect(await permissions.check('notifications')).toBe('denied');
    expect(RNPermissions.requestNotifications).not.toHaveBeenCalled();
  });

  it('asks for notifications with sound', async () => {
    await permissions.request('notifications');

    expect(RNPermissions.requestNotifications).toHaveBeenCalledWith([
      'alert',
      'sound',
    ]);
  });
});
