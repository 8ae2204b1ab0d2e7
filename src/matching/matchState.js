import {DAY, HOUR} from '@earshot/contract/time';

// How long a match, a pending request and a queued message last.
const LIFETIME = DAY;
// How long a phone in a pocket listens for more after a chat was last used.
const CHAT_LISTENING_TIME = 8 * HOUR;

const matchState = (match, isInRange, now) => {
  if (isInRange) {
    return 'active';
  }
  return now - match.lastInRange < LIFETIME ? 'out_of_range' : 'expired';
};

const requestState = ({request}, now) => {
  if (request?.state === 'pending' && now - request.createdAt >= LIFETIME) {
    return 'expired';
  }
  return request?.state ?? null;
};

const isPending = (match, direction, now) =>
  requestState(match, now) === 'pending' &&
  match.request.direction === direction;

const isDeclined = ({request}, direction) =>
  request?.state === 'declined' && request.direction === direction;

const isPaired = match => Boolean(match?.id);

const canChat = match => match.request?.state === 'accepted';

// After a decline, only the person who declined can ask again.
const canRequest = (match, now) =>
  isPaired(match) &&
  ([null, 'expired'].includes(requestState(match, now)) ||
    isDeclined(match, 'in'));

const haveBothOffered = ({contact}) =>
  contact.selfOffered && contact.peerOffered;

const deliveryState = ({recoveredCount, undelivered}, {position}) =>
  position < recoveredCount
    ? 'unknown'
    : (undelivered[position] ?? 'delivered');

const countWaitingMessages = match =>
  Object.values(match.undelivered).filter(state => state !== 'failed').length;

const lastActivity = match => match.lastMessage?.passedAt ?? match.createdAt;

// Both phones reach about the same time, so this is also how long the peer listens.
const listensUntil = match =>
  canChat(match) ? match.lastDeliveryAt + CHAT_LISTENING_TIME : 0;

// Until when this match keeps the radio running in the background.
const needsRadioUntil = match => {
  const {outbox, request} = match;
  return Math.max(
    // Answers and offers never expire, and must not drain the battery for good.
    outbox.length > 0 ? outbox.at(-1).queuedAt + LIFETIME : 0,
    request?.state === 'pending' ? request.createdAt + LIFETIME : 0,
    listensUntil(match),
  );
};

export {
  LIFETIME,
  canChat,
  canRequest,
  countWaitingMessages,
  deliveryState,
  haveBothOffered,
  isDeclined,
  isPaired,
  isPending,
  lastActivity,
  listensUntil,
  matchState,
  needsRadioUntil,
  requestState,
};
