import {peerKeyProof} from '@earshot/contract/peerKey';
import {Buffer} from 'buffer';
import {hasStatus} from '../../api/apiErrors';
import {keepSynced} from './watchActions';

const registerPeerKey =
  ({userId, identity}) =>
  async (dispatch, getState, {api, crypto, log}) => {
    try {
      const serverKey = Buffer.from(await api.getServerKey(), 'hex');
      const sharedSecret = crypto.x25519(identity.privateKey, serverKey);
      await api.registerPeerKey({
        publicKey: identity.publicKey.toString('hex'),
        proof: peerKeyProof(crypto.hmac, sharedSecret, userId).toString('hex'),
      });
    } catch (error) {
      if (!hasStatus(error, 400, 404, 409)) {
        throw error;
      }
      // Neither the user nor another try can mend this.
      log.error('The server refused the peer key', error);
    }
  };

// Ties this phone's key to its account, so that a report about the key finds
// that account. Once at each launch, which also makes good a restored backup.
const startPeerKeyRegistration =
  () =>
  (dispatch, getState, {account}) => {
    const owner = {userId: account.userId(), identity: account.identity()};
    let isDone = false;
    dispatch(
      keepSynced('peer key', async () => {
        if (!isDone) {
          await dispatch(registerPeerKey(owner));
          isDone = true;
        }
      }),
    );
  };

export {startPeerKeyRegistration};
