import {MINUTE, SECOND} from '@earshot/contract/time';
import {createTestAir} from './testAir';

let room;
beforeEach(() => {
  room = createTestAir();
});

// Locks the phone for a minute, and counts how often a one-second timer fires.
const ticksWhileLocked = async (phone, onTick = () => {}) => {
  let count = 0;
  const tick = () => {
    count += 1;
    onTick();
    phone.services.clock.setTimeout(tick, SECOND);
  };
  phone.services.clock.setTimeout(tick, SECOND);
  phone.setOnScreen(false);
  await room.clock.advance(MINUTE);
  return count;
};

describe("Android's timers off screen", () => {
  const withService = async () => {
    const phone = room.addPhone();
    await phone.services.foregroundService.start();
    return phone;
  };

  it('stop without the service, even under a wake lock', async () => {
    const phone = room.addPhone();
    phone.services.wakeLock.hold(2 * MINUTE);

    expect(await ticksWhileLocked(phone)).toBe(0);
  });

  it('stop with the service alone', async () => {
    expect(await ticksWhileLocked(await withService())).toBe(0);
  });

  it('run with the service for as long as a wake lock lasts', async () => {
    const phone = await withService();
    phone.services.wakeLock.hold(40.5 * SECOND);

    expect(await ticksWhileLocked(phone)).toBe(40);
  });

  it('stop when the wake lock is released', async () => {
    const phone = await withService();
    const {hold, release} = phone.services.wakeLock;
    hold(2 * MINUTE);

    expect(await ticksWhileLocked(phone, release)).toBe(1);
  });

  it('run for as long as an alarm holds the wake lock', async () => {
    const phone = await withService();
    phone.services.wakeLock.holdLater(20 * SECOND, 2.5 * SECOND);

    expect(await ticksWhileLocked(phone)).toBe(3);
  });

  it('wait over a minute for an alarm that was set for 40 s', async () => {
    const phone = await withService();
    phone.services.wakeLock.holdLater(40 * SECOND, 2.5 * SECOND);

    expect(await ticksWhileLocked(phone)).toBe(0);
  });

  it('catch up once at a Bluetooth event', async () => {
    const phone = await withService();
    room.clock.setTimeout(() => phone.setBluetooth(false), 30 * SECOND);

    expect(await ticksWhileLocked(phone)).toBe(1);
  });
});

describe("Android's service, started off screen,", () => {
  const startOffScreen = async () => {
    const phone = room.addPhone();
    phone.setOnScreen(false);
    await phone.services.foregroundService.start();
    return phone;
  };

  it('does not run', async () => {
    expect((await startOffScreen()).system.isServiceRunning).toBe(false);
  });

  it('runs once the app is back on screen', async () => {
    const phone = await startOffScreen();

    phone.setOnScreen(true);

    expect(phone.system.isServiceRunning).toBe(true);
  });
});

describe("an iPhone's timers off screen", () => {
  it('run for 8 s', async () => {
    expect(await ticksWhileLocked(room.addPhone('ios'))).toBe(8);
  });

  it('run for 8 s more after a Bluetooth event', async () => {
    const iPhone = room.addPhone('ios');
    room.clock.setTimeout(() => iPhone.setBluetooth(false), 30 * SECOND);

    expect(await ticksWhileLocked(iPhone)).toBe(16);
  });

  it('stop after 30 s, however often a background task is renewed', async () => {
    const iPhone = room.addPhone('ios');
    const renew = () => iPhone.services.wakeLock.hold(MINUTE);

    expect(await ticksWhileLocked(iPhone, renew)).toBe(29);
  });
});

describe('an evicted iPhone app', () => {
  const evicted = async () => {
    const iPhone = await room.addAdvertiser('ios');
    iPhone.setOnScreen(false);
    const adverts = await room.scan(iPhone, SECOND);
    const relaunch = jest.fn();
    iPhone.evict(relaunch);
    return {iPhone, adverts, relaunch};
  };

  it('stays dead while nothing happens', async () => {
    const {relaunch} = await evicted();

    await room.clock.advance(10 * MINUTE);

    expect(relaunch).not.toHaveBeenCalled();
  });

  it('is relaunched when someone dials it', async () => {
    const {iPhone, relaunch} = await evicted();

    await room.dial(room.addPhone(), iPhone.device.address);
    await room.clock.advance(2 * SECOND);

    expect(relaunch).toHaveBeenCalledTimes(1);
  });

  it('is relaunched when its scan finds someone', async () => {
    const {relaunch} = await evicted();

    await room.addAdvertiser();
    await room.clock.advance(MINUTE);

    expect(relaunch).toHaveBeenCalledTimes(1);
  });

  it('is told nothing itself', async () => {
    const {adverts} = await evicted();

    await room.addAdvertiser();
    await room.clock.advance(MINUTE);

    expect(adverts).toEqual([]);
  });
});

it('sets clocks up to a minute apart, when asked to', () => {
  const {addPhone} = createTestAir({doClocksDiffer: true});

  const times = Array.from({length: 200}, () =>
    addPhone().services.clock.now(),
  );

  expect((Math.max(...times) - Math.min(...times)) / MINUTE).toBeCloseTo(1, 1);
});
