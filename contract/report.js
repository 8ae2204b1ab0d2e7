import {z} from 'zod';
import {limits} from './limits.js';
import {paragraphsSchema} from './text.js';

const REPORT_REASONS = {
  harassment: 'Harassment or threats',
  spam: 'Spam or scam',
  offensive: 'Offensive content',
  impersonation: 'Impersonation',
  misleading: 'Wrong or misleading',
  underage: 'Under 18 or child safety',
  other: 'Something else',
};

const REASONS_BY_KIND = {
  person: [
    'harassment',
    'spam',
    'offensive',
    'impersonation',
    'underage',
    'other',
  ],
  event: ['spam', 'offensive', 'impersonation', 'underage', 'other'],
  assistantReply: ['offensive', 'misleading', 'other'],
};

// What the reporter fills in.
const complaintSchema = kind =>
  z.object({
    reason: z.enum(REASONS_BY_KIND[kind], 'Choose a reason.'),
    details: paragraphsSchema('The description', {
      max: limits.reportDetailsLength,
    }),
  });

// The phone chooses the id, so that a report sent twice is stored once.
const reportOf = (kind, evidence) =>
  complaintSchema(kind).extend({
    id: z.uuid(),
    kind: z.literal(kind),
    ...evidence,
  });

// Evidence is held only to its length, and not to the rules for writing it:
// breaking those must not put anyone beyond reporting.
const quoted = (label, max) => paragraphsSchema(label, {max});

const reportedText = quoted('The reported text', limits.reportedTextLength);

const reportSchema = z.discriminatedUnion('kind', [
  reportOf('person', {
    kind: z.literal('person').optional(),
    peerKey: z.hash('sha256').toLowerCase(),
    peerName: quoted('Their name', limits.displayNameLength.max),
    peerHeadline: quoted('Their headline', limits.headlineLength),
    messages: z
      .array(
        z.object({
          fromSelf: z.boolean(),
          body: quoted('A message', limits.messageLength),
        }),
      )
      .max(limits.reportedMessages),
  }),
  reportOf('event', {eventId: z.guid(), text: reportedText}),
  reportOf('assistantReply', {text: reportedText}),
]);

export {REASONS_BY_KIND, REPORT_REASONS, complaintSchema, reportSchema};
