import {DAY, MINUTE} from '@earshot/contract/time';
import {appRoomForEachTest} from '../support/appRoom';
import {TIME_TO_DELIVER, chattingWithBen, say} from '../support/appSteps';

const room = appRoomForEachTest();

let ana, ben;

const bothWrite = async () => {
  await say(ana, 'Hello');
  await ben.send(ana, 'Hi');
  await room.wait(TIME_TO_DELIVER);
};

const benOffers = async () => {
  await ben.radio.offerContact(ana.key);
  await room.wait(TIME_TO_DELIVER);
};

describe('before a swap, Chat', () => {
  beforeEach(async () => {
    ({ana, ben} = await chattingWithBen(room));
  });

  it('suggests none while only one has written', async () => {
    await say(ana, 'Hello');
    await say(ana, 'Are you there?');

    expect(ana).not.toShow('Swap before you part');
  });

  it('suggests it once when both have written', async () => {
    await bothWrite();
    await say(ana, 'Where are you?');

    expect(ana.count('Swap before you part')).toBe(1);
  });

  it.each([
    ['a suggestion', bothWrite, 'They will get ana@example.com'],
    ['their offer', benOffers, 'They will get your e-mail'],
  ])('shows with %s which of our details will go', async (_, step, text) => {
    await step();

    expect(ana).toShow(text);
  });

  it('says that an offer has not arrived', async () => {
    ben.phone.setInRoom(false);

    await ana.press('Share contact');

    expect(ana).toShow(/Your offer has not reached them yet/);
  });

  it("says when the other's details are still to come", async () => {
    await benOffers();

    await ana.press('Accept and share mine');

    expect(ana).toShow(/details are still to come/);
  });

  it('does not let the contact be emptied while it is on offer', async () => {
    await ana.press('Share contact', 'Back', 'Settings', 'Edit profile');
    await ana.fill({'Contact e-mail': ''});

    await ana.press('Save');

    expect(ana).toShow(/You have offered your contact to Ben/);
  });
});

describe('after a swap', () => {
  beforeEach(async () => {
    ({ana, ben} = await chattingWithBen(room, {
      ben: {email: 'ben%3fcc+x@example.com', phone: '+442079460001'},
    }));
    await ana.press('Share contact');
    await benOffers();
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

  it('corrected details can be sent', async () => {
    await ana.press('Send my details again');
    await ana.fill({'Contact e-mail': 'ana@example.org'});

    await ana.press('Save and share');
    await room.wait(TIME_TO_DELIVER);

    expect(ben.matchWith(ana).contact.peerEmail).toBe('ana@example.org');
  });

  it('a chat that reopens after an unblock offers no second swap', async () => {
    await ben.radio.block(ana.key);
    await ben.radio.unblock(ana.key);
    await room.wait(MINUTE);
    await ben.radio.sendRequest(ana.key);
    await room.wait(TIME_TO_DELIVER);

    await ana.press('Accept');

    expect(ana).toShow('You swapped contacts');
    expect(ana).not.toHaveControl('Share contact');
  });
});

describe('someone with no contact details', () => {
  beforeEach(async () => {
    ({ana, ben} = await chattingWithBen(room, {
      ana: {fields: {'Contact e-mail': ''}},
    }));
  });

  it('cannot offer an empty contact', async () => {
    await ana.press('Share contact', 'Save and share');

    expect(ana).toShow('Enter an e-mail address or a phone number.');
  });

  it('shares what they then enter, and not their sign-in e-mail', async () => {
    await ana.press('Share contact');
    await ana.fill({Phone: '+44 20 7946 0000'});

    await ana.press('Save and share');
    await benOffers();

    expect(ben.matchWith(ana).contact).toMatchObject({
      peerEmail: null,
      peerPhone: '+442079460000',
    });
  });

  it('can share their sign-in e-mail with one tap', async () => {
    await bothWrite();

    await ana.press('Share ana.login@example.com');
    await benOffers();

    expect(ben.matchWith(ana).contact.peerEmail).toBe('ana.login@example.com');
  });
});

it('drops "Enter an e-mail address or a phone number" once a number is typed', async () => {
  ({ana} = await chattingWithBen(room, {
    ana: {fields: {'Contact e-mail': ''}},
  }));
  await ana.press('Share contact', 'Save and share');

  await ana.fill({Phone: '+44 20 7946 0000'});

  expect(ana).not.toShow('Enter an e-mail address or a phone number.');
});

it('does not say "Waiting for their contact" of an offer that has not gone', async () => {
  ({ana, ben} = await chattingWithBen(room));
  ben.phone.setInRoom(false);

  await ana.press('Share contact', 'Back', 'Connections');

  expect(ana).not.toShow('Waiting for their contact');
});

it('keeps a swapped contact in Chat during a new swap after an unblock', async () => {
  ({ana, ben} = await chattingWithBen(room));
  await ana.press('Share contact');
  await ben.radio.offerContact(ana.key);
  await room.wait(TIME_TO_DELIVER);
  await ben.radio.block(ana.key);
  await ben.radio.unblock(ana.key);
  await room.wait(MINUTE);
  await ben.radio.sendRequest(ana.key);
  await room.wait(TIME_TO_DELIVER);
  await ana.press('Accept');

  await ana.press('Swap again', 'Save and share');
  await room.wait(TIME_TO_DELIVER);

  expect(ana).toShow('ben@example.com');
});

it('stops suggesting a swap once the two have parted', async () => {
  ({ana, ben} = await chattingWithBen(room));
  await say(ana, 'Hello');
  await ben.send(ana, 'Hi');
  await room.wait(TIME_TO_DELIVER);
  ben.phone.setInRoom(false);

  await room.skip(DAY);

  expect(ana).not.toShow('Swap before you part');
});
