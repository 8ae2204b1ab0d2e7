import {HOUR, MINUTE, SECOND} from '@earshot/contract/time';
import {appRoomForEachTest} from '../support/appRoom';
import {
  TIME_TO_DELIVER,
  matchedWithBen,
  setIntent,
  signedIn,
} from '../support/appSteps';
import {hostEvent} from '../support/eventSteps';
import {TIME_TO_MEET} from '../support/radioRoom';

const room = appRoomForEachTest();

describe('Radar', () => {
  it('lists the best match first', async () => {
    const {ana} = await matchedWithBen(room, {ben: {interests: []}});
    await room.addRadio('Cy');
    await room.wait(TIME_TO_MEET);

    const bands = ana.view().getAllByText(/^(Good|Excellent)$/);
    expect(bands.map(({props}) => props.children)).toEqual([
      'Excellent',
      'Good',
    ]);
  });

  it('lists an earlier match below a current one, with no band', async () => {
    const {ana} = await matchedWithBen(room);
    await room.addRadio('Cy', {tags: ['coffee'], interests: []});

    await setIntent(ana, ['ai', 'speaker', 'coffee']);
    await room.wait(TIME_TO_MEET);

    expect(ana.controlNames().filter(name => /match$/.test(name))).toEqual([
      'Cy, Good match',
      'Ben, earlier match',
    ]);
  });

  it('says on a card that the match is new', async () => {
    const {ana} = await matchedWithBen(room);

    expect(ana).toShow('New');
  });

  it('says on a card that they want to chat', async () => {
    const {ana, ben} = await matchedWithBen(room);

    await ben.radio.sendRequest(ana.key);
    await room.wait(TIME_TO_DELIVER + SECOND);

    expect(ana.control(/^Ben, Excellent/)).toHaveTextContent(/Wants to chat/);
  });

  it("masks an obscene public event's name", async () => {
    await hostEvent(room, {name: 'Fuck Fest', isPrivate: false});

    const {ana} = await matchedWithBen(room);

    expect(ana.texts().filter(text => /Fest/.test(text))).toEqual([
      'At **** Fest',
      '**** Fest',
    ]);
  });

  it('drops the card of someone who has left', async () => {
    const {ana, ben} = await matchedWithBen(room);

    ben.phone.setInRoom(false);
    await room.wait(3 * MINUTE);

    expect(ana).toShow('No one nearby matches yet.');
  });
});

it('disables "Send request" once the match is out of range', async () => {
  const {ana, ben} = await matchedWithBen(room);
  await ana.press(/^Ben/);

  ben.phone.setInRoom(false);
  await room.wait(3 * MINUTE);

  expect(ana).toShow('Out of range');
  expect(ana.control('Send request')).toBeDisabled();
});

it('keeps a match current when others spell its tag differently', async () => {
  const ana = await signedIn(room, 'Ana');
  await ana.press('Set intent');
  await ana.fill({'Add your own tag': 'climate-tech'});
  await ana.press('Save');
  for (const name of ['Ben', 'Cy', 'Di']) {
    await room.addRadio(name, {tags: ['climate tech']});
  }
  await room.wait(MINUTE);

  await ana.press('Set intent', '4 h', 'Save');

  expect(ana).toShow('3 matches nearby');
});

it('does not call a match new hours later', async () => {
  const {ana, ben} = await matchedWithBen(room);
  ben.phone.setInRoom(false);
  await room.skip(5 * HOUR);

  await ana.press('Connections');

  expect(ana).not.toShow('New');
});
