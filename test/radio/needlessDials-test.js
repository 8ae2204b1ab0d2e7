import {MINUTE, SECOND} from '@earshot/contract/time';
import {IPHONE, createRadioRoom, twoPhonesChatting} from '../support/radioRoom';

const countDialsOver = async (duration, room, {phone: {device}}) => {
  const before = device.dials;
  await room.wait(duration);
  return device.dials - before;
};

it('paces a locked iPhone among faint strangers, even in a small room', async () => {
  const room = createRadioRoom();
  const ana = await room.add('Ana', {
    hardware: {platform: 'ios', fixedRssi: -90},
  });
  ana.setOnScreen(false);
  await room.addGuests(10, {tags: ['oboe']});
  await room.wait(2 * MINUTE);

  expect(await countDialsOver(10 * MINUTE, room, ana)).toBeLessThanOrEqual(40);
});

it('dials at most three strangers with no tags and nothing queued, on walking away from an iPhone match', async () => {
  const {room, ana, ben} = await twoPhonesChatting({ben: IPHONE});
  ana.setTags([]);
  const guests = await room.addGuests(12, {
    hardware: {platform: 'ios', room: 'foyer'},
  });
  await room.wait(2 * SECOND);
  [ana, ben, ...guests].forEach(person => person.setOnScreen(false));
  await room.wait(2 * MINUTE);

  ana.phone.walkTo('foyer');

  expect(await countDialsOver(2 * MINUTE, room, ana)).toBeLessThanOrEqual(3);
});
