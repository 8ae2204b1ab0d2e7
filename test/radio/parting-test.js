import {DAY, HOUR, MINUTE} from '@earshot/contract/time';
import {openChat, twoPhonesChatting} from '../support/radioRoom';

let room, ana, ben;
beforeEach(async () => {
  ({room, ana, ben} = await twoPhonesChatting());
});

describe('someone who is blocked', () => {
  it.each([
    ['a new name', () => ben.editProfile({displayName: 'Not Ben'})],
    ['a rotation', () => room.wait(15 * MINUTE)],
    [
      'a restart of both phones',
      () => Promise.all([ana.restart(), ben.restart()]),
    ],
    ['a week', () => room.skip(7 * DAY)],
  ])('gets no message through after %s', async (_, change) => {
    await ana.radio.block(ben.key);
    await change();

    await ben.send(ana, 'Let me in');
    await room.wait(2 * MINUTE);

    expect(ana.hasDecrypted('Let me in')).toBe(false);
  });

  it('stays blocked when the record of the match is lost', async () => {
    await ana.radio.block(ben.key);
    await ana.records.removeUnder('match/');

    await ana.restart();
    await room.settle();

    expect(ana.matchWith(ben)).toBeUndefined();
  });

  it('gets no new card', async () => {
    await ana.radio.block(ben.key);

    ana.editProfile({headline: 'Now in hall B'});
    await room.wait(20 * MINUTE);

    expect(ben.hasDecrypted('hall B')).toBe(false);
  });

  it('does not get what was queued for them', async () => {
    await room.leave(ben);
    await ana.send(ben, 'Second thoughts');

    await ana.radio.block(ben.key);
    await ana.radio.unblock(ben.key);
    await room.enter(ben);

    expect(ben.hasDecrypted('Second thoughts')).toBe(false);
  });

  it('can no longer tell that we are near', async () => {
    await ana.radio.block(ben.key);
    await room.wait(3 * MINUTE);

    expect(ben.hasInRange(ana)).toBe(false);
  });

  it('costs our other matches nothing, even with no tags on', async () => {
    const cy = await room.add('Cy');
    await room.settle();
    [ana, cy].forEach(person => person.setTags([]));
    await room.settle();

    await ana.radio.block(ben.key);
    await room.wait(3 * MINUTE);

    expect(cy.hasInRange(ana)).toBe(true);
  });

  it('matches again once unblocked', async () => {
    await ana.radio.block(ben.key);
    await room.settle();

    await ana.radio.unblock(ben.key);
    await room.settle();

    expect(ana.hasInRange(ben)).toBe(true);
  });
});

it('finishes a Remove that a kill cut short', async () => {
  ana.phone.disk.faults.afterWrite = ana.phone.kill;
  ana.radio.remove(ben.key);
  await room.settle();

  ana.phone.disk.faults.afterWrite = null;
  await ana.restart();

  expect(ana.matchWith(ben)).toBeUndefined();
});

describe('Remove', () => {
  const meetAgainNextDay = async () => {
    await room.skip(DAY);
    await room.settle();
  };

  beforeEach(async () => {
    await ben.send(ana, 'Before');
    await room.settle();
    await ana.radio.remove(ben.key);
  });

  it('leaves no record of the match or the chat', async () => {
    const names = await ana.records.namesUnder('');

    expect(names.filter(name => name.includes(ben.key))).toEqual([]);
  });

  it('keeps the person from matching again that day', async () => {
    await ana.restart();
    await room.skip(DAY - 20 * MINUTE);
    await room.settle();

    expect(ana.matchWith(ben)).toBeUndefined();
  });

  it('has the two meet as strangers the next day', async () => {
    await meetAgainNextDay();

    expect(ben.matchWith(ana)).toMatchObject({
      id: ana.matchWith(ben).id,
      request: null,
    });
  });

  it('fails what the other had queued', async () => {
    await room.skip(DAY / 2);
    await ben.send(ana, 'After');

    await room.skip(DAY / 2);
    await room.settle();

    expect(await ben.statesWith(ana)).toEqual(['delivered', 'failed']);
  });

  it("adds a new chat to the other's history", async () => {
    await meetAgainNextDay();
    await openChat(room, ana, ben);

    await ana.send(ben, 'Again');
    await room.settle();

    expect(await ben.textsWith(ana)).toEqual(['Before', 'Again']);
  });
});

describe('the ids that someone was told stay off air after', () => {
  const restartAndMeetLater = async () => {
    await ana.restart();
    await room.skip(HOUR);
    await room.enter(ben);
  };

  beforeEach(async () => {
    await room.leave(ben);
    await room.wait(2 * MINUTE);
  });

  it('a block on a full disk', async () => {
    ana.phone.disk.faults.isFull = true;
    await ana.radio.block(ben.key);
    await room.settle();
    ana.phone.disk.faults.isFull = false;
    await room.wait(3 * MINUTE);

    await restartAndMeetLater();

    expect(ben.hasInRange(ana)).toBe(false);
  });

  it('a Remove that a kill cut short', async () => {
    ana.phone.disk.faults.afterWrite = ana.phone.kill;
    ana.radio.remove(ben.key);
    await room.settle();
    ana.phone.disk.faults.afterWrite = null;

    await restartAndMeetLater();

    expect(ben.hasInRange(ana)).toBe(false);
  });
});
