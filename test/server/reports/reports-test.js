import {limits} from '@earshot/contract/limits';
import {refusal, tallyStatuses} from '../support/answers.js';
import {atOnce, signUp} from '../support/client.js';
import {sampleReport} from '../support/samples.js';
import {runScript, startServer} from '../support/servers.js';

let server;
let reporter;
beforeEach(async () => {
  server = await startServer();
  reporter = await signUp(server, {email: 'ana@example.com'});
});

const send = report => reporter.call('POST /reports', report);

const printReports = (...args) =>
  runScript('reports/printReports.js', {DATABASE_URL: server.databaseUrl}, args)
    .finished;

it('stores a report that is sent twice once', async () => {
  const report = sampleReport();

  await atOnce(2, () => send(report));

  expect(await server.query('SELECT id FROM reports')).toEqual([
    {id: report.id},
  ]);
});

it('takes the longest report that the limits allow', async () => {
  const message = {fromSelf: false, body: '🎧'.repeat(limits.messageLength)};
  const report = sampleReport({
    details: '🎧'.repeat(limits.reportDetailsLength),
    messages: Array(limits.reportedMessages).fill(message),
  });

  expect(await send(report)).toMatchObject({status: 200});
});

it('refuses a reason that is not on the list', async () => {
  expect(await send(sampleReport({reason: 'dull'}))).toMatchObject(
    refusal(400, 'invalid_input', 'reason'),
  );
});

it('takes twenty reports a day from one account', async () => {
  const answers = await atOnce(22, () => send(sampleReport()));

  expect(tallyStatuses(answers)).toEqual({200: 20, 429: 2});
});

describe("the operator's command", () => {
  it('prints all that was reported', async () => {
    const report = sampleReport();
    await send(report);

    const {output} = await printReports();

    expect(output.trimEnd().split('\n')).toEqual([
      '2031-03-10T12:00:00.000Z  Harassment or threats',
      `  Report:   ${report.id}`,
      '  From:     "ana@example.com"',
      '  About:    "Max Doe", "Investor"',
      `  Key:      ${report.peerKey}`,
      '  Details:  "Followed me round the hall."',
      '  Messages: 1',
      '    reported: "I can see you"',
    ]);
  });

  it('lets no text start a line or turn one round', async () => {
    await send(sampleReport({details: 'a"\n  From: \u202Eb\u2028c'}));

    const {output} = await printReports();

    expect(output).toContain('"a\\"\\n  From: \\u202eb\\u2028c"');
  });

  it('leaves out reports from before --since', async () => {
    await send(sampleReport());

    expect(await printReports('--since', '2031-03-11')).toEqual({
      exitCode: 0,
      output: 'No reports.\n',
    });
  });

  it('says what --since takes', async () => {
    expect(await printReports('--since', 'Monday')).toEqual({
      exitCode: 1,
      output: expect.stringContaining('--since takes a date'),
    });
  });
});
