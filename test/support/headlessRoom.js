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

// Someone who has signed up and gone offline, running the whole app but its screens.
const addApp = async ({room, server}, name, hardware) => {
  const {air, clock} = room;
  const phone = createSimulatedPhone({air, clock, ...hardware});
  const internet = createTestInternet();
  const crypto = createTestCrypto(name);
  let store;

  const restart = async () => {
    store = await launchHeadless(phone, {
      crypto,
      internet,
      serverUrl: server.url,
    });
    await room.wait(0);
  };
  const dispatch = async thunk => {
    await store.dispatch(thunk);
    await room.wait(0);
  };

  await restart();
  await dispatch(signUp(signupForm()));
  await dispatch(
    saveProfile({
      displayName: name,
      headline: '',
      interests: LIKE_MINDED.interests,
      contactEmail: null,
      contactPhone: null,
    }),
  );
  await dispatch(askForBluetooth());
  await internet.whenQuiet();
  phone.setOnline(false);

  return {
    ...phone,
    dispatch,
    restart,
    setIntent: (labels = LIKE_MINDED.tags, hours = 2) =>
      dispatch(saveIntent({labels, hours})),
    notifications: phone.tray.shown.get,
    notificationTitles: () => phone.tray.shown.get().map(({title}) => title),
  };
};

// A fresh radio room for each test of the file, with `addApp` beside `add`.
const headlessRoomForEachTest = () => {
  const room = {};
  let server;
  beforeEach(async () => {
    Object.assign(room, createRadioRoom());
    server = await startTestServer({clock: room.clock});
  });
  afterEach(() => server.close());
  room.addApp = (name, hardware) => addApp({room, server}, name, hardware);
  return room;
};

export {headlessRoomForEachTest};
