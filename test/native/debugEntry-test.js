import {render, screen} from '@testing-library/react-native';
import {AppRegistry, NativeModules} from 'react-native';

jest.useFakeTimers();

it('opens at the age gate when it is loaded from Metro', async () => {
  jest.spyOn(NativeModules.SourceCode, 'getConstants').mockReturnValue({
    scriptURL: 'http://localhost:8081/dev/index.bundle?platform=ios',
  });
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../dev/index');
  const Root = new Map(register.mock.calls).get('Earshot')();

  render(<Root />);

  expect(await screen.findByText('When were you born?')).toBeOnTheScreen();
});
