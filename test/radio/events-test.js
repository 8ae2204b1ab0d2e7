import {anchorNamespace} from '@earshot/contract/anchor';
import {DAY, HOUR, MINUTE, SECOND} from '@earshot/contract/time';
import {twoPhones} from '../support/radioRoom';
import {meetAsRogue} from '../support/roguePhone';
import {createTestCrypto} from '../support/testCrypto';

const BEACON_ID = 'a1b2c3d4e5f6';
const EVENT = {
  eventId: '7c9e6679-7425-40de-944b-e07fc1f90ae7',
  name: 'Founders Dinner',
  eventKey: '000102030405060708090a0b0c0d0e0f',
  startsAt: '2030-05-14T08:00:00Z',
  endsAt: '2030-05-14T12:00:00Z',
};
// With Ana's card these score 0.4, so only the bonus makes a match.
const NEARLY = {tags: ['ai', 'speaker', 'jobs'], interests: []};

const hangAnchor = (room, beaconId = BEACON_ID) =>
  room.air.addBeacon({
    beaconId,
    namespace: anchorNamespace(
      createTestCrypto().hmac,
      EVENT.eventKey,
      beaconId,
    ),
  });

const unlock = person =>
  person.configure({knownEvents: {publicEvents: [], unlockedEvents: [EVENT]}});

let room, ana, ben, anchor;
beforeEach(async () => {
  ({room, ana, ben} = await twoPhones({ben: NEARLY}));
  anchor = hangAnchor(room);
  await room.settle();
});

describe('a pair that scores 0.4', () => {
  it('matches once both hold the key, without waiting for a rotation', async () => {
    [ana, ben].forEach(unlock);
    await room.settle();

    expect([ana.matchWith(ben).score, ben.matchWith(ana).score]).toEqual([
      0.5, 0.5,
    ]);
  });

  it('does not match while only one holds the key', async () => {
    unlock(ana);
    await room.settle();

    expect([...ana.radio.matches(), ...ben.radio.matches()]).toEqual([]);
  });

  it('matches at a public event with no code', async () => {
    const knownEvents = {
      publicEvents: [{...EVENT, beaconIds: [BEACON_ID]}],
      unlockedEvents: [],
    };
    [ana, ben].forEach(person => person.configure({knownEvents}));
    await room.settle();

    expect(ana.matchWith(ben)).toMatchObject({
      currentEvent: {isShared: true},
      event: {name: EVENT.name},
    });
  });

  it('matches at a public event that one of them knows only by its code', async () => {
    const listWith = beaconIds => [{...EVENT, beaconIds}];
    ana.configure({
      knownEvents: {publicEvents: listWith([BEACON_ID]), unlockedEvents: []},
    });
    ben.configure({
      knownEvents: {publicEvents: listWith([]), unlockedEvents: [EVENT]},
    });
    await room.settle();

    expect(ana.hasInRange(ben)).toBe(true);
  });

  it('is counted by one phone, once, however often they meet', async () => {
    [ana, ben].forEach(unlock);
    await room.wait(40 * MINUTE);

    expect([...ana.receipts, ...ben.receipts]).toEqual([
      {eventId: EVENT.eventId, receipt: expect.any(String)},
    ]);
  });
});

describe('a peer without the key', () => {
  const meetAnaWithHerOwnSlots = () =>
    meetAsRogue(room, ana, {cardFor: card => card});
  beforeEach(async () => {
    unlock(ana);
    await room.wait(SECOND);
  });

  it.each([
    ['id', Buffer.from(EVENT.eventId.replaceAll('-', ''), 'hex')],
    ['name', Buffer.from(EVENT.name)],
    ['anchor', Buffer.from(BEACON_ID, 'hex')],
  ])(
    "does not find the event's %s on the decrypted card",
    async (_, secret) => {
      const {cardReceived} = await meetAnaWithHerOwnSlots();

      const slots = cardReceived.events.map(slot =>
        Buffer.from(slot, 'base64'),
      );
      expect(
        Buffer.concat([
          Buffer.from(JSON.stringify(cardReceived)),
          ...slots,
        ]).includes(secret),
      ).toBe(false);
    },
  );

  it('gets no bonus by sending back the proof that it received', async () => {
    const rogue = await meetAnaWithHerOwnSlots();

    expect(ana.matchWith(rogue)).toMatchObject({
      score: 0.9,
      currentEvent: {isShared: false},
    });
  });
});

it('names a later event on an old match, but not as where they met', async () => {
  const cy = await room.add('Cy');
  await room.settle();
  await room.skip(30 * DAY);

  ana.configure({
    knownEvents: {
      publicEvents: [],
      unlockedEvents: [{...EVENT, endsAt: '2031-01-01T00:00:00Z'}],
    },
  });
  await room.settle();

  expect(ana.matchWith(cy)).toMatchObject({
    event: null,
    currentEvent: {name: EVENT.name},
  });
});

describe('a phone sees an event', () => {
  it('at once when an unlock explains an anchor that it heard earlier', () => {
    anchor.isOn = false;

    unlock(ana);

    expect(ana.status.eventIds).toEqual([EVENT.eventId]);
  });

  it('in stealth too', async () => {
    ana.configure({isStealth: true});
    unlock(ana);

    await room.wait(20 * MINUTE);

    expect(ana.status.eventIds).toEqual([EVENT.eventId]);
  });

  it('no longer when its anchor has been silent for 15 minutes', async () => {
    unlock(ana);
    anchor.isOn = false;

    await room.wait(16 * MINUTE);

    expect(ana.status.eventIds).toEqual([]);
  });

  it('no longer when it has ended', async () => {
    unlock(ana);

    await room.skip(3 * HOUR);
    await room.settle();

    expect(ana.status.eventIds).toEqual([]);
  });

  it('with no change of card when it hears a second anchor', async () => {
    unlock(ana);
    await room.settle();
    const id = ana.advertisedId();

    hangAnchor(room, '000000000002');
    await room.settle();

    expect(ana.advertisedId()).toBe(id);
  });
});
