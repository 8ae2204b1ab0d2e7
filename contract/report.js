import {z} from 'zod';
import {messageSchema} from './chat.js';
import {limits} from './limits.js';
import {displayNameSchema, headlineSchema} from './profile.js';
import {paragraphsSchema} from './text.js';

const REPORT_REASONS = {
  harassment: 'Harassment or threats',
  spam: 'Spam or scam',
  offensive: 'Offensive content',
  impersonation: 'Impersonation',
  underage: 'Under 18',
  other: 'Something else',
};

// The phone chooses the id, so that a report sent twice is stored once.
const reportSchema = z.object({
  id: z.uuid(),
  reason: z.enum(Object.keys(REPORT_REASONS), 'Choose a reason.'),
  details: paragraphsSchema('The description', {
    max: limits.reportDetailsLength,
  }),
  peerKey: z.hash('sha256'),
  peerName: displayNameSchema,
  peerHeadline: headlineSchema,
  messages: z
    .array(z.object({fromSelf: z.boolean(), body: messageSchema}))
    .max(limits.reportedMessages),
});

export {REPORT_REASONS, reportSchema};
