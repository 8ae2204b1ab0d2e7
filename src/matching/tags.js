import {splitTags, tagError, tagKey} from '@earshot/contract/tag';
import {SECOND} from '@earshot/contract/time';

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

// A phone corrects its own clock by a few seconds now and then.
const CLOCK_TOLERANCE = 10 * SECOND;

// Someone who types "cofounder" or "A.I." means the tag that is on offer.
const asOffered = (label, offered) =>
  offered.find(other => tagKey(other) === tagKey(label)) ?? label;

// Gives `{labels}` for the tags that the user typed, or `{error}`.
const readTypedTags = (text, ownPhone, offered = PRESET_TAGS) => {
  const labels = splitTags(text);
  const error =
    labels.length === 0
      ? 'A tag cannot be empty.'
      : labels.map(label => tagError(label, ownPhone)).find(Boolean);
  return error
    ? {error}
    : {labels: labels.map(label => asOffered(label, offered))};
};

// Once the clock has been put back, no one can tell how long a tag has been on.
// So it ends, rather than stay on air for longer than the user chose.
const isClockPutBack = (earlierTime, now) =>
  now < earlierTime - CLOCK_TOLERANCE;

const isTagOn = ({startsAt = 0, expiresAt, hasEnded}, now) =>
  !hasEnded && !isClockPutBack(startsAt, now) && now < expiresAt;

const activeTags = (tags, now) => tags.filter(tag => isTagOn(tag, now));

const lastExpiry = tags => Math.max(0, ...tags.map(tag => tag.expiresAt));

export {
  asOffered,
  INTENT_HOURS,
  PRESET_TAGS,
  activeTags,
  isClockPutBack,
  isTagOn,
  lastExpiry,
  readTypedTags,
};
