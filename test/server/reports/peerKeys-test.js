import {refusal} from '../support/answers.js';
import {call, signUp} from '../support/client.js';
import {
  newPhoneKey,
  peerKeyClaim,
  registerPeerKey,
} from '../support/moderation.js';
import {serverForFile} from '../support/servers.js';

const server = serverForFile();

const NO_PROOF = refusal(400, 'invalid_proof');

let owner;
let other;
let phoneKey;
beforeEach(async () => {
  owner = await signUp(server);
  other = await signUp(server);
  phoneKey = newPhoneKey();
});

const keysOf = async ({userId}) => {
  const rows = await server.query(
    'SELECT peer_key FROM peer_keys WHERE user_id = $1',
    [userId],
  );
  return rows.map(row => row.peer_key);
};

it('registers the key that other phones know this one by', async () => {
  await registerPeerKey(owner, phoneKey);

  expect(await keysOf(owner)).toEqual([phoneKey.peerKey]);
});

it('takes the same key again', async () => {
  await registerPeerKey(owner, phoneKey);

  expect(await registerPeerKey(owner, phoneKey)).toMatchObject({status: 200});
});

it('writes nothing for a repeat, which could be joined to a match receipt', async () => {
  const rowVersions = () =>
    server.query(
      'SELECT xmin::text FROM peer_keys UNION SELECT xmin::text FROM rate_limits ORDER BY 1',
    );
  await registerPeerKey(owner, phoneKey);
  const before = await rowVersions();

  await registerPeerKey(owner, phoneKey);

  expect(await rowVersions()).toEqual(before);
});

it("keeps an earlier phone's key when a new phone registers", async () => {
  await registerPeerKey(owner, phoneKey);

  await registerPeerKey(owner, newPhoneKey());

  expect(await keysOf(owner)).toHaveLength(2);
});

it('leaves a key with the first account, even if a second proves it', async () => {
  await registerPeerKey(owner, phoneKey);

  const answer = await registerPeerKey(other, phoneKey);

  expect(answer).toMatchObject(refusal(409, 'key_taken'));
  expect(await keysOf(owner)).toEqual([phoneKey.peerKey]);
});

it('refuses a public key that was only heard on air', async () => {
  const heard = {...newPhoneKey(), publicKey: phoneKey.publicKey};

  expect(await registerPeerKey(other, heard)).toMatchObject(NO_PROOF);
});

it('refuses a proof that was made for another account', async () => {
  const claim = await peerKeyClaim(owner, phoneKey);

  expect(await other.call('POST /peer-keys', claim)).toMatchObject(NO_PROOF);
});

it('refuses the key of zeros, whose shared secret anyone knows', async () => {
  const zeros = '00'.repeat(32);

  expect(
    await owner.call('POST /peer-keys', {publicKey: zeros, proof: zeros}),
  ).toMatchObject(NO_PROOF);
});

it.each(['publicKey', 'proof'])(
  'refuses a %s that is cut short',
  async field => {
    const claim = {...(await peerKeyClaim(owner, phoneKey)), [field]: 'ab'};

    expect(await owner.call('POST /peer-keys', claim)).toMatchObject(
      refusal(400, 'invalid_input', field),
    );
  },
);

it('refuses someone who is not signed in', async () => {
  const claim = await peerKeyClaim(owner, phoneKey);

  expect(await call(server, 'POST /peer-keys', claim)).toMatchObject(
    refusal(401, 'unauthorized'),
  );
});
