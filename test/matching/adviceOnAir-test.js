import {MINUTE} from '@earshot/contract/time';
import {drawPeople} from '../../bench/crowd/people';
import {createChance} from '../../dev/air/chance';
import {adviseOnTags} from '../../src/matching/advice';
import {createRadioRoom} from '../support/radioRoom';

// Here each phone knows only the room that its own radio reports.
describe("among 50 of the benchmark's people on air, with no beacon", () => {
  const room = createRadioRoom();
  let unmatched;

  const adviceFor = ({card, person}) => adviseOnTags(card, person.room.people);

  beforeAll(async () => {
    const guests = [];
    for (const {name, tags, interests} of drawPeople(createChance(1), 50)) {
      const card = {tags, interests};
      guests.push({card, person: await room.add(name, card)});
    }
    await room.wait(2 * MINUTE);
    unmatched = guests.filter(
      ({person}) => person.radio.matches().length === 0,
    );
  });

  it('at most one in ten has neither a match nor advice that promises one', () => {
    const unhelped = unmatched.filter(guest => adviceFor(guest) === null);

    expect(unmatched.length).toBeGreaterThan(15);
    expect(unhelped.length).toBeLessThanOrEqual(5);
  });

  it('the count that is promised is the count that comes', async () => {
    const guest = unmatched.find(
      ({person}) => person.room.people.length === person.room.heardCount,
    );
    const {tags, matchCount} = adviceFor(guest);

    guest.person.setTags(tags);
    await room.wait(1.5 * MINUTE);

    expect(guest.person.radio.matches()).toHaveLength(matchCount);
  });
});
