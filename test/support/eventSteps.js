import {signedIn} from './appSteps';

const BEACON_ID = 'A1B2C3D4E5F6';

const textLike = (phone, pattern) =>
  phone.view().getByText(pattern).props.children;
const shownCode = organiser => textLike(organiser, /^[A-Z0-9]{8}$/);
const shownNamespace = organiser => textLike(organiser, /^[A-F0-9]{20}$/);

const openConsole = async room => {
  const olga = await signedIn(room, 'Olga');
  await olga.press('Settings', 'Organiser console', 'Become an organiser');
  return olga;
};

// Olga makes an event in the console, and hangs up a beacon with the namespace
// that it shows. She is left on the event's screen.
const organiseEvent = async (room, audience) => {
  const olga = await openConsole(room);
  await olga.press('Create an event', audience);
  await olga.fill({'Event name': 'Makers Summit'});
  await olga.press('Save', 'Add an anchor');
  await olga.fill({Label: 'Main hall', 'Beacon ID': BEACON_ID});
  await olga.press('Register anchor');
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

export {enterCode, organiseEvent, shownCode, shownNamespace};
