import {z} from 'zod';
import {limits} from './limits.js';
import {compact, lineSchema} from './text.js';

const timeSchema = z.iso
  .datetime({offset: true, abort: true, error: 'Choose a date and a time.'})
  .refine(time => time >= '1970' && time < '2200', 'Check the year.');

const eventSchema = z
  .object({
    name: lineSchema('The name', {min: 1, max: limits.eventNameLength}),
    startsAt: timeSchema,
    endsAt: timeSchema,
    isPrivate: z.boolean('Choose public or private.'),
  })
  .refine(({startsAt, endsAt}) => Date.parse(startsAt) < Date.parse(endsAt), {
    path: ['endsAt'],
    error: 'The event must end after it starts.',
  });

const {min, max} = limits.eventCodeLength;
const unlockSchema = z.object({
  code: z
    .string('Enter the event code.')
    .overwrite(text => compact(text).toUpperCase())
    .regex(
      new RegExp(`^[A-Z0-9]{${min},${max}}$`),
      `An event code has ${min} to ${max} letters (A to Z) and digits.`,
    ),
});

export {eventSchema, unlockSchema};
