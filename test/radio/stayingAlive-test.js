import {MINUTE, SECOND} from '@earshot/contract/time';
import {createRadioRoom, twoPhonesMatched} from '../support/radioRoom';

const aloneInAPocket = async () => {
  const room = createRadioRoom();
  const ana = await room.add('Ana');
  await room.glance(ana, SECOND);
  return {room, ana};
};

describe('an Android phone alone in a pocket', () => {
  it('still changes its id', async () => {
    const {room, ana} = await aloneInAPocket();
    const firstId = ana.advertisedId();

    await room.wait(16 * MINUTE);

    expect(ana.advertisedId()).not.toBe(firstId);
  });

  it('still hears someone who comes after half an hour', async () => {
    const {room, ana} = await aloneInAPocket();
    await room.wait(30 * MINUTE);

    await room.add('Ben', {tags: []});
    await room.settle();

    expect(ana.phone.readLog().counts['Phones heard']).toBe(1);
  });

  it('holds the wake lock for under a twentieth of the time', async () => {
    const {room, ana} = await aloneInAPocket();

    let secondsHeld = 0;
    for (let second = 0; second < 600; second += 1) {
      await room.wait(SECOND);
      secondsHeld += ana.phone.device.timers.isWakeLockHeld() ? 1 : 0;
    }

    expect(secondsHeld).toBeLessThan(30);
  });
});

it('stays awake to time out a dial that hangs', async () => {
  const {room, ana, ben} = await twoPhonesMatched();
  ben.phone.setInRoom(false);
  await ana.radio.sendRequest(ben.key);

  ana.setOnScreen(false);
  await room.wait(30 * SECOND);

  expect(ana.phone.device.connections.size).toBe(0);
});

it('keeps time by Bluetooth events when the system has stopped its timers', async () => {
  const {room, ana} = await twoPhonesMatched();
  ana.setTags(['ai'], room.clock.now() + MINUTE);
  ana.setOnScreen(false);
  ana.phone.device.isServiceRunning = false;

  await room.wait(MINUTE + 10 * SECOND);

  expect(ana.advertisedId()).toBeUndefined();
});

it('starts the service when the user sends and locks at once', async () => {
  const {room, ana, ben} = await twoPhonesMatched();
  ana.setTags([]);
  await room.settle();

  await ana.radio.sendRequest(ben.key);
  ana.setOnScreen(false);

  expect(ana.phone.device.isServiceRunning).toBe(true);
});

it('stays off air when a write ends after the radio was closed', async () => {
  const {room, ana, ben} = await twoPhonesMatched();

  ana.radio.sendRequest(ben.key);
  ana.radio.close();
  await room.settle();

  expect(ana.advertisedId()).toBeUndefined();
});
