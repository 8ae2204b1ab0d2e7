import {HOUR, MINUTE, SECOND} from '@earshot/contract/time';
import {appRoomForEachTest} from '../support/appRoom';
import {TIME_TO_DELIVER, chattingWithBen} from '../support/appSteps';

const room = appRoomForEachTest();
const LOCKED = 'Earshot is locked.';

let ana, ben;
beforeEach(async () => {
  ({ana, ben} = await chattingWithBen(room));
  await ana.press(
    'Back',
    'Settings',
    'Unlock with face or fingerprint',
    'Connections',
    /^Ben/,
  );
  ana.system.answers.isOwner = false;
});

const goAwayFor = async time => {
  await ana.setOnScreen(false);
  await room.wait(time);
  await ana.setOnScreen(true);
};

it('locks on launch', async () => {
  await ana.restart();

  expect(ana).toShow(LOCKED);
});

it('hides the screens after a minute away', async () => {
  await goAwayFor(MINUTE);

  expect(ana).toShow(LOCKED);
  expect(ana).not.toShow('Ben');
});

it('stays open after a shorter absence', async () => {
  await goAwayFor(59 * SECOND);

  expect(ana).not.toShow(LOCKED);
});

it('locks when the clock was set back meanwhile', async () => {
  await ana.setOnScreen(false);
  ana.system.clockOffset = -HOUR;
  await ana.setOnScreen(true);

  expect(ana).toShow(LOCKED);
});

it('opens for the owner where they left off', async () => {
  await ana.fill({Message: 'Half a thou'});
  await goAwayFor(MINUTE);

  ana.system.answers.isOwner = true;
  await ana.press('Unlock');

  expect(ana.field('Message')).toHaveDisplayValue('Half a thou');
});

it('is not got round by reinstalling, though the keystore survives that', async () => {
  const {contents, openKeyValue} = ana.disk;
  await openKeyValue(Object.keys(contents.stores)[0]).clear();

  await ana.restart();

  expect(ana).toShow('When were you born?');
});

it('keeps the screens out of the app switcher', () => {
  expect(ana.system.isHiddenFromAppSwitcher).toBe(true);
});

it('leaves the radio running', async () => {
  await ana.restart();

  await ben.send(ana, 'Hello');
  await room.wait(TIME_TO_DELIVER);

  expect(await ben.statesWith(ana)).toEqual(['delivered']);
});

describe('a notification', () => {
  beforeEach(async () => {
    await ana.press('Back');
    await ana.setOnScreen(false);
    await ben.send(ana, 'Between us');
    await room.wait(MINUTE);
  });

  const open = async () => {
    await room.act(() => ana.tray.press(ana.tray.shown.get()[0]));
    await ana.setOnScreen(true);
  };

  it('shows no name or text', () => {
    expect(ana.tray.shown.get()).toMatchObject([
      {title: 'Earshot', body: 'New message'},
    ]);
  });

  it('does not get past the lock', async () => {
    await open();

    expect(ana).not.toShow('Between us');
  });

  it('has opened its chat once the lock is passed', async () => {
    ana.system.answers.isOwner = true;

    await open();

    expect(ana).toHaveControl('Find each other');
  });
});
