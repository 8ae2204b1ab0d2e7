import {MINUTE, SECOND} from '@earshot/contract/time';
import {twoPhonesChatting} from '../support/radioRoom';

let room, ana, ben;
beforeEach(async () => {
  ({room, ana, ben} = await twoPhonesChatting());
  ana.configure({isStealth: true});
  await room.wait(SECOND);
});

it('stops the advert', () => {
  expect(ana.advertisedId()).toBeUndefined();
});

it('dials no one, even with a message queued', async () => {
  const {dials} = ana.phone.device;

  await ana.send(ben, 'Hello');
  await room.wait(2 * MINUTE);

  expect(ana.phone.device.dials).toBe(dials);
});

it('takes nothing on a link that was open', async () => {
  await ben.send(ana, 'Still there?');
  await room.wait(2 * MINUTE);

  expect(await ana.textsWith(ben)).toEqual([]);
});

it('sends what was queued once it is turned off', async () => {
  await ana.send(ben, 'Hello');

  ana.configure({isStealth: false});
  await room.settle();

  expect(await ben.textsWith(ana)).toEqual(['Hello']);
});
