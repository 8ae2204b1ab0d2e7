import {
  canChat,
  canRequest,
  isDeclined,
  isPending,
} from '../matching/matchState';
import {UserFacingError} from '../utils/userFacingError';
import {enqueue, giveUpAll} from './outbox';

const sendRequest = (match, now) => {
  if (!canRequest(match, now)) {
    throw new UserFacingError(
      'You cannot send this person a request right now.',
    );
  }
  match.request = {direction: 'out', state: 'pending', createdAt: now};
  match.hasAsked = true;
  enqueue(match, {kind: 'request'}, now);
};

const markAccepted = (match, now) => {
  match.request.state = 'accepted';
  match.request.acceptedAt = now;
};

const accept = (match, now) => {
  markAccepted(match, now);
  if (!match.outbox.some(({kind}) => kind === 'accept')) {
    enqueue(match, {kind: 'accept'}, now);
  }
};

const markDeclined = match => {
  match.request.state = 'declined';
  match.hasAsked = false;
};

const answerRequest = (match, isAccepted, now) => {
  if (!isPending(match, 'in', now)) {
    throw new UserFacingError('This request is no longer open.');
  }
  if (isAccepted) {
    accept(match, now);
  } else {
    markDeclined(match);
    enqueue(match, {kind: 'decline'}, now);
  }
};

const receiveRequest = (match, {age}, now) => {
  if (isPending(match, 'out', now) || canChat(match)) {
    // Crossed requests count as accepted. Say so, as ours may never have arrived.
    accept(match, now);
  } else if (!isDeclined(match, 'in')) {
    match.request = {direction: 'in', state: 'pending', createdAt: now - age};
  }
};

// An answer counts however late it comes, but only if we asked.
const receiveAccept = (match, item, now) => {
  if (match.hasAsked) {
    markAccepted(match, now);
  }
};

const receiveDecline = match => {
  if (match.hasAsked) {
    markDeclined(match);
    match.request.direction = 'out';
    giveUpAll(match);
  }
};

export {
  answerRequest,
  receiveAccept,
  receiveDecline,
  receiveRequest,
  sendRequest,
};
