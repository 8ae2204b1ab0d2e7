import {HOUR, MINUTE} from '@earshot/contract/time';
import dayjs from 'dayjs';
import pLimit from 'p-limit';
import {createAir} from '../air/air';
import {createVirtualClock} from '../standIns/virtualClock';
import {button, spaced, toggle} from './controls';
import {CROWD} from './crowd';
import {createPhonePanel} from './phonePanel';
import {SIMULATED_PEOPLE, addSimulatedPerson} from './simulatedPeople';

const CLOCK_STEP = 30;
const JUMPS = {'+3 min': 3 * MINUTE, '+1 h': HOUR, '+24 h': 24 * HOUR};

const clock = createVirtualClock(Date.now());
const air = createAir({clock, seed: 'preview'});
const serially = pLimit(1);
const fill = (id, ...nodes) =>
  document.getElementById(id).replaceChildren(...spaced(nodes));

// The phones' frames, the Chromium tests and the screenshots reach the room here.
window.room = {
  phones: {},
  advance: duration => serially(() => clock.advance(duration)),
  jump: duration => serially(() => clock.jump(duration)),
  addPerson: person => addSimulatedPerson({air, clock}, person),
};

const keepPace = async since => {
  const now = Date.now();
  await window.room.advance(now - since);
  fill('time', dayjs(clock.now()).format('ddd D MMM, HH:mm:ss'));
  setTimeout(() => keepPace(now), CLOCK_STEP);
};

const anchorSwitch = ({name, code, ...identity}) => {
  const beacon = air.addBeacon(identity);
  const label = `${name}: ${code ? `private, code ${code}` : 'public'}`;
  return toggle(label, true, isOn => (beacon.isOn = isOn));
};

const fillRoom = ({target: pressed}) => {
  pressed.disabled = true;
  CROWD.forEach(window.room.addPerson);
};

const {emails, password, anchors} = await (
  await fetch('/preview/sampleData')
).json();
fill(
  'logins',
  `${emails.join(', ')} (the last is an organiser). The password is ${password}`,
);
fill(
  'crowd',
  button(
    `Fill the room: ${SIMULATED_PEOPLE.length + CROWD.length} people`,
    fillRoom,
  ),
);
fill('anchors', ...anchors.map(anchorSwitch));
fill(
  'clock',
  ...Object.entries(JUMPS).map(([label, duration]) =>
    button(label, () => window.room.jump(duration)),
  ),
);

for (const platform of ['android', 'ios']) {
  const {phone, panel} = createPhonePanel({air, clock}, platform);
  window.room.phones[platform] = phone;
  document.querySelector('aside').before(panel);
}
SIMULATED_PEOPLE.forEach(window.room.addPerson);
keepPace(Date.now());
