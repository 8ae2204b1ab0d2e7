import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {AppRegistry} from 'react-native';
import {bluetoothCompanyId} from '../../app.json';
import {SERVICE_UUID} from '../../src/radio/uuids';
import {emit, native} from './fakes/nativeModules';

jest.useFakeTimers();

const TOKENS = {
  userId: '7c9e6679-7425-40de-944b-e07fc1f90ae7',
  accessToken: 'a',
  refreshToken: 'r',
};
const PEER = {
  id: 'peer',
  rssi: -60,
  serviceUUIDs: [SERVICE_UUID],
  localName: 'AAAAAAAA',
};

const wait = time => act(() => jest.advanceTimersByTimeAsync(time));

const fillAndPress = async (fields, ...labels) => {
  Object.entries(fields).forEach(([label, text]) =>
    fireEvent.changeText(screen.getByLabelText(label), text),
  );
  for (const label of labels) {
    fireEvent.press(screen.getByLabelText(label));
    await wait(500);
  }
};

// What the native sides were asked, in one run from a fresh install to a peer in range.
let asked;
beforeAll(async () => {
  global.fetch = async () => ({
    status: 200,
    headers: new Headers(),
    json: async () => TOKENS,
  });
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index');
  const Root = new Map(register.mock.calls).get('Earshot')();
  render(<Root />);
  await wait(500);

  await fillAndPress({Day: '1', Month: '2', Year: '1990'}, 'Continue');
  await fillAndPress(
    {'E-mail': 'ana@example.com', Password: 'a long password'},
    'Create account',
  );
  await fillAndPress(
    {'Display name': 'Ana'},
    'Save',
    'Continue',
    'Not now',
    'Set intent',
    'ai',
    'Save',
  );
  emit('peripheralSubscribe', {centralId: 'caller', maxPayload: 182});
  for (let second = 0; second < 17; second += 1) {
    emit('ScanEvent', [null, PEER]);
    await wait(1000);
  }

  const callsOf = method => [...method.mock.calls];
  asked = {
    advertise: callsOf(native.EarshotPeripheral.advertise),
    notify: callsOf(native.EarshotPeripheral.notifyCentral),
    connect: callsOf(native.BlePlx.connectToDevice),
    store: callsOf(native.RNAsyncStorage.setValues),
  };
});

describe('the release entry, on the real services', () => {
  it('advertises an id', () => {
    expect(asked.advertise[0][0]).toMatchObject({
      serviceUuid: SERVICE_UUID,
      id: expect.stringMatching(/^[\w-]{8}$/),
      companyId: Number(bluetoothCompanyId),
    });
  });

  it('dials a phone that it has heard for ten seconds', () => {
    expect(asked.connect[0][0]).toBe('peer');
  });

  it("answers a caller with the handshake's first frame", () => {
    const [centralId, value] = asked.notify[0];

    expect([centralId, Buffer.from(value, 'base64').toString('hex')]).toEqual([
      'caller',
      expect.stringMatching(/^[0-9a-f]{2}000020[0-9a-f]{64}$/),
    ]);
  });

  it("stores the profile encrypted, in the account's own database", () => {
    expect(asked.store).toContainEqual([
      `earshot-${TOKENS.userId}`,
      [{key: 'profile', value: expect.stringMatching(/^\d+:[\w+/=]+$/)}],
    ]);
  });
});
