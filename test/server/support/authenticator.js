import {isoCBOR} from '@simplewebauthn/server/helpers';
import {
  X509Certificate,
  createHash,
  generateKeyPairSync,
  randomBytes,
  sign,
} from 'node:crypto';

const USER_PRESENT = 0x01;
const USER_VERIFIED = 0x04;
const HAS_CREDENTIAL = 0x40;

const sha256 = data => createHash('sha256').update(data).digest();
const base64url = bytes => Buffer.from(bytes).toString('base64url');

// An EC2 key on P-256 for ES256, under COSE's numbered labels.
const coseKey = publicKey => {
  const {x, y} = publicKey.export({format: 'jwk'});
  return isoCBOR.encode(
    new Map([
      [1, 2],
      [3, -7],
      [-1, 1],
      [-2, Buffer.from(x, 'base64url')],
      [-3, Buffer.from(y, 'base64url')],
    ]),
  );
};

// One passkey in software. Unlike a browser's, it can speak from an app's
// origin. Like a phone's, its counter stays at zero.
const createAuthenticator = () => {
  const {publicKey, privateKey} = generateKeyPairSync('ec', {
    namedCurve: 'P-256',
  });
  const id = randomBytes(16);
  let userHandle;

  const header = (rpId, flags) =>
    Buffer.concat([sha256(rpId), Buffer.from([flags, 0, 0, 0, 0])]);

  const signOver = (authData, clientData, key = privateKey) =>
    sign('sha256', Buffer.concat([authData, sha256(clientData)]), key);

  const credential = response => ({
    id: base64url(id),
    rawId: base64url(id),
    type: 'public-key',
    response,
  });

  // A packed attestation is signed by `maker`, a certificate and its key in PEM,
  // or else by the passkey itself.
  const create = (
    {rp, user, challenge},
    {origin, crossOrigin, fmt = 'none', maker},
  ) => {
    userHandle = user?.id;
    const clientData = JSON.stringify({
      type: 'webauthn.create',
      challenge,
      origin,
      crossOrigin,
    });
    const authData = Buffer.concat([
      header(rp.id, USER_PRESENT + USER_VERIFIED + HAS_CREDENTIAL),
      Buffer.alloc(16),
      Buffer.from([0, id.length]),
      id,
      coseKey(publicKey),
    ]);
    const packed = {
      alg: -7,
      sig: signOver(authData, clientData, maker?.private),
      ...(maker && {x5c: [new X509Certificate(maker.cert).raw]}),
    };
    const statement = fmt === 'packed' ? packed : {};
    const attestation = {
      fmt,
      attStmt: new Map(Object.entries(statement)),
      authData,
    };
    return credential({
      clientDataJSON: base64url(clientData),
      attestationObject: base64url(
        isoCBOR.encode(new Map(Object.entries(attestation))),
      ),
    });
  };

  const get = ({rpId, challenge}, {origin, crossOrigin, isVerified = true}) => {
    const clientData = JSON.stringify({
      type: 'webauthn.get',
      challenge,
      origin,
      crossOrigin,
    });
    const authData = header(
      rpId,
      USER_PRESENT + (isVerified ? USER_VERIFIED : 0),
    );
    return credential({
      clientDataJSON: base64url(clientData),
      authenticatorData: base64url(authData),
      signature: base64url(signOver(authData, clientData)),
      userHandle,
    });
  };

  return {create, get};
};

export {createAuthenticator};
