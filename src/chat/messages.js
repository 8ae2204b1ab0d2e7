import {canChat, countWaitingMessages} from '../matching/matchState';
import {UserFacingError} from '../utils/userFacingError';
import {enqueue} from './outbox';

const MAX_WAITING_MESSAGES = 200;

const requireChat = match => {
  if (!canChat(match)) {
    throw new UserFacingError(
      'This chat is closed until a request is accepted.',
    );
  }
};

const append = (match, {id, body, fromSelf, sentAt}, now) => {
  const position = match.messageCount;
  match.messageCount += 1;
  match.lastMessage = {body, fromSelf, passedAt: now};
  return {id, position, body, fromSelf, sentAt};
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

// This and `receiveMessage` give the message to store along with the match.
const sendMessage = (match, {id, body}, now) => {
  const message = append(match, {id, body, fromSelf: true, sentAt: now}, now);
  queueMessage(match, message.position, now);
  return {message};
};

const receiveMessage = (match, {id, body, age}, now) => {
  match.unreadCount += 1;
  return {
    message: append(match, {id, body, fromSelf: false, sentAt: now - age}, now),
  };
};

const sendAgain = (match, position, now) => {
  if (match.undelivered[position] === 'failed') {
    queueMessage(match, position, now);
  }
};

export {receiveMessage, requireChat, sendAgain, sendMessage};
