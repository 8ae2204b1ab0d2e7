import {appRoomForEachTest} from '../support/appRoom';
import {
  TIME_TO_DELIVER,
  chattingWithBen,
  matchedWithBen,
} from '../support/appSteps';

const room = appRoomForEachTest();

describe('with a chat with Ben, and only a match with Cy', () => {
  let ana;
  let ben;
  beforeEach(async () => {
    await room.addRadio('Cy', {tags: ['ai', 'speaker', 'jobs', 'design']});
    ({ana, ben} = await chattingWithBen(room, {
      ben: {headline: 'Angel investor', interests: []},
    }));
  });

  it('a row keeps the headline beside the latest message and its state', async () => {
    await ana.press('Back', 'Connections');

    await ben.send(ana, 'By the door');
    await room.wait(TIME_TO_DELIVER);

    expect(ana).toShow('Angel investor');
    expect(ana).toHaveControl('Ben, 1 unread, Angel investor, By the door');
  });

  it('Chats lists only Ben', async () => {
    await ana.press('Back', 'Connections');
    expect(ana).toShow('Cy');

    await ana.press('Chats');

    expect(ana).toShow('Ben');
    expect(ana).not.toShow('Cy');
  });

  it('Contacts lists no one', async () => {
    await ana.press('Back', 'Connections', 'Contacts');

    expect(ana).toShow('No contacts yet');
  });
});

it('masks an obscene headline, for a screen reader too', async () => {
  const {ana} = await matchedWithBen(room, {ben: {headline: 'Fuck suits'}});

  await ana.press('Connections');

  expect(ana).toShow('**** suits');
  expect(ana).not.toHaveControl(/fuck/i);
});
