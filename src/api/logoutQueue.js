import pLimit from 'p-limit';
import {nullOn} from './apiErrors';

const KEYSTORE_ITEM = 'pendingLogouts';

// The refresh tokens of sessions that have ended on this phone, kept until the
// server has ended them too. So signing out needs no connection.
const createLogoutQueue = ({keystore, postSignedOut}) => {
  const serially = pLimit(1);

  const read = async () =>
    (await keystore.read(KEYSTORE_ITEM))?.split(' ') ?? [];

  const update = change =>
    serially(async () => {
      const tokens = change(await read());
      await (tokens.length > 0
        ? keystore.write(KEYSTORE_ITEM, tokens.join(' '))
        : keystore.remove(KEYSTORE_ITEM));
    });

  return {
    add: refreshToken => update(tokens => [...tokens, refreshToken]),

    flush: async () => {
      for (const refreshToken of await read()) {
        // A token that the server no longer accepts has no session to end.
        await postSignedOut('/auth/logout', {refreshToken}).catch(nullOn(401));
        await update(tokens => tokens.filter(token => token !== refreshToken));
      }
    },
  };
};

export {createLogoutQueue};
