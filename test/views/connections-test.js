import {MINUTE} from '@earshot/contract/time';
import {appRoomForEachTest} from '../support/appRoom';
import {
  TIME_TO_DELIVER,
  chattingWithBen,
  matchedWithBen,
} from '../support/appSteps';

const room = appRoomForEachTest();

describe('after a swap of contacts', () => {
  let ana;
  beforeEach(async () => {
    const pair = await chattingWithBen(room, {
      ben: {email: 'ben%3fcc+x@example.com', phone: '+442079460001'},
    });
    ana = pair.ana;
    await ana.press('Share contact');
    await pair.ben.radio.offerContact(ana.key);
    await room.wait(TIME_TO_DELIVER);
  });

  it('a tap on the e-mail writes to that address and nothing more', async () => {
    await ana.press(/@example.com/);

    expect(ana.system.log).toContainEqual({
      openedUrl: 'mailto:ben%253fcc%2Bx@example.com',
    });
  });

  it('a tap on the number calls it', async () => {
    await ana.press('+442079460001');

    expect(ana.system.log).toContainEqual({openedUrl: 'tel:+442079460001'});
  });

  it.each([
    ['one contact', ['Export contact']],
    ['all contacts', ['Back', 'Connections', 'Export all contacts']],
  ])('%s can go to the share sheet as a vCard', async (_, presses) => {
    await ana.press(...presses);

    expect(ana.system.log.at(-1).sharedVCard).toContain('FN:Ben');
  });

  it('Connections shows the contact', async () => {
    await ana.press('Back', 'Connections');

    expect(ana).toShow(/@example.com/);
  });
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

it('declines a request', async () => {
  const {ana, ben} = await matchedWithBen(room);
  await ben.radio.sendRequest(ana.key);
  await room.wait(TIME_TO_DELIVER);

  await ana.press(/^Requests/, 'Decline');
  await room.wait(TIME_TO_DELIVER);

  expect(ben.matchWith(ana).request.state).toBe('declined');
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

    expect(ana).toHaveControl('Ben, Excellent match');
  });
});

describe('a report', () => {
  let ana;
  let sentReports;
  beforeEach(async () => {
    const pair = await chattingWithBen(room, {ben: {headline: 'Sells coins'}});
    ana = pair.ana;
    await pair.ben.send(ana, 'Buy my coins');
    await room.wait(TIME_TO_DELIVER);
    await ana.press('More', 'Report', 'Spam or scam');
    sentReports = [];
    room.internet.intercept = async ({call, body, pass}) => {
      const answer = await pass();
      if (call === 'POST /reports' && answer.status === 200) {
        sentReports.push(JSON.parse(body));
      }
      return answer;
    };
  });

  it('holds what the reporter was shown', async () => {
    await ana.press('Include recent messages');
    const shownKey = ana.view().getByText(/^([0-9a-f]{8} ?){8}$/)
      .props.children;
    const wereShown = ['Ben', 'Sells coins', 'Buy my coins'].every(ana.shows);

    await ana.press('Send report');

    expect(wereShown).toBe(true);
    expect(sentReports).toEqual([
      {
        id: expect.any(String),
        reason: 'spam',
        details: '',
        peerKey: shownKey.replaceAll(' ', ''),
        peerName: 'Ben',
        peerHeadline: 'Sells coins',
        messages: [{fromSelf: false, body: 'Buy my coins'}],
      },
    ]);
  });

  it('holds no messages unless the reporter adds them', async () => {
    await ana.press('Send report');

    expect(sentReports).toMatchObject([{messages: []}]);
  });

  it('waits offline, through a restart, and then goes', async () => {
    await ana.setOnline(false);
    await ana.press('Send report');
    await ana.restart();

    await ana.setOnline(true);

    expect(sentReports).toHaveLength(1);
  });
});
