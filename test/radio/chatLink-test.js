import {MINUTE, SECOND} from '@earshot/contract/time';
import {openChat, twoPhonesChatting} from '../support/radioRoom';

describe("a chat's link", () => {
  it('closes after a minute of silence', async () => {
    const {room, ana} = await twoPhonesChatting();

    await room.wait(MINUTE);

    expect(ana.phone.device.connections.size).toBe(0);
  });

  it.each([1, 2, 3, 4, 5, 6])(
    'is the only one left when both dial at once (seed %d)',
    async seed => {
      const {room, ana, ben} = await twoPhonesChatting({seed});
      await room.wait(2 * MINUTE);

      await Promise.all([ana.send(ben, 'Hi Ben'), ben.send(ana, 'Hi Ana')]);
      await room.wait(20 * SECOND);

      expect(ana.phone.device.connections.size).toBe(1);
    },
  );

  it('gives up its slot when more chats are going on than a phone can hold', async () => {
    const {room, ana, ben} = await twoPhonesChatting();
    const others = await Promise.all(
      ['Cy', 'Di', 'Ed', 'Flo', 'Gus'].map(name => room.add(name)),
    );
    await room.settle();
    for (const other of others) {
      await openChat(room, ana, other);
    }

    await Promise.all([ben, ...others].map(other => ana.send(other, 'Hello')));
    await room.wait(30 * SECOND);

    expect(
      [ben, ...others].map(other => other.matchWith(ana).messageCount),
    ).toEqual([1, 1, 1, 1, 1, 1]);
  });
});
