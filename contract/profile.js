import {z} from 'zod';
import {emailSchema, findEmail} from './account.js';
import {limits} from './limits.js';
import {compact, lineSchema, tidyLine} from './text.js';

const INTERESTS = [
  'Start-ups',
  'Software',
  'Machine learning',
  'Product',
  'Design',
  'Data',
  'Marketing',
  'Finance',
  'Health',
  'Climate',
  'Education',
  'Hardware',
  'Security',
  'Science',
  'Sales',
  'Media',
  'Law and policy',
  'Non-profits',
  'Robotics',
  'Games',
  'Music',
  'Film',
  'Books',
  'Art',
  'Photography',
  'Food',
  'Travel',
  'Running',
  'Cycling',
  'Outdoors',
];

// Enough of a number's end to know it with or without its country prefix.
const PHONE_TAIL_DIGITS = 7;

// In "+44 (0)20 …" the bracketed zero is not dialled.
const tidyPhone = text =>
  compact(text)
    .replace(/^\(?(\+\d+)\)?\(0\)/, '$1')
    .replace(/[()./]/g, '');

const {min, max} = limits.phoneDigits;
const phoneSchema = z
  .string()
  .overwrite(tidyPhone)
  .regex(
    new RegExp(`^\\+?\\d{${min},${max}}$`),
    `Enter a phone number of ${min} to ${max} digits, such as +44 20 7946 0000.`,
  );

const blankAsNull = schema =>
  z
    .string()
    .nullish()
    .transform(text => tidyLine(text ?? '') || null)
    .pipe(schema.nullable());

const displayNameSchema = lineSchema('The name', limits.displayNameLength);
const headlineSchema = lineSchema('The headline', {max: limits.headlineLength});

// Why this text may not go to strangers, or null if it may.
const contactLeakIn = (text, ownPhone) => {
  if (findEmail(text.normalize('NFKC'))) {
    return 'Leave out the e-mail address: strangers nearby receive this.';
  }
  if (
    ownPhone &&
    tidyPhone(text).includes(ownPhone.slice(-PHONE_TAIL_DIGITS))
  ) {
    return 'Leave out your phone number: strangers nearby receive this.';
  }
  return null;
};

const refuseContactLeaks = (profile, context) => {
  for (const field of ['displayName', 'headline']) {
    const isRefused = context.issues.some(({path}) => path[0] === field);
    const message =
      !isRefused && contactLeakIn(profile[field], profile.contactPhone);
    if (message) {
      context.addIssue({code: 'custom', path: [field], message});
    }
  }
};

const profileFields = z.object({
  displayName: displayNameSchema,
  headline: headlineSchema,
  interests: z
    .array(z.enum(INTERESTS, 'Choose interests from the list.'))
    .overwrite(interests => [...new Set(interests)])
    .max(limits.interests, `Choose at most ${limits.interests} interests.`),
  contactEmail: blankAsNull(emailSchema),
  contactPhone: blankAsNull(phoneSchema),
});

const profileSchema = profileFields.superRefine(refuseContactLeaks);

const PROFILE_FIELDS = profileFields.keyof().options;

const syncedProfileSchema = profileFields
  .extend({
    updatedAt: z.iso.datetime({offset: true}),
    // For each edited field, how many milliseconds ago it was edited. Unlike a
    // time, an age is right even on a phone whose clock is wrong.
    editAges: z
      .partialRecord(z.enum(PROFILE_FIELDS), z.int().nonnegative())
      .optional(),
  })
  .superRefine(refuseContactLeaks);

export {
  INTERESTS,
  PROFILE_FIELDS,
  contactLeakIn,
  displayNameSchema,
  headlineSchema,
  phoneSchema,
  profileSchema,
  syncedProfileSchema,
};
