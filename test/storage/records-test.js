import {createDisk} from '../../dev/standIns/disk';
import {storedPublicEvents} from '../../src/storage/eventStorage';
import {MissingKeyError, openRecords} from '../../src/storage/records';
import {twoPhonesChatting} from '../support/radioRoom';
import {createTestCrypto} from '../support/testCrypto';

let disk, onUnreadable, records, stored;
const crypto = createTestCrypto();
const open = () => openRecords({...disk, crypto}, 'ana', onUnreadable);

beforeEach(async () => {
  disk = createDisk();
  onUnreadable = jest.fn();
  records = await open();
  stored = disk.contents.stores['earshot-ana'];
  await records.write({note: 'Between us'});
});

it('stores no readable text', () => {
  expect(
    Buffer.from(stored.note.slice(2), 'base64').includes('Between us'),
  ).toBe(false);
});

it('marks each record with its format version', () => {
  expect(stored.note).toMatch(/^1:/);
});

it.each([
  ['from an unknown format', () => stored.note.replace('1:', '2:'), 'note'],
  ['that was moved under another name', () => stored.note, 'other'],
])('reports a record %s as unreadable', async (_, tamper, name) => {
  stored[name] = tamper();

  expect(await records.read(name)).toBeNull();
  expect(onUnreadable).toHaveBeenCalled();
});

it('makes no new key while the keystore fails', async () => {
  const keys = {...disk.contents.keys};
  disk.faults.isKeystoreBroken = true;

  await expect(open()).rejects.toThrow('keystore');
  expect(disk.contents.keys).toEqual(keys);
});

it('makes no new key over old data when the key is missing', async () => {
  await disk.keystore.remove('earshot-ana');

  await expect(open()).rejects.toThrow(MissingKeyError);
});

it('takes no write once it is closed', async () => {
  await records.close();

  await expect(records.write({late: true})).rejects.toThrow('signed out');
});

describe('a public list of 50,000 events', () => {
  const events = Array.from({length: 50000}, (_, number) => ({
    name: `Meet-up ${number}`.padEnd(200),
  }));
  beforeEach(() => storedPublicEvents.write(records, {etag: 'tag', events}));

  it("stays well under Android's limit on a value", () => {
    expect(
      Math.max(...Object.values(stored).map(text => text.length)),
    ).toBeLessThan(200000);
  });

  it('is fetched afresh when one of its pages is lost', async () => {
    delete stored['publicEvents/3'];

    expect((await storedPublicEvents.read(records)).etag).toBeNull();
  });
});

it('writes only the message and its match when a message is sent', async () => {
  const {room, ana, ben} = await twoPhonesChatting();
  await ana.send(ben, 'First');
  await room.settle();
  const [onDisk] = Object.values(ana.phone.disk.contents.stores);
  const before = {...onDisk};

  await ana.send(ben, 'Second');

  const written = Object.keys(onDisk).filter(
    name => onDisk[name] !== before[name],
  );
  expect(written).toEqual([`match/${ben.key}`, `chat/${ben.key}/message/1`]);
});
