import {MINUTE, SECOND} from '@earshot/contract/time';
import {encodeFrame} from '../../src/radio/link/frames';
import {twoPhonesChatting} from '../support/radioRoom';
import {
  dialAsRogue,
  meetAsRogue,
  shakeHandsAsRogue,
} from '../support/roguePhone';

let room, ana, ben;
beforeEach(async () => {
  ({room, ana, ben} = await twoPhonesChatting());
});

const sending = bytes => async () => {
  const rogue = await dialAsRogue(room, ana);
  rogue.writeRaw(Buffer.from(bytes));
  return rogue;
};

const afterHandshake = misbehave => async () => {
  const rogue = await shakeHandsAsRogue(room, ana);
  await misbehave(rogue);
  return rogue;
};

const HELLO = {id: 'rogue-id', matchId: null};

const replayHello = async rogue => {
  rogue.channel.send('hello', HELLO);
  await room.wait(SECOND / 2);
  rogue.writeRaw(rogue.sentChunks.at(-1));
};

describe.each([
  ['rubbish', sending('rubbish')],
  ['an earlier version', sending([1, 0, 0, 0])],
  ['an unknown kind of frame', sending([2, 9, 0, 0])],
  ['an oversized frame', sending([2, 0, 0xff, 0xff])],
  ['a short handshake message', sending(encodeFrame('data', Buffer.alloc(5)))],
  ['a key of zeros', sending(encodeFrame('data', Buffer.alloc(96)))],
  [
    'a flood of empty frames',
    sending(Buffer.concat(Array(100).fill(encodeFrame('data')))),
  ],
  [
    'a frame that does not decrypt',
    afterHandshake(({link}) => link.write(Buffer.alloc(40))),
  ],
  ['a replayed frame', afterHandshake(replayHello)],
  [
    'an unknown packet',
    afterHandshake(({channel}) => channel.send('gossip', {})),
  ],
  [
    'a packet out of turn',
    afterHandshake(({channel}) => channel.send('acknowledgement', 1)),
  ],
  [
    'a packet with a bad field',
    afterHandshake(({channel}) => channel.send('hello', {...HELLO, id: 7})),
  ],
])('a peer that sends %s', (_, misbehave) => {
  it('is hung up on at once', async () => {
    const rogue = await misbehave();

    await room.wait(SECOND);

    expect(rogue.wasHungUpOn).toBe(true);
  });

  it('disturbs nothing else', async () => {
    await misbehave();

    await ben.send(ana, 'Still here');
    await room.wait(2 * SECOND);

    expect({texts: await ana.textsWith(ben), errors: ana.errors}).toEqual({
      texts: ['Still here'],
      errors: [],
    });
  });
});

it('hangs up within seconds on a peer that says nothing', async () => {
  const rogue = await dialAsRogue(room, ana);

  await room.wait(7 * SECOND);

  expect(rogue.wasHungUpOn).toBe(true);
});

it('hangs up within seconds on a peer that goes silent after the handshake', async () => {
  const rogue = await shakeHandsAsRogue(room, ana);

  await room.wait(7 * SECOND);

  expect(rogue.wasHungUpOn).toBe(true);
});

it('hangs up within seconds on a frame that never ends', async () => {
  const rogue = await sending([2, 0, 0x10, 0])();

  for (let second = 0; second < 7; second += 1) {
    rogue.writeRaw(Buffer.alloc(1));
    await room.wait(SECOND);
  }

  expect(rogue.wasHungUpOn).toBe(true);
});

it('still delivers to a match whose id another phone has claimed', async () => {
  await room.wait(2 * MINUTE);
  const rogue = await shakeHandsAsRogue(room, ana);
  rogue.channel.send('hello', {...HELLO, id: ben.advertisedId()});
  rogue.link.sayGoodbye();
  await room.wait(SECOND);

  await ana.send(ben, 'Hello');
  await room.settle();

  expect(await ben.textsWith(ana)).toEqual(['Hello']);
});

it('takes no card with a control character in its name', async () => {
  const meeting = meetAsRogue(room, ana, {
    cardFor: card => ({...card, name: 'Eve\u0000'}),
  });

  await expect(meeting).rejects.toThrow('hung up');
});

it("turns line breaks in a peer's name into spaces", async () => {
  const rogue = await meetAsRogue(room, ana, {
    cardFor: card => ({...card, name: 'Eve\rTEL:123'}),
  });

  expect(ana.matchWith(rogue).peerName).toBe('Eve TEL:123');
});

it('does not let repeated tags raise a score', async () => {
  const rogue = await meetAsRogue(room, ana, {
    cardFor: card => ({...card, tags: ['ai', 'AI', '#ai']}),
  });

  expect(ana.matchWith(rogue).score).toBe(0.6);
});
