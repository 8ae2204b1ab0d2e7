import {signIn, signOut, signUp} from '../../src/redux/actions/sessionActions';
import {
  selectSessionEnding,
  selectSessionStatus,
} from '../../src/redux/reducers/sessionReducer';
import {call, signupForm, suspend} from '../server/support/client';
import {headlessRoomForEachTest, storedNames} from '../support/headlessRoom';

const room = headlessRoomForEachTest();

let form;
let phone;
beforeEach(async () => {
  form = signupForm();
  phone = await room.addPhone('Ana');
  await phone.dispatch(signUp(form));
});

const serverSessions = () =>
  room.server.query(
    'SELECT FROM sessions JOIN users ON users.id = user_id WHERE email = $1',
    [form.email],
  );

it('wipes the phone at its next contact after a deletion on the web', async () => {
  await call(room.server, 'POST /delete-account', {
    ...form,
    confirmation: 'DELETE',
  });

  await phone.sync();

  expect(storedNames(phone)).toEqual([]);
});

describe.each([
  [
    'a restored database does not know the user',
    'expired',
    () => room.server.query('DELETE FROM users'),
  ],
  ['the account is suspended', 'suspended', () => suspend(room.server, form)],
])('when %s', (_, ending, changeServer) => {
  it('wipes nothing', async () => {
    const before = storedNames(phone);
    await changeServer();

    await phone.sync();

    expect(storedNames(phone)).toEqual(before);
  });

  it(`ends the session as ${ending}, and knows that after a restart`, async () => {
    await changeServer();
    await phone.sync();

    await phone.restart();

    expect(phone.select(selectSessionEnding)).toBe(ending);
  });
});

it('ends the session on the server on signing out', async () => {
  await phone.dispatch(signOut());

  expect(await serverSessions()).toHaveLength(0);
});

describe('a sign-out offline', () => {
  beforeEach(async () => {
    await phone.setOnline(false);
    await phone.dispatch(signOut());
  });

  it('reaches the server on reconnecting, even after a restart', async () => {
    await phone.restart();

    await phone.setOnline(true);

    expect(await serverSessions()).toHaveLength(0);
  });

  it('does not end the next session', async () => {
    await phone.setOnline(true);
    await phone.dispatch(signIn(form));

    await phone.sync();

    expect(phone.select(selectSessionStatus)).toBe('signedIn');
  });
});

it("ends a session that an iPhone's keystore kept over a reinstall", async () => {
  const [store] = Object.keys(phone.disk.contents.stores);
  await phone.disk.openKeyValue(store).clear();

  await phone.restart();

  expect(await serverSessions()).toHaveLength(0);
});
