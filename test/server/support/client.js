import {randomUUID} from 'node:crypto';

const PASSWORD = 'correct horse battery';

// `route` reads like 'POST /auth/login'. `raw` is a body to send as it stands.
const call = async (server, route, body, {headers, raw} = {}) => {
  const [method, path] = route.split(' ');
  const response = await fetch(`${server.url}${path}`, {
    method,
    headers: {'content-type': 'application/json', ...headers},
    body: raw ?? JSON.stringify(body),
  });
  const isJson = response.headers.get('content-type')?.includes('json');
  return {
    status: response.status,
    headers: Object.fromEntries(response.headers),
    body: await (isJson ? response.json() : response.text()),
  };
};

const withSession = (server, session) => ({
  ...session,
  call: (route, body, {headers, raw} = {}) =>
    call(server, route, body, {
      headers: {authorization: `Bearer ${session.accessToken}`, ...headers},
      raw,
    }),
});

const signupForm = changes => ({
  email: `${randomUUID()}@example.com`,
  password: PASSWORD,
  birthDate: '1990-05-17',
  ...changes,
});

const signUp = async (server, changes) => {
  const form = signupForm(changes);
  const {status, body} = await call(server, 'POST /auth/signup', form);
  if (status !== 200) {
    throw new Error(`Sign-up failed: ${body.message}`);
  }
  return withSession(server, {...form, ...body});
};

const signUpOrganiser = async server => {
  const organiser = await signUp(server);
  await organiser.call('POST /account/organiser');
  return organiser;
};

const logIn = (server, {email, password}) =>
  call(server, 'POST /auth/login', {email, password});

const refresh = (server, {refreshToken}) =>
  call(server, 'POST /auth/refresh', {refreshToken});

const lastResetCode = (server, {email}) =>
  server.mails.findLast(({to}) => to === email).text.match(/\d{8}/)[0];

const askForResetCode = async (server, {email}) => {
  await call(server, 'POST /auth/password/forgot', {email});
  return lastResetCode(server, {email});
};

const suspend = (server, {email}, reason = null) =>
  server.query(
    'UPDATE users SET suspended_at = now(), suspension_reason = $2 WHERE email = $1',
    [email, reason],
  );

const atOnce = (count, action) =>
  Promise.all(Array.from({length: count}, (_, index) => action(index)));

export {
  askForResetCode,
  atOnce,
  call,
  lastResetCode,
  logIn,
  refresh,
  signUp,
  signUpOrganiser,
  signupForm,
  suspend,
  withSession,
};
