import {appRoomForEachTest} from '../support/appRoom';
import {createAccount, setIntent, signedIn} from '../support/appSteps';

const room = appRoomForEachTest();

it('says, before asking, that scanning goes on in the background', async () => {
  const ana = await room.addPhone('Ana');
  await createAccount(ana);
  await ana.fill({'Display name': 'Ana'});

  await ana.press('Save');

  expect(ana).toShow(/scanning in the background/);
  expect(ana.system.log).toEqual([]);
});

describe('after "Only this time" has run out', () => {
  let ana;
  beforeEach(async () => {
    ana = await signedIn(room, 'Ana');
    ana.system.permissions.bluetooth = 'denied';
    await ana.restart();
  });

  it('Radar asks again', async () => {
    await ana.press('Allow Bluetooth');

    expect(ana).not.toShow('No permission');
  });

  it('Radar offers only Settings once the permission is blocked', async () => {
    ana.system.answers.bluetooth = 'blocked';

    await ana.press('Allow Bluetooth');

    expect(ana).not.toHaveControl('Allow Bluetooth');
    expect(ana).toHaveControl('Open settings');
  });
});

describe('the notification permission', () => {
  it('is asked for once, after the first intent', async () => {
    const ana = await signedIn(room, 'Ana');
    const timesAsked = () =>
      ana.system.log.filter(({asked}) => asked === 'notifications').length;
    const before = timesAsked();

    await setIntent(ana);
    await setIntent(ana, ['jobs']);

    expect([before, timesAsked()]).toEqual([0, 1]);
  });

  it("leads to the phone's settings when it was refused", async () => {
    const ana = await signedIn(room, 'Ana');
    ana.system.answers.notifications = 'blocked';

    await ana.press('Settings', 'Notifications', 'Open settings');

    expect(ana.system.log).toContainEqual({openedSettings: 'notifications'});
  });
});
