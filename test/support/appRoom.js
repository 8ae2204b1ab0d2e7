import {SECOND} from '@earshot/contract/time';
import {
  act as reactAct,
  cleanupAsync,
  render,
} from '@testing-library/react-native';
import {Text, View} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {launchApp} from '../../App';
import {launchHeadless} from '../../dev/standIns/headlessApp';
import {reachServer} from '../../dev/standIns/internet';
import {createSimulatedPhone} from '../../dev/standIns/simulatedPhone';
import {phoneScreen} from './phoneScreen';
import {createRadioRoom} from './radioRoom';
import {createTestCrypto} from './testCrypto';
import {createTestInternet} from './testInternet';
import {startTestServer} from './testServer';

const SCREEN = {
  frame: {x: 0, y: 0, width: 390, height: 780},
  insets: {top: 40, left: 0, right: 0, bottom: 20},
};

const components = {
  AdBanner: props => <Text>{`Ad ${JSON.stringify(props)}`}</Text>,
  DateTimePicker: ({label, onChange}) => (
    <View aria-label={label} onChange={onChange} />
  ),
};

// Presses reach only the last tree that was rendered, so all phones share one.
const Phones = ({roots}) => (
  <SafeAreaProvider initialMetrics={SCREEN}>
    {[...roots].map(([name, Root]) => (
      <View key={name} testID={name}>
        <Root />
      </View>
    ))}
  </SafeAreaProvider>
);

// Phones that run the whole app, in the simulated air, on a real server.
const openAppRoom = async serverOptions => {
  const radioRoom = createRadioRoom();
  const {air, clock} = radioRoom;
  const server = await startTestServer({clock, ...serverOptions});
  const internet = createTestInternet();
  const roots = new Map();
  const logs = [];
  const {rerender} = render(<Phones roots={roots} />);

  // The server answers in real time, during which the room's clock stands still.
  const settle = internet.whenQuiet;

  // The second round is for what the first one's renders have started.
  const act = async action => {
    await reactAct(async () => {
      action();
      await settle();
    });
    await reactAct(settle);
  };

  const wait = async duration => {
    for (let left = duration; left > 0; left -= SECOND) {
      await reactAct(() => clock.advance(Math.min(left, SECOND)).then(settle));
    }
  };

  // `prepare(store)` runs first, in a launch of the app that has no screens.
  const addPhone = async (name, {passkeys, prepare, ...hardware} = {}) => {
    const phone = createSimulatedPhone({air, clock, ...hardware});
    const decrypted = [];
    const crypto = createTestCrypto(name, plaintext =>
      decrypted.push(plaintext),
    );
    const services = {
      crypto,
      passkeys: {isSupported: () => true, ...passkeys},
      components,
      server: reachServer(server.url, phone, internet),
    };

    // `alter` may swap a service's method for one that fails.
    const restart = alter =>
      act(() => {
        const phoneServices = phone.launch();
        alter?.(phoneServices);
        logs.push(phoneServices.log);
        roots.set(name, launchApp({...phoneServices, ...services}));
        rerender(<Phones roots={roots} />);
      });
    if (prepare) {
      await prepare(
        await launchHeadless(phone, {crypto, internet, serverUrl: server.url}),
      );
      await settle();
    }
    await restart();
    // So far it has decrypted only its own records.
    decrypted.length = 0;

    const switches = [
      'setOnline',
      'setOnScreen',
      'setBluetooth',
      'setInRoom',
    ].map(method => [method, value => act(() => phone[method](value))]);
    return {
      ...phone,
      ...Object.fromEntries(switches),
      ...phoneScreen(name, act),
      name,
      decrypted,
      restart,
    };
  };

  return {
    air,
    clock,
    server,
    internet,
    act,
    wait,
    addPhone,
    // The store and the radio outlive the screens, as they do on Android.
    reopenWindows: async () => {
      await act(() =>
        rerender(
          <Phones
            roots={new Map([...roots.keys()].map(name => [name, View]))}
          />,
        ),
      );
      await act(() => rerender(<Phones roots={roots} />));
    },
    loggedBugs: () =>
      logs
        .flatMap(log => log.read().lines)
        .filter(({text}) => text.startsWith('Unexpected error')),
    addRadio: radioRoom.add,
    captured: radioRoom.captured,
  };
};

// A fresh room for each test of the file.
const appRoomForEachTest = serverOptions => {
  const room = {};
  beforeEach(async () => {
    Object.assign(room, await openAppRoom(serverOptions));
  });
  afterEach(async () => {
    await cleanupAsync();
    await room.server.close();
    expect(room.loggedBugs()).toEqual([]);
  });
  room.skip = async duration => {
    await room.act(() => room.clock.jump(duration));
    await room.wait(2 * SECOND);
  };
  return room;
};

export {appRoomForEachTest};
