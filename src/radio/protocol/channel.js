import {Buffer} from 'buffer';
import {newKeyPair, peerKeyOf} from '../../crypto/keys';
import {fromPeer} from '../link/linkErrors';
import {createHandshake} from './noise';
import {decodePacket, encodePacket} from './packets';

const PROLOGUE = Buffer.from('earshot 1');

// Runs the handshake on a link, and gives a channel of encrypted packets.
// `vetPeer(peerKey)` throws to stop as soon as the peer's key is known.
const openChannel = async ({crypto, identity}, {link, isDialler}, vetPeer) => {
  // The answering phone starts. That tells the dialler that its subscription is
  // live, and makes the dialler show its key first.
  const handshake = createHandshake(crypto, {
    isInitiator: !isDialler,
    prologue: PROLOGUE,
    staticKeys: identity,
    ephemeralKeys: newKeyPair(crypto),
  });
  const write = () => link.write(fromPeer(handshake.writeMessage));
  const read = async () => {
    const message = await link.read();
    fromPeer(() => handshake.readMessage(message));
  };

  if (isDialler) {
    await read();
  }
  write();
  await read();
  const publicKey = handshake.remoteStaticKey();
  const peerKey = peerKeyOf(crypto, publicKey);
  vetPeer(peerKey);
  if (!isDialler) {
    write();
  }

  const {encrypt, decrypt, hash} = handshake.finish();

  const send = (type, value, chatSeal) =>
    link.write(encrypt(encodePacket(type, value, chatSeal)));

  const receiveAny = async (types, chatSeal) => {
    const frame = await link.read();
    return fromPeer(() => decodePacket(decrypt(frame), types, chatSeal));
  };

  const receive = async type => (await receiveAny([type])).value;

  return {
    peerKey,
    publicKey: publicKey.toString('hex'),
    hasLowerKey: identity.ownKey < peerKey,
    handshakeHash: hash,
    send,
    receive,
    receiveAny,
    // Both sides send the same type at once.
    swap: (type, value) => {
      send(type, value);
      return receive(type);
    },
  };
};

export {openChannel};
