import {SECOND} from '@earshot/contract/time';
import {appRoomForEachTest} from '../support/appRoom';
import {setIntent, signedIn} from '../support/appSteps';

const room = appRoomForEachTest();
const SECONDS = 30;
const STEP = SECOND / 10;

// Heard about once a second each, and too faint to be dialled.
const addFaintPhones = count =>
  Array.from({length: count}, (_, number) => {
    const {peripheral} = room.air.addHandset({fixedRssi: -90});
    peripheral.open({
      onSubscribe: () => {},
      onBytes: () => {},
      onUnsubscribe: () => {},
    });
    return peripheral.advertise(String(number).padStart(8, 'x'));
  });

it('renders Radar at most once a second among 170 phones, while matches pour in', async () => {
  const ana = await signedIn(room, 'Ana');
  await setIntent(ana);
  await Promise.all(addFaintPhones(150));
  await Promise.all(
    Array.from({length: 20}, (_, number) => room.addRadio(`Guest${number}`)),
  );
  const renderedAt = [];

  for (let time = 0; time < SECONDS * SECOND; time += STEP) {
    const before = ana.field('Matches nearby').props.renderItem;
    await room.wait(STEP);
    // Each render of Radar's list makes this function anew.
    if (ana.field('Matches nearby').props.renderItem !== before) {
      renderedAt.push(time);
    }
  }

  const gaps = renderedAt
    .slice(1)
    .map((time, index) => time - renderedAt[index]);
  expect(gaps.length).toBeGreaterThan(5);
  expect(Math.min(...gaps)).toBeGreaterThanOrEqual(SECOND);
});
