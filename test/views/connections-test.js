import {MINUTE} from '@earshot/contract/time';
import {appRoomForEachTest} from '../support/appRoom';
import {
  TIME_TO_DELIVER,
  chattingWithBen,
  matchedWithBen,
} from '../support/appSteps';

const room = appRoomForEachTest();

it('shows a swapped contact in Connections', async () => {
  const {ana, ben} = await chattingWithBen(room);
  await ana.press('Share contact');
  await ben.radio.offerContact(ana.key);
  await room.wait(TIME_TO_DELIVER);

  await ana.press('Back', 'Connections');

  expect(ana).toShow(/ben@example.com/);
});

describe('Connections', () => {
  let ana;
  beforeEach(async () => {
    ({ana} = await matchedWithBen(room));
    await ana.press(/^Ben/, /Private note/);
    await ana.fill({Note: 'Knows José at the clinic'});
    await ana.press('Save');
    await ana.restart();
    await ana.press('Connections');
  });

  it('finds someone by a word of their note, whatever its accents and case', async () => {
    await ana.fill({Search: ' JOSE '});

    expect(ana).toShow('Ben');
  });

  it('says when a search finds no one', async () => {
    await ana.fill({Search: 'Cy'});

    expect(ana).toShow('No one found');
  });

  it('removes an entry after a question', async () => {
    await ana.press(/^Ben/, 'More', 'Remove', 'Remove');

    expect(ana).toShow('No connections yet');
  });
});

describe('blocking', () => {
  const requestedByBen = async () => {
    const {ana, ben} = await matchedWithBen(room);
    await ben.radio.sendRequest(ana.key);
    await room.wait(TIME_TO_DELIVER);
    await ana.setOnline(false);
    return ana;
  };

  it.each([
    ['a match', [/^Ben/]],
    ['a request', [/^Requests/]],
    ['a chat', [/^Requests/, 'Accept']],
  ])('works offline from %s', async (_, presses) => {
    const ana = await requestedByBen();

    await ana.press(...presses, 'More', 'Block', 'Block');

    await ana.press('Settings', 'Blocked people');
    expect(ana).toShow('Ben');
  });

  it('takes the person out of Connections', async () => {
    const ana = await requestedByBen();

    await ana.press(/^Ben/, 'More', 'Block', 'Block', 'Connections');

    expect(ana).not.toShow('Ben');
  });

  it('works on a full disk, and says that it is not saved yet', async () => {
    const ana = await requestedByBen();
    ana.disk.faults.isFull = true;

    await ana.press(/^Ben/, 'More', 'Block', 'Block');

    expect(ana).toShow(/Blocked, but not saved yet/);
    expect(ana).not.toShow('Ben');
  });

  it('can be undone in Settings', async () => {
    const ana = await requestedByBen();
    await ana.press(/^Ben/, 'More', 'Block', 'Block');

    await ana.press(
      'Settings',
      'Blocked people',
      'Unblock Ben',
      'Back',
      'Radar',
    );
    await room.wait(MINUTE);

    expect(ana).toHaveControl(/^Ben, Excellent match/);
  });
});
