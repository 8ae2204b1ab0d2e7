import {canChat, canRequest, isDeclined, isPending} from './matchState';
import {enqueue, giveUpAll} from './outbox';
import {Refusal} from '../basics/refusal';

const sendRequest = (match, now) => {
  if (!canRequest(match, now)) {
    throw new Refusal('You cannot send this person a request right now.');
  }
  match.request = {direction: 'out', state: 'pending', createdAt: now};
  match.hasAsked = true;
  enqueue(match, {kind: 'request'}, now);
};

const accept = (match, now) => {
  match.request.state = 'accepted';
  enqueue(match, {kind: 'accept'}, now);
};

const markDeclined = match => {
  match.request.state = 'declined';
  match.hasAsked = false;
};

const answerRequest = (match, isAccepted, now) => {
  if (!isPending(match, 'in', now)) {
    throw new Refusal('This request is no longer open.');
  }
  if (isAccepted) {
    accept(match, now);
  } else {
    markDeclined(match);
    enqueue(match, {kind: 'decline'}, now);
  }
};

const receiveRequest = (match, {age}, now) => {
  if (isPending(match, 'out', now)) {
    // Crossed requests count as accepted. Say so, as ours may yet expire unsent.
    accept(match, now);
  } else if (!canChat(match) && !isDeclined(match, 'in')) {
    match.request = {direction: 'in', state: 'pending', createdAt: now - age};
  }
};

// An answer counts however late it comes, but only if we asked.
const receiveAccept = match => {
  if (match.hasAsked) {
    match.request.state = 'accepted';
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
