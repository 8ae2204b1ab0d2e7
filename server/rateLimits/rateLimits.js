import {MINUTE, SECOND} from '@earshot/contract/time';
import ipaddr from 'ipaddr.js';
import {Refusal} from '../http/refusals.js';
import {keyedHash} from '../keys.js';
import {rateLimitRules} from './rules.js';

const rateLimited = wait => {
  const minutes = Math.ceil(wait / MINUTE);
  const when = minutes > 1 ? `in ${minutes} minutes` : 'in a minute';
  return new Refusal(
    429,
    'rate_limited',
    `Too many tries. Try again ${minutes > 60 ? 'later' : when}.`,
    {headers: {'retry-after': Math.ceil(wait / SECOND)}},
  );
};

// Counts one try by this subject, and refuses it if it is one too many.
const countTry = async ({database, clock, keys}, rule, subject) => {
  const {max, window} = rateLimitRules[rule];
  const now = clock.now();
  const subjectHash = keyedHash(keys.rateLimit, subject);
  const counted = await database.queryOne(
    `INSERT INTO rate_limits AS held VALUES ($1, $2, 1, $3)
     ON CONFLICT (subject_hash, rule) DO UPDATE SET
       used = CASE WHEN held.expires_at <= $4 THEN 1 ELSE held.used + 1 END,
       expires_at = CASE WHEN held.expires_at <= $4 THEN $3 ELSE held.expires_at END
     WHERE held.expires_at <= $4 OR held.used < $5
     RETURNING used`,
    [subjectHash, rule, new Date(now + window), new Date(now), max],
  );
  if (!counted) {
    const full = await database.queryOne(
      'SELECT expires_at FROM rate_limits WHERE subject_hash = $1 AND rule = $2',
      [subjectHash, rule],
    );
    throw rateLimited(full ? full.expires_at - now : 0);
  }
};

const uncountTry = ({database, keys}, rule, subject) =>
  database.query(
    `UPDATE rate_limits SET used = used - 1
     WHERE subject_hash = $1 AND rule = $2 AND used > 0`,
    [keyedHash(keys.rateLimit, subject), rule],
  );

// Only a guess that finds nothing stays counted: not a right one, nor one that
// we failed to check. It is counted first, so that guesses sent together cannot
// all pass before any has failed.
const limitGuesses = async (context, rule, subject, guess) => {
  await countTry(context, rule, subject);
  const found = await guess().catch(async error => {
    await uncountTry(context, rule, subject);
    throw error;
  });
  if (found) {
    await uncountTry(context, rule, subject);
  }
  return found;
};

const forgetTries = ({database, keys}, subject) =>
  database.query('DELETE FROM rate_limits WHERE subject_hash = $1', [
    keyedHash(keys.rateLimit, subject),
  ]);

// One IPv6 customer holds a whole /64.
const networkOf = (ip = '') => {
  if (!ipaddr.isValid(ip)) {
    return ip;
  }
  const address = ipaddr.process(ip);
  return address.kind() === 'ipv6'
    ? address.parts.slice(0, 4).join(':')
    : address.toString();
};

const limitByAddress = (context, rule) => request =>
  countTry(context, rule, networkOf(request.ip));

export {countTry, forgetTries, limitByAddress, limitGuesses, rateLimited};
