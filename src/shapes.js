// What a match and a message hold. Times are milliseconds on this phone's clock.

// The part of a match that holds only while both phones keep the same `id`.
const noPairing = () => ({
  id: null,
  // The ephemeral ids that the peer has told us.
  peerIds: [],
  // Only a request of ours can be answered.
  hasAsked: false,
  // Items that the peer has yet to acknowledge, oldest first:
  // `{kind, number, queuedAt, isGivenUp}`, and for a message its `position`.
  outbox: [],
  // The number of the last item that we queued, and of the last that we stored.
  queuedCount: 0,
  receivedCount: 0,
});

const newMatch = ({peerKey, publicKey}, now) => ({
  ...noPairing(),

  // Who they are.
  peerKey,
  publicKey,
  peerName: '',
  peerHeadline: '',
  // `{from, to, position}`, with the position of the next message.
  nameChanges: [],
  note: '',
  isBlocked: false,

  // The first match. `event` is `{eventId, name}`.
  createdAt: now,
  metOnTags: [],
  event: null,

  // The latest match. `matchedAt` is null once the two cards no longer match.
  matchedAt: null,
  score: 0,
  band: null,
  sharedTags: [],
  sharedInterests: [],

  // The latest meeting. `currentEvent` is `{eventId, name, isShared}`.
  lastInRange: now,
  currentEvent: null,
  // The events whose match count this pair has been reported to.
  countedEventIds: [],

  // `{direction, state, createdAt, acceptedAt}`. The direction is 'in' or
  // 'out', and the state 'pending', 'accepted' or 'declined'.
  request: null,

  contact: {
    selfOffered: false,
    peerOffered: false,
    peerEmail: null,
    peerPhone: null,
    // When their present details came, and whether they replaced others.
    revealedAt: null,
    isCorrected: false,
    // Where in the chat the swap is suggested: just after the first reply.
    suggestionPosition: null,
  },

  messageCount: 0,
  unreadCount: 0,
  // `{body, fromSelf, passedAt}`, for lists that do not read the chat.
  lastMessage: null,
  // 'queued', 'sent' or 'failed', by the position of a message of ours.
  undelivered: {},
  // The first so many messages outlived a damaged match, and their delivery
  // states did not.
  recoveredCount: 0,
  // When an item last got through, in either direction.
  lastDeliveryAt: 0,
});

// Gives a stored match the fields that were added after it was written.
const withDefaults = stored => {
  const {createdAt, sharedTags, event, currentEvent, request, lastMessage} =
    stored;
  const blank = newMatch(stored, createdAt);
  return {
    ...blank,
    matchedAt: createdAt,
    metOnTags: sharedTags,
    lastDeliveryAt: Math.max(
      request?.acceptedAt ?? 0,
      lastMessage?.passedAt ?? 0,
    ),
    ...stored,
    contact: {...blank.contact, ...stored.contact},
    currentEvent: currentEvent && {
      eventId: currentEvent.name === event?.name ? event.eventId : null,
      ...currentEvent,
    },
  };
};

// A message never changes. Storing it adds its `position` in the chat, from 0.
const ownMessage = ({id, body}, now) => ({
  id,
  body,
  fromSelf: true,
  sentAt: now,
});

// A peer tells us a message's age, since two phones' clocks need not agree.
const receivedMessage = ({id, body, age}, now) => ({
  id,
  body,
  fromSelf: false,
  sentAt: now - age,
});

export {newMatch, noPairing, ownMessage, receivedMessage, withDefaults};
