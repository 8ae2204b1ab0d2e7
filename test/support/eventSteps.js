import {fireEvent} from '@testing-library/react-native';
import {hostEvent} from '../server/support/events';
import {signedIn} from './appSteps';

const BEACON_ID = 'A1B2C3D4E5F6';

const textLike = (phone, pattern) =>
  phone.view().getByText(pattern).props.children;
const shownCode = organiser => textLike(organiser, /^[A-Z0-9]{8}$/);
const shownNamespace = organiser => textLike(organiser, /^[A-F0-9]{20}$/);

const openConsole = async room => {
  const olga = await signedIn(room, 'Olga');
  await olga.press('Events', 'Organiser console', 'Become an organiser');
  return olga;
};

// Leaves the organiser on the new event's screen.
const createEvent = async (organiser, audience) => {
  await organiser.press('Create an event', audience);
  await organiser.fill({'Event name': 'Makers Summit'});
  await organiser.press('Save');
};

const fillInBeacon = async organiser => {
  await organiser.press('Add a beacon');
  await organiser.fill({Label: 'Main hall', 'Beacon ID': BEACON_ID});
};

// Olga makes an event in the console, and hangs up a beacon with the namespace
// that it shows. She is left on the event's screen.
const organiseEvent = async (room, audience) => {
  const olga = await openConsole(room);
  await createEvent(olga, audience);
  await fillInBeacon(olga);
  await olga.press('Register beacon');
  const beacon = room.air.addBeacon({
    beaconId: BEACON_ID,
    namespace: shownNamespace(olga),
  });
  return {olga, beacon, code: shownCode(olga)};
};

const enterCode = async (phone, code) => {
  await phone.press('Events');
  await phone.fill({'Event code': code});
  await phone.press('Unlock');
};

const pickTime = (room, field, fromNow) =>
  room.act(() => fireEvent(field, 'change', room.clock.now() + fromNow));

// The app syncs whenever it comes back on screen.
const reopenApp = async phone => {
  await phone.setOnScreen(false);
  await phone.setOnScreen(true);
};

export {
  createEvent,
  enterCode,
  fillInBeacon,
  hostEvent,
  openConsole,
  organiseEvent,
  pickTime,
  reopenApp,
  shownCode,
  shownNamespace,
};
