// quick-crypto's C++ objects, on node:crypto. Like them, these take and give
// whole ArrayBuffers.
import crypto from 'node:crypto';

const PUBLIC_KEY_TYPE = 1;

const toBytes = arrayBuffer => new Uint8Array(arrayBuffer);
const toArrayBuffer = bytes => Uint8Array.from(bytes).buffer;

const createDigest = () => {
  let digest;
  return {
    createHash: name => (digest = crypto.createHash(name)),
    createHmac: (name, key) => (digest = crypto.createHmac(name, toBytes(key))),
    update: data => digest.update(toBytes(data)),
    digest: () => toArrayBuffer(digest.digest()),
  };
};

const createCipher = ({isCipher, cipherType, cipherKey, iv, authTagLen}) => {
  const create = isCipher ? crypto.createCipheriv : crypto.createDecipheriv;
  const cipher = create(cipherType, toBytes(cipherKey), toBytes(iv), {
    authTagLength: authTagLen,
  });
  return {
    setAAD: data => cipher.setAAD(toBytes(data)),
    setAuthTag: tag => cipher.setAuthTag(toBytes(tag)),
    update: data => toArrayBuffer(cipher.update(toBytes(data))),
    final: () => toArrayBuffer(cipher.final()),
    getAuthTag: () => toArrayBuffer(cipher.getAuthTag()),
  };
};

const parsePrivateKey = der =>
  crypto.createPrivateKey({key: toBytes(der), format: 'der', type: 'pkcs8'});
const parsePublicKey = der =>
  crypto.createPublicKey({key: toBytes(der), format: 'der', type: 'spki'});

const createKeyHandle = () => {
  let der;
  let key;
  return {
    init: (keyType, data) => {
      der = data;
      key =
        keyType === PUBLIC_KEY_TYPE
          ? parsePublicKey(der)
          : parsePrivateKey(der);
      return true;
    },
    getAsymmetricKeyType: () => key.asymmetricKeyType,
    exportKey: () => der,
  };
};

const hybridObjects = {
  Utils: () => ({
    stringToBuffer: (text, encoding) =>
      toArrayBuffer(Buffer.from(text, encoding)),
  }),
  Hash: createDigest,
  Hmac: createDigest,
  KeyObjectHandle: createKeyHandle,
  CipherFactory: () => ({createCipher}),
  Cipher: () => ({getCipherInfo: name => crypto.getCipherInfo(name)}),
  Random: () => ({
    randomFillSync: (buffer, offset, size) =>
      crypto.randomFillSync(toBytes(buffer), offset, size).buffer,
  }),
  Hkdf: () => ({
    deriveKeySync: (name, key, salt, info, length) =>
      toArrayBuffer(
        toBytes(
          crypto.hkdfSync(name, ...[key, salt, info].map(toBytes), length),
        ),
      ),
  }),
  EdKeyPair: () => ({
    setCurve: () => {},
    diffieHellman: (privateDer, publicDer) =>
      toArrayBuffer(
        crypto.diffieHellman({
          privateKey: parsePrivateKey(privateDer),
          publicKey: parsePublicKey(publicDer),
        }),
      ),
  }),
};

const NitroModules = {
  createHybridObject: name => hybridObjects[name]?.() ?? {},
};

export {NitroModules};
