import {randomUUID} from 'node:crypto';
import {storedPublicEvents} from '../../src/storage/eventStorage';

const {initialValue, read, write} = storedPublicEvents;

const eventIn = group => ({eventId: `${group}-id`, name: 'Meet-up', tags: []});
const list = {version: 'one', resume: null, events: ['0a', '0b'].map(eventIn)};

const createRecords = (values = {}) => {
  const namesUnder = prefix =>
    Object.keys(values).filter(name => name.startsWith(prefix));
  return {
    values,
    namesUnder,
    read: name => values[name] ?? null,
    readMany: names => names.map(name => values[name] ?? null),
    write: changes => Object.assign(values, changes),
    removeUnder: prefix => namesUnder(prefix).map(name => delete values[name]),
  };
};

it('writes only the group of an event that has changed', async () => {
  const records = createRecords();
  const [first, second] = list.events;

  await write(
    records,
    {...list, events: [first, {...second, name: 'New'}]},
    list,
  );

  expect(records.namesUnder('publicEventGroup/')).toEqual([
    'publicEventGroup/0b',
  ]);
});

it('forgets its version when a group is lost, so that the next sync is whole', async () => {
  const records = createRecords();
  await write(records, list, initialValue);

  records.values['publicEventGroup/0b'] = null;

  expect(await read(records)).toEqual({
    ...initialValue,
    events: [eventIn('0a')],
  });
});

it('moves a list that version 1.0 stored into groups', async () => {
  const records = createRecords({
    publicEvents: {etag: 'W/"old"', count: 2},
    'publicEvents/0': list.events,
  });
  const released = await read(records);

  await write(records, {...released, version: 'one'}, released);

  expect(await read(records)).toEqual(list);
  expect(records.namesUnder('publicEvents/')).toEqual([]);
});

it("keeps each record of 50,000 events well under Android's limit on a value", async () => {
  const records = createRecords();
  const events = Array.from({length: 50000}, () => ({
    eventId: randomUUID(),
    name: 'Meet-up'.padEnd(200),
  }));

  await write(records, {...list, events}, initialValue);

  const sizes = Object.values(records.values).map(
    value => JSON.stringify(value).length,
  );
  expect(Math.max(...sizes)).toBeLessThan(200000);
});
