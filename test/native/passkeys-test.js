import {Platform} from 'react-native';
import {passkeys} from '../../src/native/passkeys';
import {native} from './fakes/nativeModules';

const options = {challenge: 'Y2hhbGxlbmdl'};

const runOn = (system, version) => {
  Platform.OS = system;
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
};

beforeEach(() => runOn('ios', '18.0'));

it.each([
  ['android', 27, false],
  ['android', 28, true],
  ['ios', '15.8', false],
  ['ios', '16.0', true],
])('on %s %s, support is %s', (system, version, isSupported) => {
  runOn(system, version);

  expect(passkeys.isSupported()).toBe(isSupported);
});

describe.each(['create', 'get'])('%s', method => {
  const ceremony = native.Passkey[method];

  it("hands the server's options to the phone", async () => {
    await passkeys[method](options);

    expect(JSON.parse(ceremony.mock.lastCall[0])).toEqual(options);
  });

  it('gives the credential as WebAuthn JSON', async () => {
    ceremony.mockResolvedValue('{"id": "key"}');

    expect(await passkeys[method](options)).toEqual({
      id: 'key',
      clientExtensionResults: {},
    });
  });

  it('gives null when it is cancelled', async () => {
    ceremony.mockRejectedValue({code: 'UserCancelled'});

    expect(await passkeys[method](options)).toBeNull();
  });

  it('rejects with an Error when it fails', async () => {
    ceremony.mockRejectedValue({code: 'NoCredentials'});

    await expect(passkeys[method](options)).rejects.toBeInstanceOf(Error);
  });
});
