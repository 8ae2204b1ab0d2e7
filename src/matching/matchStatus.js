import {HOUR} from '@earshot/contract/time';
import {swapStage} from '../chat/contacts';
import {isWaiting} from '../chat/outbox';
import {canChat, isPending, requestState} from './matchState';
import {INTENT_HOURS, activeTags} from './tags';

// After this long apart, every tag that we knew of has run out.
const LONGEST_INTENT = Math.max(...INTENT_HOURS) * HOUR;
const NEW_FOR = HOUR;

// Whether the last two cards matched, and theirs may still hold.
const cardsStillMatch = ({matchedAt, lastInRange}, now) =>
  matchedAt !== null && now - lastInRange < LONGEST_INTENT;

// The shared tags that both are still open to, as far as this phone knows.
const openTags = (match, ownTags, now) =>
  cardsStillMatch(match, now)
    ? match.sharedTags.filter(shared =>
        activeTags(ownTags, now).some(({label}) => label === shared),
      )
    : [];

// Any other is an earlier match.
const isCurrentMatch = (match, ownTags, now) =>
  openTags(match, ownTags, now).length > 0;

// Whether a stored change is a first match, or an earlier one made afresh.
const isNewlyMatched = ({before, match: {matchedAt}}) =>
  matchedAt !== null && matchedAt !== before?.matchedAt;

// What asks for the user's attention comes first.
const STATUSES = {
  unread: match => match.unreadCount > 0,
  wantsToChat: (match, now) => isPending(match, 'in', now),
  theyOffered: match => swapStage(match) === 'theyOffered',
  failed: match => Object.values(match.undelivered).includes('failed'),
  asked: (match, now) => isPending(match, 'out', now),
  offerQueued: match => isWaiting(match, 'offer'),
  swapped: match => match.contact.revealedAt !== null,
  weOffered: match => match.contact.selfOffered,
  chatting: canChat,
  declined: (match, now) => requestState(match, now) === 'declined',
  new: (match, now) =>
    match.request === null &&
    match.messageCount === 0 &&
    cardsStillMatch(match, now) &&
    now - match.matchedAt < NEW_FOR,
};

// Where things stand with a match: one of STATUSES, or null.
const matchStatus = (match, now) =>
  Object.keys(STATUSES).find(status => STATUSES[status](match, now)) ?? null;

export {cardsStillMatch, isCurrentMatch, isNewlyMatched, matchStatus, openTags};
