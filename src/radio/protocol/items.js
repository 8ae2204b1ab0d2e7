import {receiveDetails, receiveOffer} from '../../chat/contacts';
import {markReceived} from '../../chat/outbox';
import {
  receiveAccept,
  receiveDecline,
  receiveRequest,
} from '../../chat/requests';
import {LIFETIME, canChat} from '../../matching/matchState';
import {LinkError} from '../link/linkErrors';

// `receive` is what an item of that kind changes on the match.
const KINDS = {
  empty: {packetType: 'item'},
  request: {packetType: 'item', receive: receiveRequest},
  accept: {packetType: 'item', receive: receiveAccept},
  decline: {packetType: 'item', receive: receiveDecline},
  message: {packetType: 'chatItem'},
  offer: {packetType: 'chatItem', receive: receiveOffer},
  details: {packetType: 'chatItem', receive: receiveDetails},
};

const packetTypeOf = item => KINDS[item.kind].packetType;

// An item of our outbox as it goes on air.
const outgoingItem = ({kind, number, queuedAt}, {message, contact, now}) => {
  const age = Math.min(Math.max(0, now - queuedAt), LIFETIME);
  switch (kind) {
    case 'request':
      return {kind, number, age};
    case 'message':
      return {kind, number, age, id: message.id, body: message.body};
    case 'details':
      return {kind, number, ...contact};
    default:
      return {kind, number};
  }
};

// Applies the peer's next item to the match. What is refused here is never
// acknowledged.
const applyIncomingItem = (match, item, now) => {
  if (item.number !== match.receivedCount + 1) {
    throw new LinkError('An item is out of order');
  }
  if (packetTypeOf(item) === 'chatItem' && !canChat(match)) {
    throw new LinkError('No request was accepted');
  }
  markReceived(match, item.number, now);
  KINDS[item.kind].receive?.(match, item, now);
};

export {applyIncomingItem, outgoingItem, packetTypeOf};
