import {appRoomForEachTest} from '../support/appRoom';
import {setIntent, signedIn} from '../support/appSteps';
import {enterCode, organiseEvent} from '../support/eventSteps';
import {TIME_TO_MEET} from '../support/radioRoom';

const room = appRoomForEachTest();

it('check 9: a private event is named only on a phone that has entered its code', async () => {
  const {code} = await organiseEvent(room, 'Private');
  const ana = await signedIn(room, 'Ana');
  const ben = await signedIn(room, 'Ben');
  await setIntent(ana);
  await setIntent(ben);
  await enterCode(ana, code);
  await ana.press('Radar');
  await room.wait(TIME_TO_MEET);
  expect(ana).toShow('Makers Summit');
  expect(ben).toHaveControl('Ana, Excellent match');
  expect(ben).not.toShow(/Makers Summit/);

  await enterCode(ben, code);
  await ben.press('Radar');
  await room.wait(TIME_TO_MEET);
  expect(ben).toShow('At Makers Summit');
  await ben.press('Ana, Excellent match');
  expect(ben).toShow('You are both at this event');
});

it('check 10: the 21st question of a day shows the limit and makes no call', async () => {
  const ana = await signedIn(room, 'Ana');
  const ask = async () => {
    await ana.fill({Question: 'What does stealth do?'});
    await ana.press('Send');
  };
  await ana.press('Settings', 'Assistant');
  for (let asked = 0; asked < 20; asked += 1) {
    await ask();
  }
  expect(ana).toShow('0 questions left today');
  room.internet.calls = [];

  await ask();

  expect(ana).toShow(/limit of 20 questions a day/);
  expect(room.internet.calls).toEqual([]);
});
