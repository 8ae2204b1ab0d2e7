import {MINUTE} from '@earshot/contract/time';
import {text} from 'node:stream/consumers';
import {SMTPServer} from 'smtp-server';
import {smtpMailer} from '../../../server/auth/smtpMailer.js';
import {refusal, tallyStatuses} from '../support/answers.js';
import {atOnce, call, logIn, refresh, signUp} from '../support/client.js';
import {
  listenOnLoopback,
  serverForFile,
  startServer,
} from '../support/servers.js';
import {everythingKept} from '../support/tables.js';

const server = serverForFile();

const NEW_PASSWORD = 'a brand new password';
const WRONG_CODE = refusal(400, 'invalid_code', 'code');

const forget = (target, {email}) =>
  call(target, 'POST /auth/password/forgot', {email});

const mailsTo = ({email}) => server.mails.filter(({to}) => to === email);

const mailedCode = async user => {
  await forget(server, user);
  return mailsTo(user).at(-1).text.match(/\d{8}/)[0];
};

const reset = ({email}, code) =>
  call(server, 'POST /auth/password/reset', {
    email,
    code,
    password: NEW_PASSWORD,
  });

describe('a reset', () => {
  let user;
  let code;
  beforeEach(async () => {
    user = await signUp(server);
    code = await mailedCode(user);
  });

  it('signs the person in', async () => {
    const {body} = await reset(user, code);

    expect(await refresh(server, body)).toMatchObject({
      body: {userId: user.userId},
    });
  });

  it('replaces the password', async () => {
    await reset(user, code);

    expect(await logIn(server, user)).toMatchObject({status: 401});
    expect(
      await logIn(server, {...user, password: NEW_PASSWORD}),
    ).toMatchObject({status: 200});
  });

  it('ends the other sessions', async () => {
    await reset(user, code);

    expect(await refresh(server, user)).toMatchObject({status: 401});
    expect(await user.call('GET /events')).toMatchObject({status: 401});
  });

  it('leaves no session to someone who signs in at the same moment', async () => {
    const keepSigningIn = async (sessions = []) => {
      const {status, body} = await logIn(server, user);
      return status === 200 ? keepSigningIn([...sessions, body]) : sessions;
    };

    const [won] = await Promise.all([
      atOnce(5, () => keepSigningIn()),
      reset(user, code),
    ]);

    const answers = await Promise.all(
      won.flat().map(session => refresh(server, session)),
    );
    expect(answers.filter(({status}) => status === 200)).toEqual([]);
  });

  it('removes the passkeys', async () => {
    await server.query("INSERT INTO passkeys VALUES ('id', $1, '', 0)", [
      user.userId,
    ]);

    await reset(user, code);

    expect(await server.query('SELECT id FROM passkeys')).toEqual([]);
  });

  it('lifts a lock that wrong passwords caused', async () => {
    await atOnce(10, () => logIn(server, {...user, password: 'a wrong guess'}));

    await reset(user, code);

    expect(
      await logIn(server, {...user, password: NEW_PASSWORD}),
    ).toMatchObject({status: 200});
  });

  it('takes a code once', async () => {
    await reset(user, code);

    expect(await reset(user, code)).toMatchObject(WRONG_CODE);
  });

  it('refuses a code after 15 minutes', async () => {
    server.clock.advance(15 * MINUTE);

    expect(await reset(user, code)).toMatchObject(WRONG_CODE);
  });

  it('refuses a code once a newer one is sent', async () => {
    await mailedCode(user);

    expect(await reset(user, code)).toMatchObject(WRONG_CODE);
  });

  it("refuses another account's code", async () => {
    expect(await reset(await signUp(server), code)).toMatchObject(WRONG_CODE);
  });

  it('refuses even the right code after five guesses', async () => {
    await atOnce(5, index => reset(user, `0000000${index}`));

    expect(await reset(user, code)).toMatchObject(refusal(429, 'rate_limited'));
  });

  it('keeps no readable code', async () => {
    expect(await everythingKept(server)).not.toContain(code);
  });
});

describe('asking for a code', () => {
  it('answers an unknown address as usual, and mails nothing', async () => {
    const stranger = {email: 'nobody@example.com'};

    expect(await forget(server, stranger)).toMatchObject({status: 200});
    expect(mailsTo(stranger)).toEqual([]);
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
