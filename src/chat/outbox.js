import {LIFETIME, canChat, countWaitingMessages} from '../matching/matchState';
import {UserFacingError} from '../utils/userFacingError';

// The numbered log of what goes to one peer. Like the other rules that take a
// match, these change the draft that `matchStorage.change` hands them.

const MAX_WAITING_MESSAGES = 200;

const enqueue = (match, item, now) => {
  match.queuedCount += 1;
  match.outbox.push({...item, number: match.queuedCount, queuedAt: now});
};

// Whether an item of this kind has yet to reach the peer.
const isWaiting = ({outbox}, kind) =>
  outbox.some(item => item.kind === kind && !item.isGivenUp);

const requireChat = match => {
  if (!canChat(match)) {
    throw new UserFacingError(
      'This chat is closed until a request is accepted.',
    );
  }
};

const queueMessage = (match, position, now) => {
  requireChat(match);
  if (countWaitingMessages(match) >= MAX_WAITING_MESSAGES) {
    throw new UserFacingError(
      `${MAX_WAITING_MESSAGES} messages are already waiting. Send more when they have gone.`,
    );
  }
  match.undelivered[position] = 'queued';
  enqueue(match, {kind: 'message', position}, now);
};

// What a new message does to its match: ours is queued, and theirs is unread.
const noteMessage = (match, {position, body, fromSelf}, now) => {
  match.messageCount = position + 1;
  if (match.lastMessage && match.lastMessage.fromSelf !== fromSelf) {
    match.contact.suggestionPosition ??= match.messageCount;
  }
  match.lastMessage = {body, fromSelf, passedAt: now};
  if (fromSelf) {
    queueMessage(match, position, now);
  } else {
    match.unreadCount += 1;
  }
};

const sendAgain = (match, position, now) => {
  if (match.undelivered[position] === 'failed') {
    queueMessage(match, position, now);
  }
};

// A message can be in the log twice after "Send again". Once either copy is
// delivered, it stays delivered.
const markMessage = (match, {kind, position}, state) => {
  if (kind === 'message' && position in match.undelivered) {
    match.undelivered[position] = state;
  }
};

const giveUp = (match, item) => {
  if (!item.isGivenUp) {
    item.isGivenUp = true;
    markMessage(match, item, 'failed');
  }
};

const giveUpAll = match => match.outbox.forEach(item => giveUp(match, item));

const overdueItems = (match, now) =>
  match.outbox.filter(
    item =>
      ['message', 'request'].includes(item.kind) &&
      !item.isGivenUp &&
      now - item.queuedAt >= LIFETIME,
  );

const giveUpOverdue = (match, now) =>
  overdueItems(match, now).forEach(item => giveUp(match, item));

// An item that was given up goes as an empty one under its number. It is
// emptied only now, when the peer has said that it lacks it: until then a late
// acknowledgement still counts for the real one.
const startSending = (match, now) => {
  giveUpOverdue(match, now);
  const [item] = match.outbox;
  if (item.isGivenUp) {
    item.kind = 'empty';
  }
  markMessage(match, item, 'sent');
};

const acknowledge = (match, receivedCount, now) => {
  while (match.outbox[0]?.number <= receivedCount) {
    const {kind, position} = match.outbox.shift();
    match.lastDeliveryAt = now;
    if (kind === 'message') {
      delete match.undelivered[position];
      match.lastMessage.passedAt = now;
    }
  }
};

const markReceived = (match, number, now) => {
  match.receivedCount = number;
  match.lastDeliveryAt = now;
};

export {
  acknowledge,
  enqueue,
  giveUp,
  giveUpAll,
  giveUpOverdue,
  isWaiting,
  markReceived,
  noteMessage,
  overdueItems,
  requireChat,
  sendAgain,
  startSending,
};
