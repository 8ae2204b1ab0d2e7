import {randomUUID} from 'node:crypto';
import {ask} from './assistantSocket.js';
import {createAuthenticator} from './authenticator.js';
import {call, logIn} from './client.js';
import {organiseEvent} from './events.js';
import {QUESTION} from './helpPages.js';
import {registerPeerKey} from './moderation.js';
import {sampleAnchor, sampleProfile, sampleReport} from './samples.js';

// An account that has used everything that the server offers.
const busyAccount = async server => {
  const {organiser: user, event} = await organiseEvent(server);
  await logIn(server, user);
  await call(server, 'POST /auth/password/forgot', {email: user.email});
  await user.call('PUT /profile', sampleProfile(server));
  await user.call('POST /anchors', sampleAnchor(event));
  await user.call('POST /events/unlock', {code: event.code});
  await user.call('POST /events/matches', {
    eventId: event.id,
    receipt: randomUUID(),
  });
  await user.call('POST /reports', sampleReport());
  await registerPeerKey(user);
  await ask(server, user, QUESTION);

  const askToRegister = () => user.call('POST /auth/passkey/register/options');
  const {body: options} = await askToRegister();
  await user.call(
    'POST /auth/passkey/register',
    createAuthenticator().create(options, {origin: server.url}),
  );
  await askToRegister();
  return {user, event};
};

export {busyAccount};
