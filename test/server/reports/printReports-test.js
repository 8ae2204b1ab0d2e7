import {signUp} from '../support/client.js';
import {organiseEvent} from '../support/events.js';
import {
  moderateOn,
  newPhoneKey,
  printReports,
  registerPeerKey,
} from '../support/moderation.js';
import {sampleProfile, sampleReport} from '../support/samples.js';
import {startServer} from '../support/servers.js';

let server;
let reporter;
beforeEach(async () => {
  server = await startServer();
  reporter = await signUp(server, {email: 'ana@example.com'});
});

const send = async changes => {
  const report = sampleReport(changes);
  await reporter.call('POST /reports', report);
  return report;
};

const printed = async (...args) => (await printReports(server, ...args)).output;

const signUpMax = async phoneKey => {
  const max = await signUp(server, {email: 'max@example.com'});
  await max.call('PUT /profile', sampleProfile(server, {displayName: 'Maxi'}));
  await registerPeerKey(max, phoneKey);
};

it('prints all that was reported of a person, and their account', async () => {
  const phoneKey = newPhoneKey();
  await signUpMax(phoneKey);

  const {id} = await send({peerKey: phoneKey.peerKey});

  expect((await printed()).trimEnd().split('\n')).toEqual([
    '2031-03-10T12:00:00.000Z  Harassment or threats',
    `  Report:   ${id}`,
    '  Status:   open',
    '  From:     "ana@example.com"',
    '  Details:  "Followed me round the hall."',
    '  About:    "Max Doe", "Investor"',
    `  Key:      ${phoneKey.peerKey}`,
    '  Account:  "max@example.com", now named "Maxi"',
    '  Messages: 1',
    '    reported: "I can see you"',
  ]);
});

it('names the account of a key that was registered after the report', async () => {
  const phoneKey = newPhoneKey();
  await send({peerKey: phoneKey.peerKey});

  await signUpMax(phoneKey);

  expect(await printed()).toContain('Account:  "max@example.com"');
});

it('names no account by its name alone', async () => {
  await signUpMax(newPhoneKey());

  await send({peerName: 'Maxi'});

  expect(await printed()).toContain('Account:  none');
});

it('says when the account is already suspended', async () => {
  const phoneKey = newPhoneKey();
  await signUpMax(phoneKey);
  await send({peerKey: phoneKey.peerKey});

  await moderateOn(server, 'suspend', 'max@example.com');

  expect(await printed()).toContain('suspended on 2031-03-10');
});

describe('a report of an event', () => {
  let organiser;
  let event;
  beforeEach(async () => {
    ({organiser, event} = await organiseEvent(server));
    await send({
      kind: 'event',
      reason: 'spam',
      eventId: event.id,
      text: 'Gala',
    });
  });

  it("gives the event's id and its present name", async () => {
    expect(await printed()).toContain(`${event.id}, now named "Makers Summit"`);
  });

  it('names the organiser, even after they delete the event', async () => {
    await organiser.call(`DELETE /events/${event.id}`);

    expect(await printed()).toContain(`Account:  "${organiser.email}"`);
  });
});

it('quotes a reported reply of the assistant', async () => {
  await send({kind: 'assistantReply', reason: 'misleading', text: 'Use GPS.'});

  expect(await printed()).toContain(`the assistant's reply "Use GPS."`);
});

it('lets no text start a line or turn one round', async () => {
  await send({details: 'a"\n  From: \u202Eb\u2028c'});

  expect(await printed()).toContain('"a\\"\\n  From: \\u202eb\\u2028c"');
});

describe('a resolved report', () => {
  beforeEach(async () => moderateOn(server, 'resolve', (await send()).id));

  it('is left out', async () => {
    expect(await printed()).toBe('No reports.\n');
  });

  it('is printed with --all', async () => {
    expect(await printed('--all')).toContain('resolved, kept until 2031-06-08');
  });
});

it('leaves out reports from before --since', async () => {
  await send();

  expect(await printReports(server, '--since', '2031-03-11')).toEqual({
    exitCode: 0,
    output: 'No reports.\n',
  });
});

it('says what --since takes', async () => {
  expect(await printReports(server, '--since', 'Monday')).toEqual({
    exitCode: 1,
    output: expect.stringContaining('--since takes a date'),
  });
});
