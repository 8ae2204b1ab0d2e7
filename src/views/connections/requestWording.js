import {isWaiting} from '../../chat/outbox';
import {requestState} from '../../matching/matchState';

const WORDING = {
  in: {
    pending: 'Wants to chat',
    accepted: 'You accepted',
    declined: 'You declined',
    expired: 'Their request expired',
  },
  out: {
    pending: 'Waiting for an answer',
    accepted: 'Accepted your request',
    declined: 'Declined your request',
    expired: 'Your request expired',
  },
};

const describeRequest = (match, now) => {
  const state = requestState(match, now);
  return state === 'pending' && isWaiting(match, 'request')
    ? 'Request queued'
    : WORDING[match.request.direction][state];
};

export {describeRequest};
