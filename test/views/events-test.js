import {DAY, HOUR, MINUTE, SECOND} from '@earshot/contract/time';
import {fireEvent} from '@testing-library/react-native';
import {appRoomForEachTest} from '../support/appRoom';
import {setIntent, signedIn} from '../support/appSteps';
import {
  enterCode,
  organiseEvent,
  shownCode,
  shownNamespace,
} from '../support/eventSteps';
import {TIME_TO_MEET} from '../support/radioRoom';

const room = appRoomForEachTest();

const pickTime = (phone, label, fromNow) =>
  room.act(() =>
    fireEvent(phone.field(label), 'change', room.clock.now() + fromNow),
  );

describe('an attendee of a private event', () => {
  let olga, ana, code;
  beforeEach(async () => {
    ({olga, code} = await organiseEvent(room, 'Private'));
    ana = await signedIn(room, 'Ana');
  });

  it('unlocks it with the code in lower case, with a dash and spaces', async () => {
    await enterCode(
      ana,
      ` ${code.slice(0, 4)}-${code.slice(4)} `.toLowerCase(),
    );

    expect(ana).toShow('Makers Summit');
  });

  it('can forget it again', async () => {
    await enterCode(ana, code);

    await ana.press('Forget Makers Summit', 'Forget');

    expect(ana).toShow('No unlocked events');
  });

  it('is told when a code is wrong', async () => {
    await enterCode(ana, 'WRONG123');

    expect(ana.view().getByRole('alert')).toHaveTextContent(/code/);
  });

  it('is told offline that a code needs a connection', async () => {
    await ana.setOnline(false);

    await enterCode(ana, code);

    expect(ana).toShow(/^Needs connection/);
  });

  it('picks up a new name when next online', async () => {
    await enterCode(ana, code);
    await olga.press('Edit event');
    await olga.fill({'Event name': 'Makers Week'});
    await olga.press('Save');

    await room.skip(HOUR);

    expect(ana).toShow('Makers Week');
  });

  it('keeps the event when the organiser makes a new code', async () => {
    await enterCode(ana, code);

    await olga.press('New code', 'Make a new code');
    await room.skip(HOUR);

    expect(shownCode(olga)).not.toBe(code);
    expect(ana).toShow('Makers Summit');
  });
});

describe('a public event', () => {
  it('is named on Radar offline, from the cached list', async () => {
    await organiseEvent(room, 'Public');
    const ana = await signedIn(room, 'Ana');
    await ana.setOnline(false);

    await ana.restart();
    await room.wait(5 * SECOND);

    expect(ana).toShow('At Makers Summit');
  });

  it('shows its organiser the number of matches', async () => {
    const {olga} = await organiseEvent(room, 'Public');
    await setIntent(await signedIn(room, 'Ana'));
    await setIntent(await signedIn(room, 'Ben'));
    await room.wait(TIME_TO_MEET);

    await olga.press('Count again');

    expect(olga).toShow('1 match');
  });
});

describe('the organiser console', () => {
  let olga, beacon, code;
  beforeEach(async () => {
    ({olga, beacon, code} = await organiseEvent(room, 'Public'));
  });

  it('hears an anchor even when the event is weeks away', async () => {
    await olga.press('Edit event');
    await pickTime(olga, 'Starts', 20 * DAY);
    await pickTime(olga, 'Ends', 21 * DAY);
    await olga.press('Save');

    await room.wait(5 * SECOND);

    expect([olga.shows(/Coming up/), olga.shows('Heard just now')]).toEqual([
      true,
      true,
    ]);
  });

  it('stops saying "Heard just now" when the beacon goes quiet', async () => {
    await room.wait(5 * SECOND);

    beacon.isOn = false;
    await room.wait(2 * MINUTE);

    expect(olga).toShow(/^Last heard/);
  });

  it('refuses an end before the start', async () => {
    await olga.press('Edit event');
    await pickTime(olga, 'Ends', -DAY);

    await olga.press('Save');

    expect(olga).toShow('The event must end after it starts.');
  });

  it('warns that an event that turns private needs a new namespace', async () => {
    await olga.press('Edit event', 'Private');

    expect(olga).toShow(/enter the new namespace/);
  });

  it('shows the new namespace as not yet heard', async () => {
    const before = shownNamespace(olga);

    await olga.press('Edit event', 'Private', 'Save');
    await room.wait(5 * SECOND);

    expect(shownNamespace(olga)).not.toBe(before);
    expect(olga).toShow(/^Not heard yet/);
  });

  it('keeps the code through a restart', async () => {
    await olga.restart();

    await olga.press(
      'Settings',
      'Organiser console',
      'Makers Summit',
      'Copy event code',
    );

    expect(olga.system.log).toContainEqual({copied: code});
  });

  it('shares the code', async () => {
    await olga.press('Share');

    expect(olga.system.log.at(-1).sharedText).toContain(code);
  });

  it('removes an anchor', async () => {
    await olga.press('Remove Main hall', 'Remove');

    expect(olga).toShow(/it has none yet/);
  });

  it('deletes an event', async () => {
    await olga.press('Delete event', 'Delete');

    expect(olga).toShow('No events yet');
  });
});
