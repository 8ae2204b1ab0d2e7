import {limits} from '@earshot/contract/limits';
import {contactLeakIn} from '@earshot/contract/profile';
import {tidyLine, typedText} from '@earshot/contract/text';

// Few, since more of them split a room, and worded so that both sides of a
// conversation would pick the same one.
const PRESET_TAGS = [
  'co-founder',
  'ai',
  'jobs',
  'investing',
  'speaker',
  'mentoring',
  'feedback',
  'coffee',
  'open source',
  'design',
];

const INTENT_HOURS = [1, 2, 4, 8];

const normaliseTag = text =>
  tidyLine(text.normalize('NFKC').toLowerCase())
    .replace(/\p{Pd}/gu, '-')
    .replace(/^[#\s]+/, '');

const tagSchema = typedText(
  'A tag',
  {min: 1, max: limits.tagLength},
  normaliseTag,
);

const withoutBreaks = label => label.replace(/[ -]/g, '');

// Someone who types "cofounder" or "open-source" means the preset.
const preferPreset = label =>
  PRESET_TAGS.find(preset => withoutBreaks(preset) === withoutBreaks(label)) ??
  label;

// Gives `{label}` for a tag that the user typed, or `{error}`.
const readTypedTag = (text, ownPhone) => {
  const {data: label, error} = tagSchema.safeParse(text);
  const refusal = error
    ? error.issues[0].message
    : contactLeakIn(label, ownPhone);
  return refusal ? {error: refusal} : {label: preferPreset(label)};
};

const activeTags = (tags, now) => tags.filter(tag => now < tag.expiresAt);

const lastExpiry = tags => Math.max(0, ...tags.map(tag => tag.expiresAt));

export {
  INTENT_HOURS,
  PRESET_TAGS,
  activeTags,
  lastExpiry,
  readTypedTag,
  tagSchema,
};
