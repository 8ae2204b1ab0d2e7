import {DAY, HOUR, MINUTE} from '@earshot/contract/time';
import {createAuthenticator} from '../server/support/authenticator';
import {appRoomForEachTest} from '../support/appRoom';
import {
  PASSWORD,
  chattingWithBen,
  passAgeGate,
  say,
  setIntent,
  signIn,
  signUp,
  signedIn,
} from '../support/appSteps';
import {answerWith, neverAnswer} from '../support/testInternet';

const room = appRoomForEachTest();

const signOut = phone => phone.press('Settings', 'Sign out', 'Sign me out');
const storedNames = ({disk: {contents}}) =>
  [contents.keys, ...Object.values(contents.stores)].flatMap(Object.keys);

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

    expect([
      ana.device.advert,
      ana.device.stopScan,
      ana.system.isServiceRunning,
    ]).toEqual([null, null, false]);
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

describe('deleting the account', () => {
  const deleteTyping = async (phone, word) => {
    await phone.press('Settings', 'Delete account');
    await phone.fill({'Type DELETE to confirm': word});
    await phone.press('Delete my account');
  };

  it('wipes its records and keys from the phone', async () => {
    const {ana} = await chattingWithBen(room);
    await ana.press('Back');

    await deleteTyping(ana, 'DELETE');
    await room.wait(MINUTE);

    expect(storedNames(ana)).toEqual([]);
  });

  it('does nothing until DELETE is typed', async () => {
    await deleteTyping(await signedIn(room, 'Ana'), 'yes');

    expect(room.internet.calls).not.toContain('DELETE /account');
  });

  it('needs a connection, and wipes nothing without one', async () => {
    const ana = await signedIn(room, 'Ana');
    await ana.setOnline(false);
    const before = storedNames(ana);

    await deleteTyping(ana, 'DELETE');

    expect(ana).toShow(/^Needs connection/);
    expect(storedNames(ana)).toEqual(before);
  });

  it('on the web wipes the phone when it is next online', async () => {
    const ana = await signedIn(room, 'Ana');
    await ana.setOnline(false);
    const form = {
      email: 'ana.login@example.com',
      password: PASSWORD,
      confirmation: 'DELETE',
    };
    await room.act(() =>
      room.internet.fetch(`${room.server.url}/delete-account`, {
        method: 'POST',
        body: new URLSearchParams(form),
      }),
    );
    await room.skip(DAY);

    await ana.setOnline(true);

    expect(storedNames(ana)).toEqual([]);
  });
});

describe('the profile', () => {
  const editHeadline = async (phone, Headline) => {
    await phone.press('Settings', 'Edit profile');
    await phone.fill({Headline});
    await phone.press('Save');
  };

  const secondPhone = async () => {
    const phone = await room.addPhone('Second');
    await passAgeGate(phone);
    await signIn(phone, 'Ana');
    await phone.press('Continue', 'Not now', 'Settings');
    return phone;
  };

  it('syncs an offline edit after a restart', async () => {
    const ana = await signedIn(room, 'Ana');
    await ana.setOnline(false);
    await editHeadline(ana, 'Written offline');
    await ana.restart();

    await ana.setOnline(true);

    expect(await secondPhone()).toShow('Written offline');
  });

  it('syncs an edit once the server has stopped failing', async () => {
    const ana = await signedIn(room, 'Ana');
    room.internet.intercept = answerWith(503, '{}');
    await editHeadline(ana, 'Written in an outage');

    room.internet.intercept = null;
    await room.wait(MINUTE);

    expect(await secondPhone()).toShow('Written in an outage');
  });

  it('takes the later of two edits, even if the earlier one syncs last', async () => {
    const ana = await signedIn(room, 'Ana');
    await ana.setOnline(false);
    await editHeadline(ana, 'Earlier');
    await room.wait(MINUTE);
    await editHeadline(await secondPhone(), 'Later');

    await ana.setOnline(true);

    expect(ana).toShow('Later');
  });

  it('asks before an unsaved edit is thrown away', async () => {
    const ana = await signedIn(room, 'Ana');
    await ana.press('Settings', 'Edit profile');
    await ana.fill({Headline: 'Half a thou'});

    await ana.press('Back');

    expect(ana).toShow('Discard your changes?');
  });
});

it('signs in with a passkey that was added in Settings', async () => {
  const {create, get} = createAuthenticator();
  const from = {origin: room.server.url};
  const passkeys = {
    create: async options => create(options, from),
    get: async options => get(options, from),
  };
  const ana = await signedIn(room, 'Ana', {hardware: {passkeys}});
  await ana.press('Settings', 'Add a passkey');
  await signOut(ana);

  await ana.press('Sign in with a passkey');

  expect(ana).toHaveControl('Set intent');
});
