import {z} from 'zod';
import {limits} from './limits.js';
import {compact, tidyLine, typedText} from './text.js';
import {DAY, MINUTE, utcDay} from './time.js';

const REFRESH_TOKEN_LIFETIME = 90 * DAY;
const UNDER_AGE_MESSAGE = `You must be ${limits.minimumAge} or older to use Earshot.`;

const EMAIL_IN_TEXT =
  /[\p{L}\p{M}\p{N}._%+'-]+@(?:[\p{L}\p{M}\p{N}-]+\.)+\p{L}[\p{L}\p{M}\p{N}-]+/u;

const findEmail = text => text.match(EMAIL_IN_TEXT)?.[0];

// Phone keyboards curl the apostrophe in o'hara@example.com.
const tidyEmail = text =>
  tidyLine(text).normalize('NFKC').toLowerCase().replace(/’/g, "'");

const emailSchema = z
  .string('Enter an e-mail address.')
  .overwrite(tidyEmail)
  .max(limits.emailLength, {
    error: `An e-mail address can have at most ${limits.emailLength} characters.`,
    abort: true,
  })
  .refine(
    text => findEmail(text) === text,
    'Enter an e-mail address, such as ana@example.com.',
  );

// NFKC, so that a password works from any keyboard that can type it.
const passwordSchema = typedText('The password', limits.passwordLength, text =>
  text.normalize('NFKC'),
);

const birthDateSchema = z.iso
  .date({error: 'That date does not exist.', abort: true})
  .refine(date => date >= '1900', 'Check the year.');

// Minutes ahead of UTC. Time zones run from UTC-12 to UTC+14.
const utcOffsetSchema = z
  .int('That is not a time zone.')
  .min(-12 * 60)
  .max(14 * 60);

// Judged on the date where the person is.
const isAdult = (birthDate, now, utcOffset = 0) => {
  const year = Number(birthDate.slice(0, 4)) + limits.minimumAge;
  const today = utcDay(now + utcOffset * MINUTE);
  return birthDate < today && `${year}${birthDate.slice(4)}` <= today;
};

const resetCodeSchema = z
  .string('Enter the code from the e-mail.')
  .overwrite(compact)
  .regex(
    new RegExp(`^\\d{${limits.resetCodeLength}}$`),
    `The code has ${limits.resetCodeLength} digits.`,
  );

const loginSchema = z.object({email: emailSchema, password: passwordSchema});

// A client that got no answer sends the same id again, so that the server can
// tell the repeat from a new call.
const requestId = z.uuid('The request id must be a UUID.').optional();

const signupSchema = loginSchema.extend({
  birthDate: birthDateSchema,
  utcOffset: utcOffsetSchema.optional(),
  requestId,
});
const forgotPasswordSchema = z.object({email: emailSchema, requestId});
const resetPasswordSchema = loginSchema.extend({
  code: resetCodeSchema,
  requestId,
});
const changePasswordSchema = z.object({
  currentPassword: passwordSchema,
  password: passwordSchema,
});

const deleteWordSchema = z
  .string()
  .refine(
    text => compact(text).toUpperCase() === 'DELETE',
    'Type DELETE to confirm.',
  );

export {
  REFRESH_TOKEN_LIFETIME,
  UNDER_AGE_MESSAGE,
  findEmail,
  isAdult,
  emailSchema,
  birthDateSchema,
  loginSchema,
  signupSchema,
  forgotPasswordSchema,
  resetPasswordSchema,
  changePasswordSchema,
  deleteWordSchema,
};
