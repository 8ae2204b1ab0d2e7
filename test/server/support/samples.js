import {DAY} from '@earshot/contract/time';
import {randomUUID} from 'node:crypto';

const BEACON_ID = '0a1b2c3d4e5f';

const fromNow = (server, ms) => new Date(server.clock.now() + ms).toISOString();

const sampleProfile = (server, changes) => ({
  displayName: 'Ana Ruiz',
  headline: 'Building tools for clinics',
  interests: ['Health', 'Software'],
  contactEmail: 'ana@clinic.example',
  contactPhone: '+442079460000',
  updatedAt: fromNow(server, 0),
  ...changes,
});

const sampleEvent = (server, changes) => ({
  name: 'Makers Summit',
  startsAt: fromNow(server, 0),
  endsAt: fromNow(server, DAY),
  isPrivate: false,
  ...changes,
});

const sampleAnchor = (event, changes) => ({
  id: BEACON_ID,
  eventId: event.id,
  label: 'Main hall',
  ...changes,
});

const sampleReport = changes => ({
  id: randomUUID(),
  reason: 'harassment',
  details: 'Followed me round the hall.',
  peerKey: 'ab'.repeat(32),
  peerName: 'Max Doe',
  peerHeadline: 'Investor',
  messages: [{fromSelf: false, body: 'I can see you'}],
  ...changes,
});

export {
  BEACON_ID,
  fromNow,
  sampleAnchor,
  sampleEvent,
  sampleProfile,
  sampleReport,
};
