import {emailSchema} from '@earshot/contract/account';
import {limits} from '@earshot/contract/limits';
import {lineSchema} from '@earshot/contract/text';
import {utcDay} from '@earshot/contract/time';
import {z} from 'zod';
import {removeEvent} from '../events/events.js';
import {quote} from '../reports/formatReport.js';
import {resolveReport} from '../reports/reports.js';
import {restoreAccount, suspendAccount} from './suspensions.js';

const USAGE = `Use one of these:
  npm run moderate resolve <report id>
  npm run moderate suspend <e-mail> [the reason, which they are shown]
  npm run moderate restore <e-mail>
  npm run moderate remove-event <event id>`;

const idSchema = z
  .string()
  .trim()
  .pipe(z.guid('That is not an id. Copy it from npm run reports.'));

// With an "@", it is more likely a second address, which must not be shown.
const reasonSchema = lineSchema('The reason', {
  max: limits.suspensionReasonLength,
}).refine(text => !text.includes('@'), 'Suspend one address at a time.');

const checked = (schema, text) => {
  const {data, error} = schema.safeParse(text);
  if (error) {
    throw new Error(error.issues[0].message);
  }
  return data;
};

const mustExist = (found, complaint) => {
  if (!found) {
    throw new Error(complaint);
  }
};

const COMMANDS = {
  resolve: async (context, target) => {
    const id = checked(idSchema, target);
    const expiresAt = await resolveReport(context, id);
    mustExist(expiresAt, `No report has the id ${id}.`);
    return `Resolved. The report will be deleted on ${utcDay(expiresAt)}.`;
  },

  suspend: async (context, target, words) => {
    const email = checked(emailSchema, target);
    const reason = checked(reasonSchema, words.join(' ')) || null;
    const user = await suspendAccount(context, email, reason);
    mustExist(user, `No account has the address ${email}.`);
    return `Suspended ${email}. Its sessions have ended, and its events are hidden.`;
  },

  restore: async (context, target) => {
    const email = checked(emailSchema, target);
    const user = await restoreAccount(context, email);
    mustExist(user, `No suspended account has the address ${email}.`);
    return `Restored ${email}. It can sign in again.`;
  },

  'remove-event': async (context, target) => {
    const id = checked(idSchema, target);
    const event = await removeEvent(context, id);
    mustExist(event, `No event has the id ${id}.`);
    return `Removed the event ${quote(event.name)}.`;
  },
};

// Carries out the words of a command line, and gives what to print.
const moderate = async (context, [name, target, ...words]) => {
  const hasSpareWords = words.length > 0 && name !== 'suspend';
  if (!Object.hasOwn(COMMANDS, name) || !target || hasSpareWords) {
    throw new Error(USAGE);
  }
  return COMMANDS[name](context, target, words);
};

export {moderate};
