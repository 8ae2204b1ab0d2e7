import {limits} from '@earshot/contract/limits';
import {refusal, tallyStatuses} from '../support/answers.js';
import {atOnce, signUp} from '../support/client.js';
import {sampleReport} from '../support/samples.js';
import {startServer} from '../support/servers.js';

const settings = {supportEmail: 'help@earshot.example'};

let server;
let reporter;
const setUp = async options => {
  server = await startServer({settings, ...options});
  reporter = await signUp(server);
};

const send = report => reporter.call('POST /reports', report);

describe('a report', () => {
  beforeEach(() => setUp());

  it('is stored once when it is sent twice', async () => {
    const report = sampleReport();

    await atOnce(2, () => send(report));

    expect(await server.query('SELECT id FROM reports')).toEqual([
      {id: report.id},
    ]);
  });

  it('can be as long as the limits allow', async () => {
    const message = {fromSelf: false, body: '🎧'.repeat(limits.messageLength)};
    const report = sampleReport({
      details: '🎧'.repeat(limits.reportDetailsLength),
      messages: Array(limits.reportedMessages).fill(message),
    });

    expect(await send(report)).toMatchObject({status: 200});
  });

  it('can quote a name and a headline that a profile may not have', async () => {
    const report = sampleReport({
      peerName: '\u3164',
      peerHeadline: 'Write to max@example.com',
    });

    expect(await send(report)).toMatchObject({status: 200});
  });

  it('needs a reason from the list', async () => {
    expect(await send(sampleReport({reason: 'dull'}))).toMatchObject(
      refusal(400, 'invalid_input', 'reason'),
    );
  });

  it('of an event needs its id', async () => {
    const report = sampleReport({kind: 'event', reason: 'spam', text: 'Gala'});

    expect(await send(report)).toMatchObject(
      refusal(400, 'invalid_input', 'eventId'),
    );
  });

  it('is refused after twenty in a day from one account', async () => {
    const answers = await atOnce(22, () => send(sampleReport()));

    expect(tallyStatuses(answers)).toEqual({200: 20, 429: 2});
  });

  it('uses up nothing more when it is sent again', async () => {
    const report = sampleReport();
    await send(report);

    await atOnce(20, () => send(report));

    expect(await send(sampleReport())).toMatchObject({status: 200});
  });
});

describe('the mail to support', () => {
  it("holds the report's id and none of its text", async () => {
    await setUp();
    const report = sampleReport();

    await send(report);

    expect(server.mails).toEqual([
      {
        to: 'help@earshot.example',
        subject: 'A new Earshot report',
        text: `Report ${report.id} is waiting. Read it on the server with: npm run reports`,
      },
    ]);
  });

  it('goes once for a report that is sent twice', async () => {
    await setUp();
    const report = sampleReport();

    await atOnce(2, () => send(report));

    expect(server.mails).toHaveLength(1);
  });

  it.each([
    ['is off', null],
    ['fails', () => Promise.reject(new Error('No route to host'))],
  ])('does not stop the report when mail %s', async (_, sendMail) => {
    await setUp({sendMail});

    expect(await send(sampleReport())).toMatchObject({status: 200});
  });
});
