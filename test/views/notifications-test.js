import {HOUR, MINUTE} from '@earshot/contract/time';
import {appRoomForEachTest} from '../support/appRoom';
import {
  TIME_TO_DELIVER,
  chattingWithBen,
  matchedWithBen,
  setIntent,
  signedIn,
} from '../support/appSteps';
import {TIME_TO_MEET} from '../support/radioRoom';

const room = appRoomForEachTest();

const inPocket = async (phone, happen, time = TIME_TO_DELIVER) => {
  await phone.setOnScreen(false);
  await happen();
  await room.wait(time);
};

const openNotification = async (phone, body) => {
  const notification = phone.tray.shown
    .get()
    .find(shown => shown.body.includes(body));
  await room.act(() => phone.tray.press(notification));
  await phone.setOnScreen(true);
};

const looking = async choices => {
  const ana = await signedIn(room, 'Ana');
  await setIntent(ana, choices);
  return ana;
};

describe('a notification opens the right screen', () => {
  it('for a match', async () => {
    const ana = await looking();
    await inPocket(ana, () => room.addRadio('Ben'), TIME_TO_MEET);

    await openNotification(ana, 'You are both open to ai, speaker');

    expect(ana).toHaveControl('Send request');
  });

  it('for a request', async () => {
    const {ana, ben} = await matchedWithBen(room);
    await inPocket(ana, () => ben.radio.sendRequest(ana.key));

    await openNotification(ana, 'Wants to chat');

    expect(ana).toShow('Incoming');
  });

  it('for an acceptance', async () => {
    const {ana, ben} = await matchedWithBen(room);
    await ana.press(/^Ben/, 'Send request');
    await room.wait(TIME_TO_DELIVER);
    await inPocket(ana, () => ben.radio.answerRequest(ana.key, true));

    await openNotification(ana, 'Accepted your request');

    expect(ana).toShow('Say hello');
  });

  it('for a message, even when the press has to launch the app', async () => {
    const {ana, ben} = await chattingWithBen(room);
    await inPocket(ana, () => ben.send(ana, 'By the door'));
    ana.kill();

    await openNotification(ana, 'By the door');
    await ana.restart();

    expect([ana.shows('By the door'), ana.hasControl('Send')]).toEqual([
      true,
      true,
    ]);
  });

  it('for a contact offer', async () => {
    const {ana, ben} = await chattingWithBen(room);
    await ana.press('Back');
    await inPocket(ana, () => ben.radio.offerContact(ana.key));

    await openNotification(ana, 'Offered to swap contacts');

    expect(ana).toShow('Contact offered');
  });

  it('for the last tag expiring, with the last choice made', async () => {
    const ana = await looking(['jobs', '1 h']);
    await inPocket(ana, () => room.skip(HOUR));

    await openNotification(ana, 'Earshot has stopped looking');

    expect(ana.control('jobs')).toBeChecked();
    expect(ana.control('1 h')).toBeChecked();
  });
});

it('groups the matches of a crowd into one notification that buzzes no more', async () => {
  const ana = await looking();

  await inPocket(
    ana,
    () => Promise.all(['Ben', 'Cy', 'Di'].map(name => room.addRadio(name))),
    MINUTE,
  );

  expect(ana.tray.shown.get()).toMatchObject([
    {title: '3 new matches nearby', isQuiet: true},
  ]);
});

it('says so when Bluetooth goes off in the pocket', async () => {
  const ana = await looking();

  await inPocket(ana, () => ana.setBluetooth(false));

  expect(ana.tray.shown.get()).toMatchObject([
    {title: 'Earshot cannot find people'},
  ]);
});

it('shows none while the app is on screen', async () => {
  const {ana} = await matchedWithBen(room);

  expect(ana.tray.shown.get()).toEqual([]);
});

it('shows none once they are switched off in Settings', async () => {
  const ana = await looking();
  await ana.press('Settings', 'Notifications');

  await inPocket(ana, () => room.addRadio('Ben'), TIME_TO_MEET);
  await room.skip(3 * HOUR);

  expect(ana.tray.shown.get()).toEqual([]);
});

it('does not announce the end of an intent that was renewed', async () => {
  const ana = await looking(['jobs', '1 h']);
  await setIntent(ana, ['4 h']);

  await room.skip(2 * HOUR);

  expect(ana.tray.shown.get()).toEqual([]);
});

describe('when Android starts the killed app with no screen', () => {
  const startUnseenAfter = async time => {
    const ana = await looking();
    await ana.setOnScreen(false);
    ana.kill();
    await room.skip(time);
    await ana.restart();
    await room.wait(MINUTE);
    return ana;
  };

  it('the notice of expired tags stays', async () => {
    const ana = await startUnseenAfter(2 * HOUR);

    expect(ana.tray.shown.get()).toMatchObject([
      {title: 'Your tags have expired'},
    ]);
  });

  it('nothing goes on air', async () => {
    expect((await startUnseenAfter(HOUR)).device.advert).toBeNull();
  });
});

it('asks for the permission once, after the first intent', async () => {
  const ana = await signedIn(room, 'Ana');
  const timesAsked = () =>
    ana.system.log.filter(({asked}) => asked === 'notifications').length;
  const before = timesAsked();

  await setIntent(ana);
  await setIntent(ana, ['jobs']);

  expect([before, timesAsked()]).toEqual([0, 1]);
});

it("leads to the phone's settings when the permission was refused", async () => {
  const ana = await signedIn(room, 'Ana');
  ana.system.answers.notifications = 'blocked';

  await ana.press('Settings', 'Notifications', 'Open settings');

  expect(ana.system.log).toContainEqual({openedSettings: 'notifications'});
});

describe('the foreground service', () => {
  it('does not run with nothing to do', async () => {
    expect((await signedIn(room, 'Ana')).system.isServiceRunning).toBe(false);
  });

  it('starts with an intent, while the app is still on screen', async () => {
    expect((await looking()).system.isServiceRunning).toBe(true);
  });

  it('stops when the last tag has expired', async () => {
    const ana = await looking();

    await inPocket(ana, () => room.skip(2 * HOUR));

    expect(ana.system.isServiceRunning).toBe(false);
  });

  it('has a Stealth action that takes the phone off air', async () => {
    const ana = await looking();

    await inPocket(ana, () => room.act(ana.system.pressStealthAction));

    expect(ana.device.advert).toBeNull();
  });
});
