import {readdirSync} from 'node:fs';
import {createApi} from '../../../src/api/api';
import {appRoomForEachTest} from '../../support/appRoom';

// The network is cut after the server has acted, at each call that the app makes.
// A row of the table has:
//   name     the call's name in `api`
//   route    such as 'POST /events/:id/code'
//   outcome  what must hold in the end, as the test's title
//   prepare  is given the room, and resolves to `{phone}` and whatever else the
//            other steps need. They are given that, and `room`
//   act      makes the call, whose answer is lost
//   retry    what the user does once the network is back. The default is `act`,
//            and null means that the app must recover by itself
//   check    asserts the outcome
const ROWS = readdirSync(__dirname)
  .filter(file => file.endsWith('Rows.js'))
  .flatMap(file => Object.values(require(`./${file}`)).flat());

const room = appRoomForEachTest();

it('has a row for every call that the app makes', () => {
  const calls = Object.keys(createApi({server: {}}));

  expect(new Set(ROWS.map(({name}) => name))).toEqual(new Set(calls));
});

it.each(ROWS)(
  '$route, with its answer lost, $outcome',
  async ({route, prepare, act, retry = act, check}) => {
    const scene = {room, ...(await prepare(room))};
    room.internet.cutAfter(route);
    await act(scene);
    expect(room.internet.isCut).toBe(true);

    await scene.phone.setOnline(false);
    room.internet.restore();
    await scene.phone.setOnline(true);
    await retry?.(scene);

    await check(scene);
  },
);
