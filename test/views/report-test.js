import {appRoomForEachTest} from '../support/appRoom';
import {
  TIME_TO_DELIVER,
  chattingWithBen,
  matchedWithBen,
  signedIn,
} from '../support/appSteps';
import {enterCode, hostEvent} from '../support/eventSteps';
import {TIME_TO_MEET} from '../support/radioRoom';

const room = appRoomForEachTest();

const storedReports = () =>
  room.server.query(
    'SELECT reason, details, peer_key, peer_name, peer_headline, messages FROM reports',
  );

describe('a report from a chat', () => {
  let ana;
  let ben;
  beforeEach(async () => {
    ({ana, ben} = await chattingWithBen(room, {
      ben: {headline: 'Sells coins'},
    }));
    await ben.send(ana, 'Buy my coins');
    await room.wait(TIME_TO_DELIVER);
  });

  it('holds what the reporter was shown', async () => {
    await ana.press('More', 'Report', 'Spam or scam', 'Include');
    const shown = ana.texts();

    await ana.press('Send report');

    const spacedKey = ben.key.match(/.{8}/g).join(' ');
    expect(shown).toEqual(
      expect.arrayContaining(['Ben', 'Sells coins', 'Buy my coins', spacedKey]),
    );
    expect(await storedReports()).toEqual([
      {
        reason: 'spam',
        details: '',
        peer_key: ben.key,
        peer_name: 'Ben',
        peer_headline: 'Sells coins',
        messages: [{fromSelf: false, body: 'Buy my coins'}],
      },
    ]);
  });

  it('does not go until the reporter says whether to include the messages', async () => {
    await ana.press('More', 'Report', 'Spam or scam', 'Send report');

    expect(ana).toShow('Choose whether to include the messages.');
    expect(await storedReports()).toEqual([]);
  });

  it('holds no messages when they are left out', async () => {
    await ana.press('More', 'Report', 'Spam or scam', 'Include');

    await ana.press('Leave out', 'Send report');

    expect(await storedReports()).toMatchObject([{messages: []}]);
  });

  it('can still be made, with the messages, from Blocked people', async () => {
    await ana.press('More', 'Block', 'Block', 'Settings', 'Blocked people');

    await ana.press('Report Ben', 'Spam or scam', 'Include', 'Send report');

    expect(await storedReports()).toMatchObject([
      {messages: [{body: 'Buy my coins'}]},
    ]);
    expect(ana).toHaveControl('Unblock Ben');
  });
});

describe('from a match', () => {
  let ana;
  beforeEach(async () => {
    ({ana} = await matchedWithBen(room));
    await ana.press(/^Ben/, 'More');
  });

  it('a report blocks them too', async () => {
    await ana.press('Report', 'Spam or scam', 'Send report');

    await ana.press('Settings', 'Blocked people');
    expect(ana).toHaveControl('Unblock Ben');
  });

  it('a report waits offline, through a restart, and then goes', async () => {
    await ana.setOnline(false);
    await ana.press('Report', 'Spam or scam', 'Send report');
    await ana.restart();

    await ana.setOnline(true);

    expect(await storedReports()).toHaveLength(1);
  });

  it('"Report and block" blocks even if the form is left unsent', async () => {
    await ana.press('Block', 'Report and block');
    expect(ana).toHaveControl('Send report');

    await ana.press('Back', 'Settings', 'Blocked people');

    expect(ana).toHaveControl('Unblock Ben');
  });

  it('Remove offers a report instead', async () => {
    await ana.press('Remove', 'Report instead', 'Spam or scam', 'Send report');

    expect(await storedReports()).toMatchObject([{peer_name: 'Ben'}]);
  });

  it('the menu closes when a notification opens another screen', async () => {
    await room.act(() => ana.tray.press({target: {screen: 'setIntent'}}));

    await ana.press('Back');

    expect(ana).not.toHaveControl('Block');
  });

  it('the block question closes when a notification opens someone else', async () => {
    const cy = await room.addRadio('Cy');
    await room.wait(TIME_TO_MEET);
    await ana.press('Block');

    await room.act(() =>
      ana.tray.press({target: {screen: 'match', peerKey: cy.key}}),
    );

    expect(ana).toShow('Cy');
    expect(ana).not.toHaveControl('Block');
  });
});

it('a report of an event quotes its name unmasked', async () => {
  const {event} = await hostEvent(room, {name: 'Shit show'});
  const ana = await signedIn(room, 'Ana');
  await enterCode(ana, event.code);

  await ana.press('Report **** show', 'Offensive content', 'Send report');

  expect(
    await room.server.query('SELECT event_id, reported_text FROM reports'),
  ).toEqual([{event_id: event.id, reported_text: 'Shit show'}]);
});

it('includes a message that came while its form was open', async () => {
  const {ana, ben} = await chattingWithBen(room);
  await ben.send(ana, 'Hello');
  await room.wait(TIME_TO_DELIVER);
  await ana.press('More', 'Report', 'Harassment or threats');
  await ben.send(ana, 'I will find you');
  await room.wait(TIME_TO_DELIVER);

  await ana.press('Include', 'Send report');

  const [{messages}] = await room.server.query('SELECT messages FROM reports');
  expect(messages.map(({body}) => body)).toEqual(['Hello', 'I will find you']);
});
