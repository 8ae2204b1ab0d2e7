import {HOUR, MINUTE} from '@earshot/contract/time';
import {createRadioRoom} from '../support/radioRoom';

const PASSERS_BY = 2000;
const GAP = (12 * HOUR) / PASSERS_BY;
const MATCH_EVERY = 200;
const STRANGER = {tags: ['oboe'], interests: ['Music']};

// The radio keeps all that it remembers in Maps made as it opens. Counting their
// entries is exact, where the heap's size is too noisy to show a leak.
const maps = [];
const notingMaps = async open => {
  const RealMap = Map;
  const spy = jest.spyOn(global, 'Map').mockImplementation(entries => {
    maps.push(new RealMap(entries));
    return maps.at(-1);
  });
  const opened = await open();
  spy.mockRestore();
  return opened;
};

const room = createRadioRoom();
let ana, atMidday, atNight;
let cardsSeen = 0;

const passBy = async number => {
  const person = await room.add(
    `Guest${number}`,
    number % MATCH_EVERY === 0 ? {} : STRANGER,
  );
  room.clock.setTimeout(() => {
    cardsSeen += person.hasDecrypted('"name":"Ana"') ? 1 : 0;
    person.phone.setInRoom(false);
    person.phone.kill();
    room.air.remove(person.phone.device);
  }, 2 * GAP);
  await room.wait(GAP);
};

const spendSixHours = async firstNumber => {
  for (let count = 0; count < PASSERS_BY / 2; count += 1) {
    await passBy(firstNumber + count);
  }
  await room.wait(MINUTE);
  const {timers, stateListeners, connections} = ana.phone.device;
  return {
    entriesInMemory: maps.reduce((sum, map) => sum + map.size, 0),
    timers: timers.count(),
    listeners: stateListeners.size + connections.size,
    otherRecords:
      (await ana.records.namesUnder('')).length - ana.radio.matches().length,
  };
};

beforeAll(async () => {
  ana = await notingMaps(() => room.add('Ana'));
  ana.setOnScreen(false);
  atMidday = await spendSixHours(0);
  atNight = await spendSixHours(PASSERS_BY / 2);
}, 10 * MINUTE);

describe('over 12 hours with 2,000 passers-by', () => {
  it('the phone meets nearly all of them', () => {
    expect(cardsSeen).toBeGreaterThan(0.98 * PASSERS_BY);
  });

  it('the real matches are kept', () => {
    expect(ana.radio.matches()).toHaveLength(PASSERS_BY / MATCH_EVERY);
  });

  it.each(['timers', 'listeners', 'otherRecords'])(
    'the number of %s levels off',
    name => {
      expect(atNight[name]).toBe(atMidday[name]);
    },
  );

  it('memory grows by no more than ten entries for each real match', () => {
    const newMatches = PASSERS_BY / 2 / MATCH_EVERY;

    expect(
      atNight.entriesInMemory - atMidday.entriesInMemory,
    ).toBeLessThanOrEqual(10 * newMatches);
  });
});
