import {INTERESTS} from '@earshot/contract/profile';
import {ignoringDoubleTaps} from '../../src/views/parts/doubleTap';
import {appRoomForEachTest} from '../support/appRoom';
import {
  TIME_TO_DELIVER,
  chattingWithBen,
  createAccount,
  matchedWithBen,
  say,
  signedIn,
} from '../support/appSteps';

describe('two taps', () => {
  const countPresses = (...taps) => {
    const onPress = jest.fn();
    for (const [timeStamp, pageX] of taps) {
      ignoringDoubleTaps(onPress)({timeStamp, nativeEvent: {pageX, pageY: 0}});
    }
    return onPress.mock.calls.length;
  };

  it('both count when they are quick but far apart', () => {
    expect(countPresses([1000, 20], [1100, 120])).toBe(2);
  });

  it('both count at one spot with time to read between them', () => {
    expect(countPresses([2000, 20], [2600, 20])).toBe(2);
  });
});

describe('on a screen', () => {
  const room = appRoomForEachTest();

  it('a double tap on Decline sends no request', async () => {
    const {ana, ben} = await matchedWithBen(room);
    await ana.press(/^Ben/);
    await ben.radio.sendRequest(ana.key);
    await room.wait(TIME_TO_DELIVER);

    await ana.doubleTap('Decline', 'Send request');

    expect(ana).toHaveControl('Send request');
  });

  it('a double tap on Save does not open the tab beneath it', async () => {
    const ana = await signedIn(room, 'Ana');
    await ana.press('Set intent', 'ai');

    await ana.doubleTap('Save', 'Settings');

    expect(ana).not.toHaveControl('Sign out');
  });

  it('a double tap on a web link does not open it', async () => {
    const {ana} = await chattingWithBen(room);
    await say(ana, 'See https://example.com');

    await ana.doubleTap('https://example.com', 'Open');

    expect(ana).toShow('Open example.com?');
  });

  it('a double tap on More leaves the menu open', async () => {
    const {ana} = await matchedWithBen(room);
    await ana.press(/^Ben/);

    await ana.doubleTap('More', 'Close');

    expect(ana).toHaveControl('Block');
  });

  it("Profile setup's toast does not show on Permissions", async () => {
    const ana = await room.addPhone('Ana');
    await createAccount(ana);
    await ana.fill({'Display name': 'Ana'});

    await ana.press(...INTERESTS.slice(0, 11), 'Save');

    expect(ana).not.toShow(/^Choose at most/);
  });

  describe('the toast for a failed save', () => {
    const FAILED_SAVE = /could not save/;
    let ana;
    beforeEach(async () => {
      ana = await signedIn(room, 'Ana');
      ana.disk.faults.isFull = true;
      await ana.press('Settings', 'Ad consent');
    });

    it('shows', () => {
      expect(ana).toShow(FAILED_SAVE);
    });

    it('goes with its screen', async () => {
      await ana.press('Radar');

      expect(ana).not.toShow(FAILED_SAVE);
    });
  });
});
