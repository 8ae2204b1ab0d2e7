import {MINUTE, SECOND} from '@earshot/contract/time';
import {
  IPHONE,
  createRadioRoom,
  twoPhones,
  twoPhonesMatched,
} from '../support/radioRoom';
import {meetAsRogue} from '../support/roguePhone';

const OBOIST = {tags: ['oboe'], interests: ['Music']};
const asOboist = {cardFor: card => ({...card, ...OBOIST, name: 'Eve'})};

describe('a phone that has met someone', () => {
  it('names their id to a peer who would match them', async () => {
    const {room, ana, ben} = await twoPhonesMatched({ben: OBOIST});

    const eve = await meetAsRogue(room, ana, asOboist);

    expect(eve.referralsReceived.ids).toEqual([ben.advertisedId()]);
  });

  it('does not name them to a peer who would not', async () => {
    const {room, ana} = await twoPhonesMatched();

    const eve = await meetAsRogue(room, ana, asOboist);

    expect(eve.referralsReceived.ids).toEqual([]);
  });

  it('does not name them once they are in stealth', async () => {
    const {room, ana, ben} = await twoPhonesMatched({ben: OBOIST});
    ben.configure({isStealth: true});
    await room.wait(16 * SECOND);

    const eve = await meetAsRogue(room, ana, asOboist);

    expect(eve.referralsReceived.ids).toEqual([]);
  });

  it('gives one key only one list in a quarter hour', async () => {
    const {room, ana} = await twoPhonesMatched({ben: OBOIST});
    await meetAsRogue(room, ana, asOboist);

    const again = await meetAsRogue(room, ana, asOboist);

    expect(again.referralsReceived.ids).toEqual([]);
  });
});

describe("a locked iPhone's address", () => {
  const referralsFrom = async platform => {
    const {room, ana, ben} = await twoPhonesMatched({
      ana: {hardware: {platform}},
      ben: {...OBOIST, ...IPHONE},
    });
    ben.setOnScreen(false);
    const eve = await meetAsRogue(room, ana, asOboist);
    return {ben, addresses: eve.referralsReceived.addresses};
  };

  it('is named by an Android phone', async () => {
    const {ben, addresses} = await referralsFrom('android');

    expect(addresses).toEqual([ben.phone.device.address]);
  });

  it('is not named by an iPhone, which has only its own identifier for it', async () => {
    const {addresses} = await referralsFrom('ios');

    expect(addresses).toEqual([]);
  });
});

describe('a false referral', () => {
  const referFalsely = async (room, person, others) => {
    await room.wait(3 * SECOND);
    await meetAsRogue(room, person, {
      ...asOboist,
      referrals: others.map(other => other.advertisedId()),
    });
    await room.wait(2 * MINUTE);
  };

  it('makes no false match', async () => {
    const {room, ana, ben} = await twoPhones({ben: OBOIST});

    await referFalsely(room, ana, [ben]);

    expect(ana.radio.matches()).toEqual([]);
  });

  it('does not get round the dwell rule', async () => {
    const {room, ana, ben} = await twoPhones({
      ben: {hardware: {fixedRssi: -92}},
    });

    await referFalsely(room, ana, [ben]);

    expect(ben.hasDecrypted('Ana')).toBe(false);
  });

  it('does not keep a true match from being found', async () => {
    const room = createRadioRoom();
    const ana = await room.add('Ana');
    const ben = await room.add('Ben');
    const decoys = await Promise.all(
      ['Cy', 'Di', 'Ed'].map(name => room.add(name, OBOIST)),
    );

    await referFalsely(room, ana, decoys);

    expect(ana.radio.matches()).toMatchObject([{peerKey: ben.key}]);
  });
});
