import {render, screen} from '@testing-library/react-native';
import {AppRegistry} from 'react-native';
import {native} from './fakes/nativeModules';

jest.useFakeTimers();

it('opens a fresh install at the age gate, with Bluetooth untouched', async () => {
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index');
  const Root = new Map(register.mock.calls).get('Earshot')();

  render(<Root />);

  expect(await screen.findByText('When were you born?')).toBeOnTheScreen();
  expect(native.BlePlx.createClient).not.toHaveBeenCalled();
  expect(native.EarshotPeripheral.openService).not.toHaveBeenCalled();
});
