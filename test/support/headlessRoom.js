import {launchHeadless} from '../../dev/standIns/headlessApp';
import {createSimulatedPhone} from '../../dev/standIns/simulatedPhone';
import {saveIntent} from '../../src/redux/actions/intentActions';
import {askForBluetooth} from '../../src/redux/actions/preferenceActions';
import {saveProfile} from '../../src/redux/actions/profileActions';
import {signUp} from '../../src/redux/actions/sessionActions';
import {signupForm} from '../server/support/client';
import {LIKE_MINDED, createRadioRoom} from './radioRoom';
import {createTestCrypto} from './testCrypto';
import {createTestInternet} from './testInternet';
import {startTestServer} from './testServer';

// A fresh install of the whole app but its screens.
const addPhone = async ({air, clock, server, internet}, name, hardware) => {
  const phone = createSimulatedPhone({air, clock, ...hardware});
  const crypto = createTestCrypto(name);
  let store;

  // Each action resolves once all that follows from it has been done.
  const settled = action => async argument => {
    await action(argument);
    await internet.whenQuiet();
    await clock.advance(0);
  };

  // For the system to call while the clock is moving. A test calls `restart`.
  const relaunch = async () => {
    store = await launchHeadless(phone, {
      crypto,
      internet,
      serverUrl: server.url,
    });
  };
  const restart = settled(relaunch);
  const dispatch = settled(thunk => store.dispatch(thunk));

  await restart();
  return {
    ...phone,
    dispatch,
    relaunch,
    restart,
    select: selector => selector(store.getState()),
    setOnline: settled(phone.setOnline),
    sync: settled(() => {
      phone.setOnline(false);
      phone.setOnline(true);
    }),
    setIntent: (labels = LIKE_MINDED.tags, hours = 2) =>
      dispatch(saveIntent({labels, hours})),
    notifications: phone.tray.shown.get,
    notificationTitles: () => phone.tray.shown.get().map(({title}) => title),
  };
};

const signUpAndGoOffline = async (phone, displayName) => {
  await phone.dispatch(signUp(signupForm()));
  await phone.dispatch(
    saveProfile({
      displayName,
      headline: '',
      interests: LIKE_MINDED.interests,
      contactEmail: null,
      contactPhone: null,
    }),
  );
  await phone.dispatch(askForBluetooth());
  await phone.setOnline(false);
  return phone;
};

// A fresh radio room and server for each test of the file. `add` brings a bare
// radio, `addPhone` a fresh install, and `addApp` someone signed up and offline.
const headlessRoomForEachTest = () => {
  const room = {
    addPhone: (name, hardware) => addPhone(room, name, hardware),
    addApp: async (name, hardware) =>
      signUpAndGoOffline(await room.addPhone(name, hardware), name),
  };
  beforeEach(async () => {
    Object.assign(room, createRadioRoom());
    room.internet = createTestInternet();
    room.server = await startTestServer({clock: room.clock});
  });
  afterEach(() => room.server.close());
  return room;
};

// The names of all that a phone has in its storage and keystore.
const storedNames = ({disk: {contents}}) =>
  [contents.keys, ...Object.values(contents.stores)].flatMap(Object.keys);

export {headlessRoomForEachTest, storedNames};
