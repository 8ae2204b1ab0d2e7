import {HOUR, MINUTE} from '@earshot/contract/time';
import {createRadioRoom} from '../support/radioRoom';

const PASSERS_BY = 320;
const GAP = (2 * HOUR) / PASSERS_BY;
const MATCH_EVERY = 40;
const STRANGER = {tags: ['oboe'], interests: ['Music']};

const room = createRadioRoom();
let ana, afterOneHour, afterTwoHours;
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

const spendAnHour = async firstNumber => {
  for (let count = 0; count < PASSERS_BY / 2; count += 1) {
    await passBy(firstNumber + count);
  }
  await room.wait(MINUTE);
  const {timers, stateListeners, connections} = ana.phone.device;
  return {
    timers: timers.count(),
    listeners: stateListeners.size + connections.size,
    otherRecords:
      (await ana.records.namesUnder('')).length - ana.radio.matches().length,
  };
};

beforeAll(async () => {
  ana = await room.add('Ana');
  ana.setOnScreen(false);
  afterOneHour = await spendAnHour(0);
  afterTwoHours = await spendAnHour(PASSERS_BY / 2);
}, 10 * MINUTE);

describe('over two hours with 320 passers-by', () => {
  it('the phone meets nearly all of them', () => {
    expect(cardsSeen).toBeGreaterThan(0.98 * PASSERS_BY);
  });

  it('the real matches are kept', () => {
    expect(ana.radio.matches()).toHaveLength(PASSERS_BY / MATCH_EVERY);
  });

  it.each(['timers', 'listeners', 'otherRecords'])(
    'the number of %s levels off',
    name => {
      expect(afterTwoHours[name]).toBe(afterOneHour[name]);
    },
  );
});
