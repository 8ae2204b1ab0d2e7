import {giveUpAll} from '../chat/outbox';
import {noPairing} from '../shapes';
import {LIFETIME} from './matchState';
import {cardsStillMatch} from './matchStatus';

// The oldest go, so that a peer cannot grow the record without end.
const MAX_NAME_CHANGES = 10;

const applyCard = (match, {name, headline}) => {
  if (match.peerName && match.peerName !== name) {
    match.nameChanges = [
      ...match.nameChanges,
      {from: match.peerName, to: name, position: match.messageCount},
    ].slice(-MAX_NAME_CHANGES);
  }
  match.peerName = name;
  match.peerHeadline = headline;
};

// Two who no longer match keep their last score, as an earlier match.
const applyScore = (match, result, now) => {
  if (!result.band) {
    match.matchedAt = null;
    return;
  }
  const isSameMatch =
    cardsStillMatch(match, now) &&
    result.sharedTags.some(tag => match.sharedTags.includes(tag));
  if (!isSameMatch) {
    match.matchedAt = now;
    match.lastInRange = now;
  }
  if (match.metOnTags.length === 0) {
    match.metOnTags = result.sharedTags;
  }
  Object.assign(match, result);
};

const applyEvents = (match, {sharedEvents, ownEvents}, now) => {
  const event = sharedEvents[0] ?? ownEvents[0];
  if (!event) {
    match.currentEvent = null;
    return;
  }
  const {eventId, name} = event;
  match.currentEvent = {eventId, name, isShared: sharedEvents.length > 0};
  // Where they met is set once. A code entered later that day can still name it.
  if (now - match.createdAt < LIFETIME) {
    match.event ??= {eventId, name};
  }
};

const applyExchange = (match, {card, result, sharedEvents, ownEvents}, now) => {
  applyCard(match, card);
  applyScore(match, result, now);
  applyEvents(match, {sharedEvents, ownEvents}, now);
};

// History, revealed contacts and a decline stay.
const unpair = match => {
  giveUpAll(match);
  Object.assign(match, noPairing());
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

export {applyExchange, block, unblock, unpair};
