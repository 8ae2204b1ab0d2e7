import {z} from 'zod';
import {requireUser} from '../auth/requireUser.js';
import {startSession} from '../auth/sessions.js';
import {limitByAddress} from '../rateLimits/rateLimits.js';
import {associationRoutes} from './associationRoutes.js';
import {
  addPasskey,
  listPasskeys,
  loginOptions,
  registrationOptions,
  removePasskey,
  userIdOfPasskey,
} from './passkeys.js';

// WebAuthn allows an id of 1,023 bytes. The library checks everything else.
const idSchema = z.string().regex(/^[\w-]{1,1364}$/, 'That is not a passkey.');
const credentialSchema = z.looseObject({
  id: idSchema,
  response: z.looseObject({}),
});

const passkeyRoutes = async (app, context) => {
  const onRequest = requireUser(context);
  const countChallenge = limitByAddress(context, 'passkeyChallenge');
  const takesCredential = {
    schema: {body: credentialSchema},
    preHandler: limitByAddress(context, 'signIn'),
  };

  app.get('/auth/passkeys', {onRequest}, async ({user}) => ({
    passkeys: await listPasskeys(context, user),
  }));

  app.post(
    '/auth/passkey/register/options',
    {onRequest, preHandler: countChallenge},
    ({user}) => registrationOptions(context, user),
  );

  app.post(
    '/auth/passkey/register',
    {onRequest, ...takesCredential},
    async ({user, body}) => {
      await addPasskey(context, user, body);
      return {};
    },
  );

  // The id goes in the body, since it can be too long for a path.
  app.post(
    '/auth/passkey/remove',
    {onRequest, schema: {body: z.object({id: idSchema})}},
    async ({user, body}) => {
      await removePasskey(context, user, body.id);
      return {};
    },
  );

  app.post('/auth/passkey/login/options', {preHandler: countChallenge}, () =>
    loginOptions(context),
  );

  app.post('/auth/passkey/login', takesCredential, async ({body}) =>
    startSession(context, await userIdOfPasskey(context, body)),
  );

  app.register(associationRoutes, context.settings);
};

export {passkeyRoutes};
