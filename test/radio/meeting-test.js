import {HOUR, MINUTE, SECOND} from '@earshot/contract/time';
import {
  createRadioRoom,
  twoPhones,
  twoPhonesMatched,
} from '../support/radioRoom';

const UNLIKE = {
  tags: ['jobs'],
  interests: ['Music'],
  headline: 'Plays the oboe',
};

describe('two strangers', () => {
  it('reach the same score and match id', async () => {
    const {ana, ben} = await twoPhonesMatched({ben: {interests: ['Health']}});

    const {id} = ana.matchWith(ben);
    expect([ana.matchWith(ben), ben.matchWith(ana)]).toMatchObject([
      {id: expect.any(String), score: 0.75},
      {id, score: 0.75},
    ]);
  });

  it('match between Android and iOS', async () => {
    const {ana, ben} = await twoPhonesMatched({
      ben: {hardware: {platform: 'ios'}},
    });

    expect([ana.hasInRange(ben), ben.hasInRange(ana)]).toEqual([true, true]);
  });

  it('swap no card in their first ten seconds', async () => {
    const {room, ben} = await twoPhones();

    await room.wait(10 * SECOND);

    expect(ben.hasDecrypted('Ana')).toBe(false);
  });

  it('swap no card while the signal is weak', async () => {
    const {room, ben} = await twoPhones({ana: {hardware: {fixedRssi: -92}}});

    await room.wait(5 * MINUTE);

    expect(ben.hasDecrypted('Ana')).toBe(false);
  });

  it('swap no card while only one of them hears the other well', async () => {
    const {room, ana} = await twoPhones({
      ana: {hardware: {fixedRssi: -60}},
      ben: {hardware: {fixedRssi: -92}},
    });

    await room.wait(5 * MINUTE);

    expect(ana.hasDecrypted('Ben')).toBe(false);
  });

  it('store nothing of each other when they do not match', async () => {
    const {ana} = await twoPhonesMatched({ben: UNLIKE});

    const stored = await ana.records.readMany(await ana.records.namesUnder(''));
    expect(ana.hasDecrypted('Plays the oboe')).toBe(true);
    expect(JSON.stringify(stored)).not.toContain('oboe');
  });

  it('do not dial again once they have met', async () => {
    const {room, ana, ben} = await twoPhonesMatched({ben: UNLIKE});
    const countDials = () => ana.phone.device.dials + ben.phone.device.dials;
    const dials = countDials();

    await room.wait(10 * MINUTE);

    expect(countDials()).toBe(dials);
  });

  it('meet afresh when one changes their tags', async () => {
    const {room, ana, ben} = await twoPhonesMatched({ben: UNLIKE});

    ben.setTags(['ai', 'speaker']);
    await room.settle();

    expect(ana.hasInRange(ben)).toBe(true);
  });

  it('match though a stored name shows as nothing', async () => {
    const {room, ana, ben} = await twoPhones();

    ana.editProfile({displayName: '\u3164\u3164'});
    await room.settle();

    expect(ben.matchWith(ana).peerName).toBe('No name');
  });

  it('match with the longest card that a profile allows', async () => {
    const tags = ['🐙', '🦊', '🐝', '🦉', '🐳'].map(emoji => emoji.repeat(24));
    const interests = [
      'Machine learning',
      'Law and policy',
      'Non-profits',
      'Photography',
      'Start-ups',
      'Marketing',
      'Education',
      'Software',
      'Hardware',
      'Security',
    ];
    const {room, ana, ben} = await twoPhones({
      ana: {tags, interests},
      ben: {tags},
    });

    ana.editProfile({displayName: '🙂'.repeat(30), headline: '🎉'.repeat(80)});
    await room.settle();

    expect(ben.matchWith(ana).peerHeadline).toBe('🎉'.repeat(80));
  });
});

describe('a phone with no tags', () => {
  it('shows a stranger nothing, not even its key', async () => {
    const {ben} = await twoPhonesMatched({ana: {tags: []}});

    const fromTheAir = ben.decrypted.filter(
      plaintext => plaintext.length === 32,
    );
    expect(ben.phone.device.dials).toBeGreaterThan(0);
    expect(fromTheAir).toEqual([]);
  });

  it('dials no stranger', async () => {
    const {ana} = await twoPhonesMatched({ana: {tags: []}});

    expect(ana.phone.device.dials).toBe(0);
  });

  it('is not matched once its tags have expired', async () => {
    const room = createRadioRoom();
    const ana = await room.add('Ana');
    ana.setTags(['ai', 'speaker'], room.clock.now() + HOUR);
    await room.skip(HOUR);

    const ben = await room.add('Ben');
    await room.settle();

    expect(ben.matchWith(ana)).toBeUndefined();
  });
});

describe('a later exchange', () => {
  it('updates the name', async () => {
    const {room, ana, ben} = await twoPhonesMatched();

    ben.editProfile({displayName: 'Benjamin'});
    await room.settle();

    expect(ana.radio.matches()).toMatchObject([{peerName: 'Benjamin'}]);
  });

  it('keeps the score when the new one is no match', async () => {
    const {room, ana, ben} = await twoPhonesMatched();

    ben.setTags(['jobs']);
    await room.settle();

    expect(ana.matchWith(ben)).toMatchObject({
      band: 'Excellent',
      sharedTags: ['ai', 'speaker'],
    });
  });

  it('changes the score when the new one is a match too', async () => {
    const {room, ana, ben} = await twoPhonesMatched();

    ben.setTags(['ai']);
    await room.settle();

    expect(ana.matchWith(ben)).toMatchObject({
      band: 'Good',
      sharedTags: ['ai'],
    });
  });
});

describe('a listener', () => {
  it.each(['Ana', 'speaker', 'Running'])(
    'cannot read "%s" on air',
    async text => {
      const {room} = await twoPhonesMatched();

      expect(Buffer.concat(room.captured).includes(text)).toBe(false);
    },
  );

  it('cannot read a public key on air', async () => {
    const {room, ana, ben} = await twoPhonesMatched();

    expect(Buffer.concat(room.captured).toString('hex')).not.toContain(
      ana.matchWith(ben).publicKey,
    );
  });
});
