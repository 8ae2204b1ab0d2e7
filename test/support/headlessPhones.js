import {launchHeadless} from '../../dev/standIns/headlessApp';
import {createSimulatedPhone} from '../../dev/standIns/simulatedPhone';
import {createRadioRoom} from './radioRoom';
import {createTestCrypto} from './testCrypto';
import {createTestInternet} from './testInternet';
import {startTestServer} from './testServer';

// Phones that run the whole app but its screens, on one real server for the file.
const headlessPhonesForFile = () => {
  const {air, clock} = createRadioRoom();
  const internet = createTestInternet();
  const phones = [];
  const room = {clock, internet};

  beforeAll(async () => {
    room.server = await startTestServer({clock});
  });
  afterEach(() => phones.splice(0).forEach(phone => phone.kill()));
  afterAll(() => room.server.close());

  // Each action resolves once the calls that follow from it are answered.
  const settled = action => async argument => {
    await action(argument);
    await internet.whenQuiet();
  };

  room.addPhone = async name => {
    const phone = createSimulatedPhone({air, clock});
    const services = {
      crypto: createTestCrypto(name),
      serverUrl: room.server.url,
      internet,
    };
    let store;
    const restart = settled(async () => {
      store = await launchHeadless(phone, services);
    });
    phones.push(phone);
    await restart();
    return {
      ...phone,
      restart,
      setOnline: settled(phone.setOnline),
      dispatch: settled(thunk => store.dispatch(thunk)),
      select: selector => selector(store.getState()),
      sync: settled(() => {
        phone.setOnline(false);
        phone.setOnline(true);
      }),
    };
  };

  return room;
};

// The names of all that a phone has in its storage and keystore.
const storedNames = ({disk: {contents}}) =>
  [contents.keys, ...Object.values(contents.stores)].flatMap(Object.keys);

export {headlessPhonesForFile, storedNames};
