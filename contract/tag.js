import {z} from 'zod';
import {limits} from './limits.js';
import {contactLeakIn} from './profile.js';
import {compact, foldLetters, tidyLine, typedText} from './text.js';

// The comma of each script that has its own, and the semicolon. NFKC has
// already turned the wide and small forms into these. "1,000" is one number.
const COMMAS = /(?<!\d),|,(?!\d{3})|[;\n،؛՝߸၊፣᠂᠈、⹁꓾꘍꛵]/;
// The # of "#ai" starts a tag. The # of "c#" and "c#10" is part of one.
const HASHTAG_START = /\s#(?=\S)|(?<=#\S+)#(?=[\p{L}\p{N}])/u;

const SPACING = /[\s\p{Default_Ignorable_Code_Point}]/gu;
// All but the # of "c#", and the point of "gpt 4.5", which is not "gpt 45".
const PUNCTUATION = /(\d[.:/]\d|#)|\p{P}/gu;
const EMOJI = /[\p{Extended_Pictographic}\p{Emoji_Modifier}\p{So}~]/gu;
// Keyboards differ on whether they add a variation selector to an emoji.
const EMOJI_SPACING = /\s|\uFE0E|\uFE0F/g;

// NFKC would split the accent that some people type for an apostrophe in two.
const normalise = text => text.replace(/´/g, "'").normalize('NFKC');

// A tag as it is shown, stored and sent.
const tidyTag = text =>
  tidyLine(
    normalise(text)
      .toLowerCase()
      .replace(/[‘’ʻʼ`]/g, "'")
      .replace(/\p{Pd}/gu, '-')
      .replace(/^[#\s\p{Cf}]+/u, ''),
  );

// Two labels are one tag when their keys are equal. The key ignores spaces,
// punctuation, emoji and the accents on Latin letters. A tag that is nothing
// but emoji or punctuation keeps them.
const tagKey = label => {
  const text = compact(foldLetters(tidyTag(label))).replace(/♯/g, '#');
  const words = text
    .replace(SPACING, '')
    .replace(PUNCTUATION, '$1')
    .replace(EMOJI, '');
  return words || text.replace(EMOJI_SPACING, '');
};

// Keeps the first spelling of each tag.
const uniqueTags = labels => {
  const firstSpellings = new Map();
  for (const label of labels) {
    const key = tagKey(label);
    firstSpellings.set(key, firstSpellings.get(key) ?? label);
  }
  return [...firstSpellings.values()];
};

// "ai, robotics" and "#ai #robotics" are each two tags.
const splitTags = text =>
  normalise(text)
    .split(COMMAS)
    .flatMap(part => part.split(HASHTAG_START))
    .map(tidyTag)
    .filter(label => label !== '');

const tagSchema = typedText('A tag', {min: 1, max: limits.tagLength}, tidyTag);

// Why a user may not choose this tag, or null if they may.
const tagError = (label, ownPhone) =>
  tagSchema.safeParse(label).error?.issues[0].message ??
  contactLeakIn(label, ownPhone);

// Every error is the list's own, since a form has one field for all the tags.
const tagListSchema = z
  .array(z.string('A tag must be text.'), 'The tags must be a list.')
  .overwrite(labels => uniqueTags(labels.map(tidyTag)))
  .max(limits.activeTags, `You can have at most ${limits.activeTags} tags.`)
  .superRefine((labels, context) => {
    const message = labels.map(label => tagError(label)).find(Boolean);
    if (message) {
      context.addIssue({code: 'custom', message});
    }
  });

export {splitTags, tagError, tagKey, tagListSchema, tagSchema, uniqueTags};
