import {emailSchema} from '@earshot/contract/account';
import {messageSchema} from '@earshot/contract/chat';
import {limits} from '@earshot/contract/limits';
import {
  displayNameSchema,
  headlineSchema,
  phoneSchema,
} from '@earshot/contract/profile';
import {tagSchema} from '@earshot/contract/tag';
import {Buffer} from 'buffer';
import {z} from 'zod';
import {LIFETIME} from '../../matching/matchState';
import {CARD, IDS, MAX_REFERRALS} from '../constants';
import {ID_PATTERN} from '../discovery/ephemeralIds';

const id = z.string().regex(ID_PATTERN);
const ids = z
  .array(id)
  .min(1)
  .max(1 + IDS.forChats.ahead);
const count = z.int().nonnegative();
// Durations go on air, never dates, since two phones' clocks need not agree.
const age = count.max(LIFETIME);
const setOf = (schema, max) =>
  z
    .array(schema)
    .max(max)
    .overwrite(list => [...new Set(list)]);

const item = (kind, fields) =>
  z.object({kind: z.literal(kind), number: count, ...fields});

// A packet is one byte for its place in this list, and then its JSON.
const SCHEMAS = {
  hello: z.object({id, matchId: z.uuid().nullable()}),
  status: z.object({
    dwell: z.enum(['passed', 'notYet', 'unheard']),
    hasMet: z.boolean(),
  }),
  measured: z.enum(['passed', 'notYet', 'measuring']),
  card: z.object({
    name: displayNameSchema,
    headline: headlineSchema,
    tags: setOf(tagSchema, limits.activeTags),
    // Only those on our own card are ever shown, so a later list can add more.
    interests: setOf(z.string(), limits.interests),
    events: z.array(z.base64()).length(CARD.eventSlots),
  }),
  referrals: z.object({
    ids: z.array(id).max(MAX_REFERRALS),
    addresses: z.array(z.string()).max(MAX_REFERRALS),
  }),
  resume: z.object({
    ids,
    received: count,
    staysOpen: z.boolean(),
    yourAddress: z.enum(['same', 'new', 'unknown']),
  }),
  item: z.discriminatedUnion('kind', [
    item('request', {age}),
    item('accept'),
    item('decline'),
    item('empty'),
  ]),
  // Its JSON is sealed once more, with the chat key.
  chatItem: z.discriminatedUnion('kind', [
    item('message', {id: z.uuid(), body: messageSchema, age}),
    item('offer'),
    item('details', {
      email: emailSchema.nullable(),
      phone: phoneSchema.nullable(),
    }),
  ]),
  acknowledgement: count,
  ids,
};
const TYPES = Object.keys(SCHEMAS);

const toJson = value => Buffer.from(JSON.stringify(value));

const encodeBody = (type, value, chatSeal) => {
  if (type === 'chatItem') {
    return chatSeal.seal(value);
  }
  if (type === 'card') {
    // Padded with spaces, so that its length does not tell a listener whose it is.
    const json = toJson(value);
    const length = Math.ceil(json.length / CARD.blockBytes) * CARD.blockBytes;
    return Buffer.concat([json, Buffer.alloc(length - json.length, ' ')]);
  }
  return toJson(value);
};

const encodePacket = (type, value, chatSeal) =>
  Buffer.concat([
    Buffer.from([TYPES.indexOf(type)]),
    encodeBody(type, value, chatSeal),
  ]);

const decodePacket = (bytes, expectedTypes, chatSeal) => {
  const type = TYPES[bytes[0]];
  if (!expectedTypes.includes(type)) {
    throw new Error(`Expected ${expectedTypes}, not ${type}`);
  }
  const body = bytes.slice(1);
  const value =
    type === 'chatItem' ? chatSeal.unseal(body) : JSON.parse(body.toString());
  return {type, value: SCHEMAS[type].parse(value)};
};

export {decodePacket, encodePacket};
