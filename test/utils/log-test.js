import {createLog} from '../../src/utils/log';
import {UserFacingError} from '../../src/utils/userFacingError';

const newLog = () => createLog({clock: {now: () => 0}});

const lineFor = error => {
  const log = newLog();
  log.error('A dial failed', error);
  return log.read().lines[0].text;
};

it('keeps each cause of an error', () => {
  const error = new Error('No link', {cause: new Error('GATT status 133')});

  expect(lineFor(error)).toBe(
    'A dial failed: Error No link, from Error GATT status 133',
  );
});

it('says in which function a TypeError was thrown', () => {
  const readName = () => new TypeError('No name');

  expect(lineFor(readName())).toContain('in readName');
});

it.each([
  ['a Bluetooth address', '4A:0D:9C:11:7E:B2'],
  ["an iPhone's identifier", '0E8C52B1-77AF-4C1D-9A10-5C3F2B6D90EE'],
  ['a peer key', 'ab12'.repeat(16)],
  ['an e-mail address', 'ana@example.com'],
  ['a link', 'https://earshot.example/join#K7M2P9QX'],
  ['a network address', '192.168.4.21'],
  ['quoted input', '"Meet me at the door"'],
])("leaves %s out of an error's message", (_, secret) => {
  expect(lineFor(new Error(`Lost ${secret} again`))).toBe(
    'A dial failed: Error Lost … again',
  );
});

it('leaves out words for the user, which can name a person', () => {
  expect(lineFor(new UserFacingError('Remove Ben first.'))).not.toContain(
    'Ben',
  );
});

it('keeps the last 300 lines', () => {
  const log = newLog();
  const texts = Array.from({length: 400}, (_, number) => `Line ${number}`);

  texts.forEach(log.info);

  expect(log.read().lines.map(line => line.text)).toEqual(texts.slice(100));
});
