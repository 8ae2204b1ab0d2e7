import {act, render, screen} from '@testing-library/react-native';
import {AppRegistry, Linking} from 'react-native';
import {serverUrl} from '../../app.json';
import {emit, native} from './fakes/nativeModules';

jest.useFakeTimers();

let Root;
beforeAll(() => {
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index');
  Root = new Map(register.mock.calls).get('Earshot')();
});

const settle = () => act(() => jest.advanceTimersByTimeAsync(500));

const openWindow = () => {
  render(<Root />);
  return settle();
};

// The app keeps a link's code in the keystore until someone has signed in.
const keptSecrets = () =>
  native.RNKeychainManager.setGenericPasswordForOptions.mock.calls.map(
    ([, , secret]) => secret,
  );

it('opens a fresh install at the age gate, with Bluetooth untouched', async () => {
  await openWindow();

  expect(screen.getByText('When were you born?')).toBeOnTheScreen();
  expect(native.BlePlx.createClient).not.toHaveBeenCalled();
  expect(native.EarshotPeripheral.openService).not.toHaveBeenCalled();
});

it("gets the code of the event's link that opened its window", async () => {
  Linking.getInitialURL.mockResolvedValueOnce(`${serverUrl}/join#AB3DEF7H`);

  await openWindow();

  expect(keptSecrets()).toEqual([expect.stringContaining('AB3DEF7H')]);
});

it("gets the code of an event's link that comes while it is open", async () => {
  await openWindow();

  act(() => emit('url', {url: `${serverUrl}/join#K9MNPQ2R`}));
  await settle();

  expect(keptSecrets()).toEqual([expect.stringContaining('K9MNPQ2R')]);
});
