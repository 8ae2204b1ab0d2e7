import {userOfAccessToken} from './sessions.js';

// An onRequest hook that sets `request.user` or refuses the call.
const requireUser = context => async request => {
  const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
  request.user = await userOfAccessToken(context, token);
};

export {requireUser};
