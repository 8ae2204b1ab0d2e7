import {createDisk} from '../../dev/standIns/disk';
import {openRecords} from '../../src/storage/records';
import {twoPhonesChatting} from '../support/radioRoom';
import {createTestCrypto} from '../support/testCrypto';

let disk, onDamaged, records, stored;
const crypto = createTestCrypto();
const open = () => openRecords({...disk, crypto}, 'ana', onDamaged);

beforeEach(async () => {
  disk = createDisk();
  onDamaged = jest.fn();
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

it('reads a record that was moved under another name as damaged', async () => {
  stored.other = stored.note;

  expect(await records.read('other', 'damaged')).toBe('damaged');
});

it('tells a missing record from a damaged one', async () => {
  expect(await records.read('other', 'damaged')).toBeNull();
});

it('refuses to read a record of a later format', async () => {
  stored.note = stored.note.replace('1:', '2:');

  await expect(records.read('note')).rejects.toMatchObject({reason: 'newer'});
});

describe('a damaged record', () => {
  beforeEach(() => {
    stored.note = '1:broken';
    return records.read('note');
  });

  it('is not reported again at the next launch', async () => {
    await (await open()).read('note');

    expect(onDamaged).toHaveBeenCalledTimes(1);
  });

  it('keeps its bytes when a new value takes its name', async () => {
    await records.write({note: 'New'});

    expect(Object.values(stored)).toContain('1:broken');
  });

  it('leaves nothing behind when it is removed', async () => {
    await records.removeUnder('note');

    expect(stored).toEqual({});
  });
});

it('says that the disk is full when it is', async () => {
  disk.faults.isFull = true;

  await expect(records.write({note: ''})).rejects.toThrow('Free some space');
});

it('keeps the cause of any other failed write, and blames no full disk', async () => {
  const cause = new Error('disk I/O error');
  disk.faults.afterWrite = () => {
    throw cause;
  };

  await expect(records.write({note: ''})).rejects.toMatchObject({
    cause,
    message: expect.not.stringContaining('space'),
  });
});

it('makes no new key while the keystore fails', async () => {
  const keys = {...disk.contents.keys};
  disk.faults.isKeystoreBroken = true;

  await expect(open()).rejects.toThrow('keystore');
  expect(disk.contents.keys).toEqual(keys);
});

it('makes no new key over old data when the key is missing', async () => {
  await disk.keystore.remove('earshot-ana');

  await expect(open()).rejects.toMatchObject({reason: 'keyMissing'});
});

it('takes no write once it is closed', async () => {
  await records.close();

  await expect(records.write({late: true})).rejects.toThrow('signed out');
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
