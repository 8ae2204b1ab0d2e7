import {readSettings} from '../../server/settings.js';
import {TEST_SECRET} from '../support/testServer.js';

const read = changes =>
  readSettings({
    DATABASE_URL: 'postgres://earshot@localhost/earshot',
    SERVER_SECRET: TEST_SECRET,
    PUBLIC_URL: 'https://earshot.example/',
    TRUSTED_PROXY: '127.0.0.1, 10.0.0.0/8',
    ...changes,
  });

it('needs only the database, the secret, the address and a way to TLS', () => {
  expect(read()).toEqual({
    databaseUrl: 'postgres://earshot@localhost/earshot',
    secret: TEST_SECRET,
    publicUrl: 'https://earshot.example',
    trustedProxy: ['127.0.0.1', '10.0.0.0/8'],
    host: '0.0.0.0',
    port: 8443,
    mailFrom: 'no-reply@earshot.example',
  });
});

it.each(['DATABASE_URL', 'SERVER_SECRET', 'PUBLIC_URL'])(
  'says when %s is missing',
  name => {
    expect(() => read({[name]: undefined})).toThrow(`${name} is not set.`);
  },
);

it.each([
  ['DATABASE_URL', 'mysql://localhost/earshot'],
  ['SERVER_SECRET', '0123456789abcdefghijklmnopqrstu'],
  ['SERVER_SECRET', 'a'.repeat(40)],
  ['PUBLIC_URL', 'http://earshot.example'],
  ['PUBLIC_URL', 'earshot.example'],
  ['PUBLIC_URL', 'https://earshot.example/api'],
  ['PORT', 'https'],
  ['PORT', '70000'],
  ['TRUSTED_PROXY', 'true'],
  ['TLS_CERT_FILE', '/no/such/file.pem'],
  ['SMTP_URL', 'mail.example.com'],
  ['SUPPORT_EMAIL', 'help@example.com?bcc=x'],
  ['ANDROID_CERT_SHA256', 'AB:CD'],
  ['APPLE_TEAM_ID', 'my team'],
  ['ASSISTANT_MODEL_URL', 'localhost:8080'],
])('names %s when it is %j', (name, value) => {
  expect(() => read({[name]: value})).toThrow(name);
});

it('refuses to serve plain http', () => {
  expect(() => read({TRUSTED_PROXY: undefined})).toThrow(
    /TLS_CERT_FILE.*TRUSTED_PROXY/,
  );
});

it('refuses TLS files that are not a certificate and its key', () => {
  expect(() =>
    read({TLS_CERT_FILE: __filename, TLS_KEY_FILE: __filename}),
  ).toThrow('PEM');
});

it('takes an empty variable for an unset one', () => {
  expect(read({SMTP_URL: ''}).smtpUrl).toBeUndefined();
});

it('takes several fingerprints, with or without colons', () => {
  const withColons = byte => Array(32).fill(byte).join(':');

  const {androidCertSha256} = read({
    ANDROID_CERT_SHA256: `${'ab'.repeat(32)}, ${withColons('CD')}`,
  });

  expect(androidCertSha256).toEqual([withColons('AB'), withColons('CD')]);
});
