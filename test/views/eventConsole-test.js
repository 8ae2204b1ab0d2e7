import {DAY, MINUTE, SECOND} from '@earshot/contract/time';
import {appRoomForEachTest} from '../support/appRoom';
import {
  createEvent,
  openConsole,
  organiseEvent,
  pickTime,
  shownNamespace,
} from '../support/eventSteps';

const room = appRoomForEachTest();

const TIME_TO_HEAR = 3 * SECOND;

let olga;

const moveTo = async days => {
  await pickTime(room, olga.field('Starts'), days * DAY);
  await pickTime(room, olga.field('Ends'), (days + 1) * DAY);
};

const reportMatch = () =>
  room.server.query(
    'INSERT INTO match_receipts SELECT id, gen_random_uuid() FROM events',
  );

const sharedText = () => olga.system.log.at(-1).sharedText;

describe('a new event', () => {
  beforeEach(async () => {
    olga = await openConsole(room);
    await olga.press('Create an event');
    await olga.fill({'Event name': 'Makers Summit'});
  });

  it('takes suggested tags as people type them', async () => {
    await olga.fill({'Suggested tags': '#AI #Robotics, a.i.'});

    await olga.press('Save');

    expect(await room.server.query('SELECT tags FROM events')).toEqual([
      {tags: ['ai', 'robotics']},
    ]);
  });

  it('shows its year when that is not this one', async () => {
    const year = new Date(room.clock.now() + 400 * DAY).getFullYear();
    await moveTo(400);

    await olga.press('Save');

    expect(olga).toShow(new RegExp(`${year}.*Coming up`));
  });

  it('is saved wholly in the past only after a question', async () => {
    await moveTo(-3);
    await olga.press('Save');
    expect(room.internet.calls).not.toContain('POST /events');

    await olga.press('Save anyway');

    expect(olga).toShow(/Ended/);
  });

  it('loses the error on its end when the start is corrected', async () => {
    await pickTime(room, olga.field('Starts'), 2 * DAY);
    await olga.press('Save');
    expect(olga).toShow('The event must end after it starts.');

    await pickTime(room, olga.field('Starts'), 0);

    expect(olga).not.toShow('The event must end after it starts.');
  });
});

it('lists four steps for an event that has just been made', async () => {
  olga = await openConsole(room);

  await createEvent(olga, 'Public');

  expect(olga).toShow('4 steps left');
});

it("names a private event on its organiser's Radar, with no code typed", async () => {
  ({olga} = await organiseEvent(room, 'Private'));

  await olga.press('Back', 'Back', 'Radar');
  await room.wait(TIME_TO_HEAR);

  expect(olga).toShow(/At Makers Summit/);
});

describe('an event with a beacon', () => {
  let beacon, code;
  beforeEach(async () => {
    ({olga, beacon, code} = await organiseEvent(room, 'Public'));
  });

  it('has no step left once the beacon is heard and the link shared', async () => {
    await room.wait(TIME_TO_HEAR);
    expect(olga).toShow('1 step left');

    await olga.press('Share link');

    expect(olga).not.toShow(/steps? left/);
  });

  it('keeps its code and its progress through a restart', async () => {
    await room.wait(TIME_TO_HEAR);
    beacon.isOn = false;

    await olga.restart();
    await olga.press('Settings', 'Organiser console', 'Makers Summit');

    expect(olga).toShow(code);
    expect(olga).toShow('1 step left');
  });

  it('hears the beacon even when the event is weeks away', async () => {
    await olga.press('Edit event');
    await moveTo(20);
    await olga.press('Save');

    await room.wait(TIME_TO_HEAR);

    expect(olga).toShow(/Coming up/);
    expect(olga).toShow('Heard just now');
  });

  it('stops saying "Heard just now" when the beacon goes quiet', async () => {
    await room.wait(TIME_TO_HEAR);

    beacon.isOn = false;
    await room.skip(2 * MINUTE);

    expect(olga).toShow(/^Last heard/);
  });

  it('warns that turning private needs a new namespace', async () => {
    await olga.press('Edit event', 'Private');

    expect(olga).toShow(/enter the new namespace/);
  });

  it('shows the new namespace as not yet heard', async () => {
    const before = shownNamespace(olga);

    await olga.press('Edit event', 'Private', 'Save');
    await room.wait(TIME_TO_HEAR);

    expect(shownNamespace(olga)).not.toBe(before);
    expect(olga).toShow(/^Not heard yet/);
  });

  it('shares a link with the code in its fragment', async () => {
    await olga.press('Share link');

    expect(sharedText()).toContain(`${room.server.url}/join#${code}`);
  });

  it('copies the code', async () => {
    await olga.press('Copy event code');

    expect(olga.system.log).toContainEqual({copied: code});
  });

  it('shows the number of matches', async () => {
    await reportMatch();

    await olga.press('Count again');

    expect(olga).toShow('1 match');
  });

  it('shares a result with the name, the date and the count, and no code', async () => {
    await reportMatch();

    await olga.press('Share result');

    expect(sharedText()).toMatch(/^Makers Summit\n.+20\d\d.+\n1 match /);
    expect(sharedText()).not.toContain(code);
  });

  it('removes the beacon', async () => {
    await olga.press('Remove Main hall', 'Remove');

    expect(olga).not.toShow('Main hall');
  });

  it('can be deleted', async () => {
    await olga.press('Delete event', 'Delete');

    expect(olga).toShow('No events yet');
  });
});
