// Forms that the radio is moving away from.
import {ownMessage, receivedMessage} from '../shapes';
import {noteMessage, sendAgain} from './outbox';

const append = toMessage => (match, fields, now) => {
  const message = {...toMessage(fields, now), position: match.messageCount};
  noteMessage(match, message, now);
  return {message};
};

const sendMessage = append(ownMessage);
const receiveMessage = append(receivedMessage);

export {receiveMessage, sendAgain, sendMessage};
