import {z} from 'zod';
import {requireUser} from '../auth/requireUser.js';
import {startSession} from '../auth/sessions.js';
import {limitByAddress} from '../rateLimits/rateLimits.js';
import {
  addPasskey,
  loginOptions,
  registrationOptions,
  userIdOfPasskey,
} from './passkeys.js';
import {androidAssociation, appleAssociation} from './relyingParty.js';

// WebAuthn allows an id of 1,023 bytes. The library checks everything else.
const credentialSchema = z.looseObject({
  id: z.string().regex(/^[\w-]{1,1364}$/, 'That is not a passkey.'),
  response: z.looseObject({}),
});

const passkeyRoutes = async (app, context) => {
  const byAddress = limitByAddress(context, 'signIn');
  const signedIn = [requireUser(context), byAddress];
  const schema = {body: credentialSchema};

  app.post('/auth/passkey/register/options', {onRequest: signedIn}, ({user}) =>
    registrationOptions(context, user),
  );

  app.post(
    '/auth/passkey/register',
    {onRequest: signedIn, schema},
    async ({user, body}) => {
      await addPasskey(context, user, body);
      return {};
    },
  );

  app.post('/auth/passkey/login/options', {onRequest: byAddress}, () =>
    loginOptions(context),
  );

  app.post(
    '/auth/passkey/login',
    {onRequest: byAddress, schema},
    async ({body}) =>
      startSession(context, await userIdOfPasskey(context, body)),
  );

  const associationFiles = {
    'assetlinks.json': androidAssociation(context.settings),
    'apple-app-site-association': appleAssociation(context.settings),
  };
  for (const [name, content] of Object.entries(associationFiles)) {
    if (content) {
      app.get(`/.well-known/${name}`, async () => content);
    }
  }
};

export {passkeyRoutes};
