import ipaddr from 'ipaddr.js';
import {readFileSync} from 'node:fs';
import {createSecureContext} from 'node:tls';
import {z} from 'zod';

const SECRET_LENGTH = 32;
const SECRET_VARIETY = 8;
const DEFAULT_PORT = 8443;

const urlOf = (protocol, error) => z.url({protocol, error, abort: true});

const httpsUrl = urlOf(/^https$/, 'must be an https:// address.');

const listOf = item =>
  z
    .string()
    .transform(text => text.split(',').map(part => part.trim()))
    .pipe(z.array(item));

const fileContents = z.string().transform((file, context) => {
  try {
    return readFileSync(file);
  } catch (error) {
    context.addIssue(`names a file that cannot be read (${error.code}).`);
    return z.NEVER;
  }
});

const proxyAddress = z
  .string()
  .refine(
    text => ipaddr.isValid(text) || ipaddr.isValidCIDR(text),
    'must be IP addresses or ranges, such as 127.0.0.1 or 10.0.0.0/8.',
  );

// Google wants upper case with colons. keytool prints that, and apksigner does not.
const fingerprint = z
  .string()
  .overwrite(text => text.replaceAll(':', '').toUpperCase())
  .regex(/^[0-9A-F]{64}$/, 'must be SHA-256 fingerprints in hex.')
  .transform(hex => hex.match(/../g).join(':'));

const emailAddress = z.email('must be an e-mail address.');

const databaseVariables = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must be a postgres:// address.'),
});

const serverVariables = databaseVariables.extend({
  SERVER_SECRET: z
    .string()
    .refine(
      text =>
        text.length >= SECRET_LENGTH && new Set(text).size >= SECRET_VARIETY,
      `must be at least ${SECRET_LENGTH} random characters. Try: openssl rand -hex 32`,
    ),
  PUBLIC_URL: httpsUrl.refine(
    text => new URL(text).pathname === '/',
    'must have no path.',
  ),
  HOST: z.string().default('0.0.0.0'),
  PORT: z
    .string()
    .refine(
      text => /^\d+$/.test(text) && Number(text) <= 65535,
      'must be a port number.',
    )
    .transform(Number)
    .default(DEFAULT_PORT),
  TLS_CERT_FILE: fileContents.optional(),
  TLS_KEY_FILE: fileContents.optional(),
  TRUSTED_PROXY: listOf(proxyAddress).optional(),
  SMTP_URL: urlOf(
    /^smtps?$/,
    'must be an smtp:// or smtps:// address.',
  ).optional(),
  MAIL_FROM: emailAddress.optional(),
  SUPPORT_EMAIL: emailAddress.optional(),
  ANDROID_CERT_SHA256: listOf(fingerprint).optional(),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}$/, 'must be 10 capital letters and digits.')
    .optional(),
  APP_STORE_URL: httpsUrl.optional(),
  PLAY_STORE_URL: httpsUrl.optional(),
  ASSISTANT_MODEL_URL: urlOf(
    /^https?$/,
    'must be an http:// or https:// address.',
  ).optional(),
  ASSISTANT_MODEL_NAME: z.string().optional(),
  ASSISTANT_MODEL_KEY: z.string().optional(),
});

// An empty variable counts as unset. No message repeats a value.
const parseVariables = (schema, environment) => {
  const given = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value),
  );
  const {data, error} = schema.safeParse(given);
  if (error) {
    const problems = error.issues.map(
      ({path: [name], message}) =>
        `${name} ${given[name] ? message : 'is not set.'}`,
    );
    throw new Error(problems.join('\n'));
  }
  return data;
};

const readTls = ({TLS_CERT_FILE: cert, TLS_KEY_FILE: key, TRUSTED_PROXY}) => {
  if (TRUSTED_PROXY && !cert && !key) {
    return undefined;
  }
  if (!cert || !key) {
    throw new Error(
      'Set both TLS_CERT_FILE and TLS_KEY_FILE, or set TRUSTED_PROXY to the proxy that serves TLS.',
    );
  }
  try {
    createSecureContext({cert, key});
  } catch (cause) {
    throw new Error(
      'TLS_CERT_FILE and TLS_KEY_FILE must be a certificate and its key, in PEM.',
      {cause},
    );
  }
  return {cert, key};
};

const readSettings = environment => {
  const variables = parseVariables(serverVariables, environment);
  const publicUrl = new URL(variables.PUBLIC_URL);
  return {
    databaseUrl: variables.DATABASE_URL,
    secret: variables.SERVER_SECRET,
    publicUrl: publicUrl.origin,
    host: variables.HOST,
    port: variables.PORT,
    tls: readTls(variables),
    trustedProxy: variables.TRUSTED_PROXY,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM ?? `no-reply@${publicUrl.hostname}`,
    supportEmail: variables.SUPPORT_EMAIL,
    androidCertSha256: variables.ANDROID_CERT_SHA256,
    appleTeamId: variables.APPLE_TEAM_ID,
    appStoreUrl: variables.APP_STORE_URL,
    playStoreUrl: variables.PLAY_STORE_URL,
    modelUrl: variables.ASSISTANT_MODEL_URL,
    modelName: variables.ASSISTANT_MODEL_NAME,
    modelKey: variables.ASSISTANT_MODEL_KEY,
  };
};

const readDatabaseUrl = environment =>
  parseVariables(databaseVariables, environment).DATABASE_URL;

export {readDatabaseUrl, readSettings};
