import {limits} from '@earshot/contract/limits';
import {createHash, sign} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {createDatabase, queryOnce} from '../../dev/database.js';
import released from '../fixtures/releasedDatabase.json';
import {newTestDatabaseUrl} from '../support/testServer.js';
import {refusal} from './support/answers.js';
import {ask} from './support/assistantSocket.js';
import {call, logIn, refresh, withSession} from './support/client.js';
import {QUESTION, helpPages} from './support/helpPages.js';
import {runScript, startServer} from './support/servers.js';
import {
  loopbackVariables,
  startScript,
  whenListening,
} from './support/startScript.js';

const DUMP = require.resolve('../fixtures/releasedDatabase.sql');
const {publicEvent, privateEvent} = released;

// Upgraded as an operator would do it: by starting today's server on it.
const upgradedUrl = newTestDatabaseUrl();
beforeAll(async () => {
  await createDatabase(upgradedUrl);
  await queryOnce(upgradedUrl, readFileSync(DUMP, 'utf8'));
  const main = startScript('main.js', loopbackVariables(upgradedUrl));
  await whenListening(main);
  await main.stop();
});

let server;
let attendee;
let organiser;
beforeEach(async () => {
  const databaseUrl = newTestDatabaseUrl();
  await createDatabase(databaseUrl, new URL(upgradedUrl).pathname.slice(1));
  server = await startServer({
    clock: {now: () => Date.parse(released.filledAt)},
    settings: {...released.settings, databaseUrl},
    assistant: {helpPages},
  });
  attendee = withSession(server, released.attendee);
  organiser = withSession(server, released.organiser);
});

const sha256 = data => createHash('sha256').update(data).digest();

// What a phone that still holds the released passkey would answer.
const answerWithPasskey = ({rpId, challenge}) => {
  const {id, userHandle, privateKey} = released.passkey;
  const origin = released.settings.publicUrl;
  const clientData = Buffer.from(
    JSON.stringify({type: 'webauthn.get', challenge, origin}),
  );
  const verifiedUserAndZeroCounter = Buffer.from([0x05, 0, 0, 0, 0]);
  const authData = Buffer.concat([sha256(rpId), verifiedUserAndZeroCounter]);
  const signed = Buffer.concat([authData, sha256(clientData)]);
  const signature = sign('sha256', signed, {key: privateKey, format: 'jwk'});
  return {
    id,
    rawId: id,
    type: 'public-key',
    response: {
      clientDataJSON: clientData.toString('base64url'),
      authenticatorData: authData.toString('base64url'),
      signature: signature.toString('base64url'),
      userHandle,
    },
  };
};

describe('a database that version 1.0.0 filled', () => {
  it('takes a password', async () => {
    const {body} = await logIn(server, attendee);

    expect(body).toMatchObject({userId: attendee.userId});
  });

  it('renews a session', async () => {
    const {body} = await refresh(server, attendee);

    expect(body).toMatchObject({userId: attendee.userId});
  });

  it('takes a passkey', async () => {
    const options = await call(server, 'POST /auth/passkey/login/options');
    const answer = answerWithPasskey(options.body);

    const {body} = await call(server, 'POST /auth/passkey/login', answer);

    expect(body).toMatchObject({userId: attendee.userId});
  });

  it('takes a reset code that was mailed before the upgrade', async () => {
    const {body} = await call(server, 'POST /auth/password/reset', {
      email: organiser.email,
      code: organiser.resetCode,
      password: 'a brand new password',
    });

    expect(body).toMatchObject({userId: organiser.userId});
  });

  it('has the profile', async () => {
    const {body} = await attendee.call('GET /profile');

    expect(body).toMatchObject(released.profile);
  });

  it('has the events, with their keys and anchors', async () => {
    const {body} = await organiser.call('GET /events');

    expect(body.events).toMatchObject(
      [privateEvent, publicEvent].map(({code: _, ...event}) => event),
    );
  });

  it('unlocks an event by its code', async () => {
    const {id, code, name, eventKey} = privateEvent;

    const {body} = await attendee.call('POST /events/unlock', {code});

    expect(body).toMatchObject({eventId: id, name, eventKey});
  });

  it('lists the public event and its beacon', async () => {
    const {id, name, eventKey, anchors} = publicEvent;

    const {body} = await attendee.call('GET /events/public');

    expect(body.events).toMatchObject([
      {eventId: id, name, eventKey, beaconIds: [anchors[0].id]},
    ]);
  });

  it('has the match count', async () => {
    const {body} = await organiser.call(`GET /events/${publicEvent.id}/stats`);

    expect(body).toEqual({matchCount: released.receipts.length});
  });

  it('still counts the question that was asked that day', async () => {
    expect(await ask(server, attendee, QUESTION)).toMatchObject({
      remaining: limits.questionsPerDay - 2,
    });
  });

  it('has the report', async () => {
    const {id, details, peerName, messages} = released.report;

    const {output} = await runScript('reports/printReports.js', {
      DATABASE_URL: server.databaseUrl,
    }).finished;

    for (const text of [id, details, peerName, messages[0].body]) {
      expect(output).toContain(text);
    }
  });

  it('keeps a deleted account from signing in', async () => {
    expect(await logIn(server, released.deleted)).toMatchObject(
      refusal(401, 'invalid_credentials'),
    );
  });

  it("keeps a deleted account's session ended", async () => {
    expect(await refresh(server, released.deleted)).toMatchObject({
      status: 401,
    });
  });
});
