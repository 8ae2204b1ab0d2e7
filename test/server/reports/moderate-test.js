import {limits} from '@earshot/contract/limits';
import {DAY} from '@earshot/contract/time';
import {randomUUID} from 'node:crypto';
import {deleteExpiredRows} from '../../../server/database/deleteExpiredRows.js';
import {refusal} from '../support/answers.js';
import {call, logIn, refresh, signUp, signupForm} from '../support/client.js';
import {organiseEvent} from '../support/events.js';
import {moderateOn, withDatabaseOf} from '../support/moderation.js';
import {sampleReport} from '../support/samples.js';
import {runScript, serverForFile} from '../support/servers.js';

const server = serverForFile();

const SUSPENDED = refusal(403, 'account_suspended');

const moderate = (...words) => moderateOn(server, ...words);

let organiser;
let event;
let attendee;
const setUp = async () => {
  ({organiser, event} = await organiseEvent(server));
  attendee = await signUp(server);
};

const unlock = () => attendee.call('POST /events/unlock', {code: event.code});

describe('suspend', () => {
  beforeEach(setUp);

  it('runs with only DATABASE_URL', async () => {
    const script = runScript(
      'moderation/moderate.js',
      {DATABASE_URL: server.databaseUrl},
      ['suspend', organiser.email],
    );

    expect(await script.finished).toMatchObject({exitCode: 0});
    expect(await organiser.call('GET /events')).toMatchObject(SUSPENDED);
  });

  it('takes the address in any letter case', async () => {
    await moderate('suspend', ` ${organiser.email.toUpperCase()}`);

    expect(await logIn(server, organiser)).toMatchObject(SUSPENDED);
  });

  it('tells the person why', async () => {
    await moderate('suspend', organiser.email, 'Threats', 'in', 'a', 'chat');

    const {body} = await logIn(server, organiser);

    expect(body.message).toContain('Threats in a chat');
  });

  it('keeps the address taken', async () => {
    await moderate('suspend', organiser.email);
    const form = signupForm({
      email: organiser.email,
      password: 'another password',
    });

    expect(await call(server, 'POST /auth/signup', form)).toMatchObject(
      refusal(409, 'email_taken'),
    );
  });

  it('hides the events', async () => {
    await moderate('suspend', organiser.email);

    expect(await unlock()).toMatchObject({status: 404});
  });

  it('leaves everyone else signed in', async () => {
    await moderate('suspend', organiser.email);

    expect(await refresh(server, attendee)).toMatchObject({status: 200});
  });
});

describe('restore', () => {
  beforeEach(async () => {
    await setUp();
    await moderate('suspend', organiser.email);
    await moderate('restore', organiser.email);
  });

  it('lets the person sign in again', async () => {
    expect(await logIn(server, organiser)).toMatchObject({status: 200});
  });

  it('brings the events back', async () => {
    expect(await unlock()).toMatchObject({body: {eventId: event.id}});
  });

  it('leaves the old sessions ended', async () => {
    expect(await refresh(server, organiser)).toMatchObject(
      refusal(401, 'unauthorized'),
    );
  });
});

it('remove-event deletes the event', async () => {
  await setUp();

  await moderate('remove-event', event.id);

  expect(await organiser.call('GET /events')).toMatchObject({
    body: {events: []},
  });
});

describe('resolve', () => {
  let report;
  beforeEach(async () => {
    report = sampleReport();
    await (await signUp(server)).call('POST /reports', report);
  });

  const isKeptAfter = async days => {
    server.clock.advance(days * DAY);
    await withDatabaseOf(server, deleteExpiredRows);
    const rows = await server.query('SELECT FROM reports WHERE id = $1', [
      report.id,
    ]);
    return rows.length > 0;
  };

  it('has the report deleted after the stated time, and no sooner', async () => {
    await moderate('resolve', report.id);

    expect(await isKeptAfter(limits.resolvedReportDays - 1)).toBe(true);
    expect(await isKeptAfter(1)).toBe(false);
  });

  it('is needed before a report is ever deleted', async () => {
    expect(await isKeptAfter(10 * limits.resolvedReportDays)).toBe(true);
  });
});

it.each([
  ['no command', [], 'Use one of these'],
  ['an unknown command', ['toString', 'max@example.com'], 'Use one of these'],
  ['two reports', ['resolve', randomUUID(), randomUUID()], 'Use one of these'],
  [
    'two addresses',
    ['suspend', 'a@example.com', 'b@example.com'],
    'one address at a time',
  ],
  ['a name for an address', ['suspend', 'Max'], 'Enter an e-mail address'],
  ['an unknown address', ['suspend', 'no@example.com'], 'No account has'],
  ['a word for an id', ['resolve', 'latest'], 'That is not an id'],
  ['an unknown report', ['resolve', randomUUID()], 'No report has'],
  ['an unknown event', ['remove-event', randomUUID()], 'No event has'],
])('says what is wrong with %s', async (_, words, complaint) => {
  await expect(moderate(...words)).rejects.toThrow(complaint);
});

it('does not claim to restore an account that is not suspended', async () => {
  const {email} = await signUp(server);

  await expect(moderateOn(server, 'restore', email)).rejects.toThrow(
    'No suspended account',
  );
});
