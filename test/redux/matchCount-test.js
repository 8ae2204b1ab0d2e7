import {MINUTE} from '@earshot/contract/time';
import {selectUploads} from '../../src/redux/reducers/uploadReducer';
import {hostEvent} from '../server/support/events';
import {headlessRoomForEachTest} from '../support/headlessRoom';

const room = headlessRoomForEachTest();

let host;
beforeEach(async () => {
  host = await hostEvent(room);
});

const matchOffline = async count => {
  const phones = [];
  while (phones.length < count) {
    const phone = await room.addApp(`Guest ${phones.length}`);
    await phone.setIntent();
    phones.push(phone);
  }
  await room.wait(2 * MINUTE);
  return phones;
};

const restartOnline = async phones => {
  for (const phone of phones) {
    await phone.restart();
    await phone.setOnline(true);
  }
};

it('counts exactly for twenty phones that match offline, restart and report twice', async () => {
  const phones = await matchOffline(20);
  room.internet.intercept = ({call, pass}) =>
    call === 'POST /events/matches' ? pass().then(pass) : pass();

  await restartOnline(phones);

  const {body} = await host.organiser.call(
    `GET /events/${host.event.id}/stats`,
  );
  expect(body).toEqual({matchCount: (20 * 19) / 2});
});

it('drops the report of a match at an event that has been deleted', async () => {
  const phones = await matchOffline(2);
  await host.cancel();

  await restartOnline(phones);

  expect(room.internet.calls).toContain('POST /events/matches');
  expect(
    phones.flatMap(phone =>
      phone.select(state => selectUploads(state, 'receipts')),
    ),
  ).toEqual([]);
});
