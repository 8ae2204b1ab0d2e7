import {DAY, HOUR, MINUTE, SECOND} from '@earshot/contract/time';
import {suspend} from '../server/support/client';
import {ANA, signOut} from '../support/accountSteps';
import {appRoomForEachTest} from '../support/appRoom';
import {
  chattingWithBen,
  say,
  setIntent,
  signIn,
  signUp,
  signedIn,
} from '../support/appSteps';
import {answerWith, neverAnswer} from '../support/testInternet';

const room = appRoomForEachTest();

const radioOf = ({device, system}) => [
  device.advert,
  device.stopScan,
  system.isServiceRunning,
];
const RADIO_OFF = [null, null, false];

describe('a cached session', () => {
  it('opens the app without waiting for the server', async () => {
    const ana = await signedIn(room, 'Ana');
    room.internet.intercept = neverAnswer;

    await ana.restart();

    expect(ana).toHaveControl('Set intent');
  });

  it('lasts no longer than its refresh token', async () => {
    const ana = await signedIn(room, 'Ana');
    await ana.setOnline(false);

    await room.skip(90 * DAY);
    await ana.restart();

    expect(ana).not.toHaveControl('Set intent');
  });

  it.each([200, 403])(
    "survives a captive portal's page with status %d",
    async status => {
      const ana = await signedIn(room, 'Ana');
      room.internet.intercept = answerWith(
        status,
        '<html>Welcome to Venue Wi-Fi</html>',
      );

      await room.skip(HOUR);

      expect(ana).toHaveControl('Set intent');
    },
  );

  it('leads to Sign in when our server refuses it', async () => {
    const ana = await signedIn(room, 'Ana');
    room.internet.intercept = answerWith(
      401,
      '{"error": "unauthorized", "message": "Sign in."}',
    );

    await room.skip(HOUR);

    expect(ana).toShow(/Your session has ended/);
  });
});

describe('signing out', () => {
  it('stops the radio and its service', async () => {
    const ana = await signedIn(room, 'Ana');
    await setIntent(ana);
    await room.wait(MINUTE);

    await signOut(ana);

    expect(radioOf(ana)).toEqual(RADIO_OFF);
  });

  it('still opens on Sign in after a restart', async () => {
    const ana = await signedIn(room, 'Ana');
    await signOut(ana);

    await ana.restart();

    expect(ana.control('I have an account')).toBeChecked();
  });

  it('leaves a way back from Welcome', async () => {
    const ana = await signedIn(room, 'Ana');
    await signOut(ana);

    await ana.press('I am new', 'Back');

    expect(ana).toHaveControl('Sign in');
  });

  describe('and signing up as someone else', () => {
    let phone;
    beforeEach(async () => {
      ({ana: phone} = await chattingWithBen(room));
      await say(phone, 'Between us');
      await phone.press('Back');
      await signOut(phone);
      await phone.press('I am new');
      await signUp(phone, {name: 'Cy'});
    });

    it('shows nothing of the first account', async () => {
      await phone.press('Connections');

      expect(phone).toShow('No connections yet');
    });

    it('leaves the first account its chats', async () => {
      await signOut(phone);
      await signIn(phone, 'Ana');

      await phone.press('Connections', /^Ben/);

      expect(phone).toShow('Between us');
    });
  });
});

describe('a suspension', () => {
  let ana;
  beforeEach(async () => {
    ana = await signedIn(room, 'Ana');
    await setIntent(ana);
    await room.wait(5 * SECOND);
    await suspend(room.server, ANA, 'Threats in a chat');
    await room.skip(15 * MINUTE);
  });

  it('stops the radio at the next contact', () => {
    expect(radioOf(ana)).toEqual(RADIO_OFF);
  });

  it('says why', () => {
    expect(ana).toShow(/suspended.*Threats in a chat/);
  });
});
