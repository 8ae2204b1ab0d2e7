import {act, render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import AndroidGuard from '../../src/native/AppSwitcherGuard.android';
import IosGuard from '../../src/native/AppSwitcherGuard.ios';
import {createScreenLock} from '../../src/native/screenLock';
import {createFakeLog} from './fakes/log';
import {moveAppTo, native} from './fakes/nativeModules';

const log = createFakeLog();
const screenLock = createScreenLock({log});

const setHidden = isHidden =>
  act(() => screenLock.hideFromAppSwitcher(isHidden));
const moveTo = state => act(() => moveAppTo(state));

afterEach(() => setHidden(false));

describe('on iOS', () => {
  const cover = () => screen.queryByTestId('appSwitcherCover');

  beforeEach(() => {
    Platform.OS = 'ios';
    render(<IosGuard />);
  });

  it('covers the app as the app switcher opens', () => {
    setHidden(true);

    moveTo('inactive');

    expect(cover()).toBeOnTheScreen();
  });

  it('uncovers the app on its return', () => {
    setHidden(true);
    moveTo('background');

    moveTo('active');

    expect(cover()).toBeNull();
  });

  it('covers nothing with the app lock off', () => {
    moveTo('inactive');

    expect(cover()).toBeNull();
  });
});

describe('on Android', () => {
  const {allow, prevent} = native.CaptureProtection;
  const openWindow = () => render(<AndroidGuard log={log} />);

  beforeEach(() => {
    Platform.OS = 'android';
  });

  it('secures the window while the app is still in front', () => {
    openWindow();

    setHidden(true);

    expect(prevent).toHaveBeenCalledTimes(1);
  });

  it('secures a window that opens later, once it is in front', () => {
    moveTo('background');
    setHidden(true);
    openWindow();
    expect(prevent).not.toHaveBeenCalled();

    moveTo('active');

    expect(prevent).toHaveBeenCalledTimes(1);
  });

  it('frees the window when the app lock goes off', () => {
    setHidden(true);
    openWindow();

    setHidden(false);

    expect(allow).toHaveBeenCalledTimes(1);
  });
});
