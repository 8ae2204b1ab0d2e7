import {DAY, MINUTE} from '@earshot/contract/time';
import {launchHeadless} from '../../dev/standIns/headlessApp';
import {createSimulatedPhone} from '../../dev/standIns/simulatedPhone';
import {saveIntent} from '../../src/redux/actions/intentActions';
import {askForBluetooth} from '../../src/redux/actions/preferenceActions';
import {saveProfile} from '../../src/redux/actions/profileActions';
import {signUp} from '../../src/redux/actions/sessionActions';
import {selectUploads} from '../../src/redux/reducers/uploadReducer';
import {atOnce, signupForm} from '../server/support/client';
import {organiseEvent} from '../server/support/events';
import {createRadioRoom} from '../support/radioRoom';
import {createTestCrypto} from '../support/testCrypto';
import {createTestInternet} from '../support/testInternet';
import {startTestServer} from '../support/testServer';

const BEACON_ID = 'a1b2c3d4e5f6';
const PROFILE = {
  displayName: 'Guest',
  headline: '',
  interests: [],
  contactEmail: null,
  contactPhone: null,
};

let room, server, internet, organiser, event;
beforeEach(async () => {
  room = createRadioRoom();
  internet = createTestInternet();
  server = await startTestServer({clock: room.clock});
  const now = room.clock.now();
  const times = {startsAt: new Date(now), endsAt: new Date(now + DAY)};
  ({organiser, event} = await organiseEvent(server, {
    ...times,
    isPrivate: false,
  }));
  const {body} = await organiser.call('POST /anchors', {
    id: BEACON_ID,
    eventId: event.id,
    label: 'Hall',
  });
  room.air.addBeacon({beaconId: BEACON_ID, namespace: body.namespace});
});
afterEach(() => server.close());

const arriveAndGoOffline = async number => {
  const phone = createSimulatedPhone(room);
  const surroundings = {
    crypto: createTestCrypto(number),
    serverUrl: server.url,
    internet,
  };
  const {dispatch} = await launchHeadless(phone, surroundings);
  await dispatch(signUp(signupForm()));
  await dispatch(saveProfile(PROFILE));
  await dispatch(askForBluetooth());
  await internet.whenQuiet();
  phone.setOnline(false);
  await dispatch(saveIntent({labels: ['ai'], hours: 2}));

  return () => {
    phone.kill();
    phone.setOnline(true);
    return launchHeadless(phone, surroundings);
  };
};

const restartOnline = async restarts => {
  const stores = await Promise.all(restarts.map(restart => restart()));
  await internet.whenQuiet();
  return stores;
};

it('counts exactly for twenty phones that match offline, restart and report twice', async () => {
  const restarts = await atOnce(20, arriveAndGoOffline);
  await room.wait(2 * MINUTE);
  internet.intercept = ({call, pass}) =>
    call.endsWith('/matches') ? pass().then(pass) : pass();

  await restartOnline(restarts);

  const {body} = await organiser.call(`GET /events/${event.id}/stats`);
  expect(body).toEqual({matchCount: (20 * 19) / 2});
});

it('drops the report of a match at an event that has been deleted', async () => {
  const restarts = await atOnce(2, arriveAndGoOffline);
  await room.settle();
  await organiser.call(`DELETE /events/${event.id}`);

  const stores = await restartOnline(restarts);

  expect(internet.calls).toContain('POST /events/matches');
  expect(
    stores.flatMap(store => selectUploads(store.getState(), 'receipts')),
  ).toEqual([]);
});
