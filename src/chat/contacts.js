import {haveBothOffered} from '../matching/matchState';
import {requireChat} from './messages';
import {enqueue} from './outbox';

const hasContactDetails = profile =>
  Boolean(profile.contactEmail ?? profile.contactPhone);

const isOwedOurDetails = ({contact, outbox}) =>
  contact.selfOffered &&
  (!contact.peerOffered || outbox.some(({kind}) => kind === 'details'));

const swapStage = ({contact: {selfOffered, peerOffered, revealedAt}}) => {
  if (selfOffered !== peerOffered) {
    return selfOffered ? 'weOffered' : 'theyOffered';
  }
  if (revealedAt) {
    return 'revealed';
  }
  return selfOffered ? 'agreed' : null;
};

// The details are queued in the same write as the second flag, so they cannot
// leave the phone before both flags are stored.
const queueDetailsIfAgreed = (match, now) => {
  if (haveBothOffered(match)) {
    enqueue(match, {kind: 'details'}, now);
  }
};

const offerContact = (match, now) => {
  requireChat(match);
  if (!match.contact.selfOffered) {
    match.contact.selfOffered = true;
    enqueue(match, {kind: 'offer'}, now);
    queueDetailsIfAgreed(match, now);
  }
};

const receiveOffer = (match, item, now) => {
  if (!match.contact.peerOffered) {
    match.contact.peerOffered = true;
    queueDetailsIfAgreed(match, now);
  }
};

const receiveDetails = (match, {email, phone}, now) => {
  if (haveBothOffered(match)) {
    match.contact.peerEmail = email;
    match.contact.peerPhone = phone;
    match.contact.revealedAt = now;
  }
};

export {
  hasContactDetails,
  isOwedOurDetails,
  offerContact,
  receiveDetails,
  receiveOffer,
  swapStage,
};
