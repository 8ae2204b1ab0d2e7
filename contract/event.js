import {z} from 'zod';
import {limits} from './limits.js';
import {tagListSchema} from './tag.js';
import {compact, lineSchema} from './text.js';

const JOIN_PATH = '/join';
const ENDS_TOO_EARLY = 'The event must end after it starts.';

const timeSchema = z.iso
  .datetime({offset: true, abort: true, error: 'Choose a date and a time.'})
  .refine(time => time >= '1970' && time < '2200', 'Check the year.');

const eventFields = z.object({
  name: lineSchema('The name', {min: 1, max: limits.eventNameLength}),
  startsAt: timeSchema,
  endsAt: timeSchema,
  isPrivate: z.boolean('Choose public or private.'),
  tags: tagListSchema.optional(),
});

const withTimesInOrder = schema =>
  schema.refine(
    ({startsAt, endsAt}) => Date.parse(startsAt) < Date.parse(endsAt),
    {path: ['endsAt'], error: ENDS_TOO_EARLY},
  );

const eventSchema = withTimesInOrder(
  eventFields.extend({id: z.uuid().optional()}),
);

// An edit names only the fields that it changes.
const eventChangesSchema = eventFields.partial();

// A browser never sends the fragment, so no log holds the code.
const eventLink = (serverUrl, code) => `${serverUrl}${JOIN_PATH}#${code}`;

const {min, max} = limits.eventCodeLength;

const CODE_IN_LINK = /^.*#([^?&.,)]*).*$/;

// Takes a whole link too, since people paste those.
const eventCodeSchema = z
  .string('Enter the event code.')
  .overwrite(text => compact(text).toUpperCase().replace(CODE_IN_LINK, '$1'))
  .regex(
    new RegExp(`^[A-Z0-9]{${min},${max}}$`),
    `An event code has ${min} to ${max} letters (A to Z) and digits.`,
  );

const unlockSchema = z.object({code: eventCodeSchema});

export {
  ENDS_TOO_EARLY,
  JOIN_PATH,
  eventChangesSchema,
  eventCodeSchema,
  eventFields,
  eventLink,
  eventSchema,
  unlockSchema,
  withTimesInOrder,
};
