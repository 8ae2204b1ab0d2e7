import {giveUpAll} from '../chat/outbox';
import {LIFETIME} from './matchState';

// What holds only while both phones keep the same match id.
const unpaired = () => ({
  id: null,
  peerIds: [],
  hasAsked: false,
  outbox: [],
  queuedCount: 0,
  receivedCount: 0,
});

const newMatch = ({peerKey, publicKey}, now) => ({
  ...unpaired(),
  peerKey,
  publicKey,
  createdAt: now,
  lastInRange: now,
  event: null,
  countedEventIds: [],
  request: null,
  contact: {
    selfOffered: false,
    peerOffered: false,
    peerEmail: null,
    peerPhone: null,
    revealedAt: null,
  },
  messageCount: 0,
  unreadCount: 0,
  lastMessage: null,
  undelivered: {},
  note: '',
  isBlocked: false,
});

// A lower score later on takes nothing away from a match that was made.
const applyExchange = (match, {card, result, sharedEvents, ownEvents}, now) => {
  match.peerName = card.name;
  match.peerHeadline = card.headline;
  if (result.band) {
    Object.assign(match, result);
  }

  const event = sharedEvents[0] ?? ownEvents[0];
  match.currentEvent = event
    ? {name: event.name, isShared: sharedEvents.length > 0}
    : null;
  // Where they met is set once. A code entered later that day can still name it.
  if (event && now - match.createdAt < LIFETIME) {
    match.event ??= {eventId: event.eventId, name: event.name};
  }
};

// History, revealed contacts and a decline stay.
const unpair = match => {
  giveUpAll(match);
  Object.assign(match, unpaired());
  match.contact.selfOffered = false;
  match.contact.peerOffered = false;
  if (match.request?.state !== 'declined') {
    match.request = null;
  }
};

const block = match => {
  unpair(match);
  match.isBlocked = true;
};

const unblock = match => {
  match.isBlocked = false;
};

export {applyExchange, block, newMatch, unblock, unpair};
