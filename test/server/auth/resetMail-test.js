import {randomUUID} from 'node:crypto';
import {text} from 'node:stream/consumers';
import {SMTPServer} from 'smtp-server';
import {smtpMailer} from '../../../server/auth/smtpMailer.js';
import {refusal, tallyStatuses} from '../support/answers.js';
import {atOnce, call, signUp} from '../support/client.js';
import {
  listenOnLoopback,
  serverForFile,
  startServer,
} from '../support/servers.js';

const server = serverForFile();

const forget = (target, {email}, requestId) =>
  call(target, 'POST /auth/password/forgot', {email, requestId});

const mailsTo = ({email}) => server.mails.filter(({to}) => to === email);

describe('asking for a code', () => {
  it('answers an unknown address as usual, and mails nothing', async () => {
    const stranger = {email: 'nobody@example.com'};

    expect(await forget(server, stranger)).toMatchObject({status: 200});
    expect(mailsTo(stranger)).toEqual([]);
  });

  it('mails once for a repeated request id', async () => {
    const user = await signUp(server);
    const requestId = randomUUID();
    await forget(server, user, requestId);

    await forget(server, user, requestId);

    expect(mailsTo(user)).toHaveLength(1);
  });

  it('mails on a repeat when the first mail failed', async () => {
    const sendMail = jest.fn().mockRejectedValueOnce(new Error('Away'));
    const mailing = await startServer({sendMail});
    const user = await signUp(mailing);
    const requestId = randomUUID();
    await forget(mailing, user, requestId);

    await forget(mailing, user, requestId);

    expect(sendMail).toHaveBeenCalledTimes(2);
  });

  it('cannot flood an inbox', async () => {
    const user = await signUp(server);

    const answers = await atOnce(8, () => forget(server, user));

    expect(tallyStatuses(answers)).toEqual({200: 5, 429: 3});
  });

  it('says so when mail is off', async () => {
    const mailless = await startServer({sendMail: null});

    expect(await forget(mailless, {email: 'ana@example.com'})).toMatchObject(
      refusal(409, 'mail_off'),
    );
  });
});

describe('over SMTP', () => {
  const serverWithMail = async handlers => {
    const smtp = new SMTPServer({
      authOptional: true,
      hideSTARTTLS: true,
      disableReverseLookup: true,
      ...handlers,
    });
    const port = await listenOnLoopback(smtp.server);
    return startServer({
      sendMail: smtpMailer({
        smtpUrl: `smtp://127.0.0.1:${port}`,
        mailFrom: 'no-reply@earshot.example',
      }),
    });
  };

  const refusingMail = {
    onRcptTo: ({address}, session, done) =>
      done(new Error(`No ${address} here`)),
  };

  it('delivers the code to that one address', async () => {
    const inbox = [];
    const mailing = await serverWithMail({
      onData: async (stream, {envelope}, done) => {
        const to = envelope.rcptTo.map(({address}) => address);
        inbox.push({to, source: await text(stream)});
        done();
      },
    });

    await forget(
      mailing,
      await signUp(mailing, {email: "o'hara+x@example.com"}),
    );

    expect(inbox).toEqual([
      {
        to: ["o'hara+x@example.com"],
        source: expect.stringMatching(/code is \d{8}/),
      },
    ]);
  });

  it('says so when the mail server refuses', async () => {
    const mailing = await serverWithMail(refusingMail);

    expect(await forget(mailing, await signUp(mailing))).toMatchObject(
      refusal(503, 'mail_failed'),
    );
  });

  it('logs a refusal without the address that it quotes', async () => {
    const mailing = await serverWithMail(refusingMail);
    const user = await signUp(mailing);

    await forget(mailing, user);

    expect(mailing.logLines.join('')).toContain('EENVELOPE');
    expect(mailing.logLines.join('')).not.toContain(user.email);
  });
});
