import {DAY, SECOND} from '@earshot/contract/time';
import {TIMEOUT} from '../../src/api/http';
import {selectPublicEvents} from '../../src/redux/reducers/eventReducer';
import {addPublicEvents, organiseEvent} from '../server/support/events';
import {headlessRoomForEachTest} from '../support/headlessRoom';

const VENUE_BYTES_PER_SECOND = 500000 / 8;

const room = headlessRoomForEachTest();

let server, phone, pageSizes;
beforeEach(async () => {
  server = room.server;
  phone = await room.addApp('Ana');
});

// Notes the bytes that each page of the list takes on the wire.
const weighPages = async ({call, pass}) => {
  const answer = await pass();
  if (call === 'GET /events/public') {
    pageSizes.push(Number(answer.headers.get('content-length')));
  }
  return answer;
};

const sync = async (intercept = weighPages) => {
  pageSizes = [];
  room.internet.intercept = intercept;
  await phone.setOnline(true);
  await phone.setOnline(false);
};

const names = () => phone.select(selectPublicEvents).map(({name}) => name);

describe('with 10,000 public events', () => {
  let organiser, event;
  beforeEach(async () => {
    await addPublicEvents(server, 9999);
    ({organiser, event} = await organiseEvent(server));
    await sync();
  });

  it('gets them all, in pages that each come in time at 0.5 Mbit/s', () => {
    const slowest = (Math.max(...pageSizes) / VENUE_BYTES_PER_SECOND) * SECOND;

    expect(names()).toHaveLength(10000);
    expect(slowest).toBeLessThan(TIMEOUT / 10);
  });

  it('fetches under 5 kB for one edit', async () => {
    await organiser.call(`PUT /events/${event.id}`, {name: 'Makers Week'});

    await sync();

    expect(names()).toContain('Makers Week');
    expect(pageSizes).toHaveLength(1);
    expect(pageSizes[0]).toBeLessThan(5000);
  });
});

describe('a first sync that breaks off after one page', () => {
  beforeEach(async () => {
    await addPublicEvents(server, 600);
    await sync(request =>
      pageSizes.length > 0
        ? Promise.reject(new Error('Cut'))
        : weighPages(request),
    );
  });

  it('goes on from there after a restart', async () => {
    await phone.restart();

    await sync();

    expect(names()).toHaveLength(600);
    expect(pageSizes).toHaveLength(1);
  });

  it('does not miss a change to that page in the meantime', async () => {
    const [name] = names();
    await server.query('DELETE FROM events WHERE name = $1', [name]);

    await sync();
    await sync();

    expect(names()).toHaveLength(599);
    expect(names()).not.toContain(name);
  });
});

describe('a phone that has the list', () => {
  let organiser, event;
  beforeEach(async () => {
    await addPublicEvents(server, 50);
    ({organiser, event} = await organiseEvent(server));
    await sync();
  });

  it('still has it after a restart offline, without a deleted event', async () => {
    await organiser.call(`DELETE /events/${event.id}`);
    await sync();

    await phone.restart();

    expect(names()).toHaveLength(50);
    expect(names()).not.toContain(event.name);
  });

  it('drops the events that have ended', async () => {
    await room.clock.jump(3 * DAY);

    await sync();

    expect(names()).toEqual([]);
  });

  it('drops none because its own clock is a year fast', async () => {
    phone.system.clockOffset = 365 * DAY;
    await organiseEvent(server);

    await sync();

    expect(names()).toHaveLength(52);
  });

  it('drops an event that a restored backup does not have', async () => {
    await organiser.call(`DELETE /events/${event.id}`);
    await server.query('DELETE FROM event_changes WHERE event_id = $1', [
      event.id,
    ]);

    await sync();

    expect(names()).toHaveLength(50);
  });
});
