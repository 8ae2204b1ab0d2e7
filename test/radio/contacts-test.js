import {DAY, HOUR} from '@earshot/contract/time';
import {twoPhonesChatting} from '../support/radioRoom';

let room, ana, ben;
beforeEach(async () => {
  ({room, ana, ben} = await twoPhonesChatting({ana: {phone: '+442079460000'}}));
  await ana.radio.offerContact(ben.key);
});

it('sends an offer as a flag, without the details', async () => {
  await room.settle();

  expect(ben.matchWith(ana).contact.peerOffered).toBe(true);
  expect(ben.hasDecrypted('ana@example.com')).toBe(false);
});

it('reveals both contacts when the offers cross', async () => {
  await ben.radio.offerContact(ana.key);
  await room.settle();

  expect([
    ana.matchWith(ben).contact,
    ben.matchWith(ana).contact,
  ]).toMatchObject([
    {peerEmail: 'ben@example.com', peerPhone: null},
    {peerEmail: 'ana@example.com', peerPhone: '+442079460000'},
  ]);
});

describe('details that are sent again', () => {
  beforeEach(async () => {
    await ben.radio.offerContact(ana.key);
    await room.settle();
  });

  it('replace the first ones, as a correction', async () => {
    ana.editProfile({contactEmail: 'ana@example.org', contactPhone: null});

    await ana.radio.offerContact(ben.key);
    await room.settle();

    expect(ben.matchWith(ana).contact).toMatchObject({
      peerEmail: 'ana@example.org',
      peerPhone: null,
      isCorrected: true,
    });
  });

  it('change nothing when they are the same', async () => {
    const before = ben.matchWith(ana).contact;

    await ana.radio.offerContact(ben.key);
    await room.settle();

    expect(ben.matchWith(ana).contact).toEqual(before);
  });

  it('go only when the user sends them', async () => {
    ana.editProfile({contactEmail: 'ana@example.org'});

    await ana.send(ben, 'Hello');
    await room.settle();

    expect(ben.hasDecrypted('ana@example.org')).toBe(false);
  });
});

it('finishes a swap when the two meet days later, with no tags on', async () => {
  await room.settle();
  [ana, ben].forEach(person => person.setTags([]));
  await room.leave(ben);
  await ben.radio.offerContact(ana.key);
  await room.wait(2 * HOUR);
  await room.skip(2 * DAY);

  await room.enter(ben);

  expect(ben.matchWith(ana).contact.peerEmail).toBe('ana@example.com');
});

it("keeps the details back while the other's flag cannot be stored", async () => {
  await room.settle();
  ana.phone.disk.faults.isFull = true;

  await ben.radio.offerContact(ana.key);
  await room.settle();

  expect(ben.hasDecrypted('ana@example.com')).toBe(false);
});

it.each([
  [
    'an e-mail that would add a vCard field',
    {contactEmail: 'ben@example.com\nURL:https://example.com'},
  ],
  [
    'an e-mail that would add to a mailto link',
    {contactEmail: 'ben@example.com?bcc=eve@example.com'},
  ],
  [
    'a phone number that would dial a service code',
    {contactPhone: '*21*5551234#'},
  ],
])('takes no details with %s', async (_, fields) => {
  ben.editProfile(fields);

  await ben.radio.offerContact(ana.key);
  await room.settle();

  expect(ana.matchWith(ben).contact).toMatchObject({
    peerEmail: null,
    peerPhone: null,
  });
});
