import {haveBothOffered} from '../matching/matchState';
import {enqueue, isWaiting, requireChat} from './outbox';

const hasContactDetails = profile =>
  Boolean(profile.contactEmail ?? profile.contactPhone);

const isOwedOurDetails = match =>
  match.contact.selfOffered &&
  (!match.contact.peerOffered || isWaiting(match, 'details'));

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
// leave the phone before both flags are stored. They are read from the profile
// as they go on air, so an item that has yet to go already has any correction.
const queueDetailsIfAgreed = (match, now) => {
  // The first item may already be on air.
  const yetToGo = match.outbox.slice(1);
  if (haveBothOffered(match) && !yetToGo.some(({kind}) => kind === 'details')) {
    enqueue(match, {kind: 'details'}, now);
  }
};

// After a swap, this sends our details again.
const offerContact = (match, now) => {
  requireChat(match);
  if (!match.contact.selfOffered) {
    match.contact.selfOffered = true;
    enqueue(match, {kind: 'offer'}, now);
  }
  queueDetailsIfAgreed(match, now);
};

const receiveOffer = (match, item, now) => {
  if (!match.contact.peerOffered) {
    match.contact.peerOffered = true;
    queueDetailsIfAgreed(match, now);
  }
};

const receiveDetails = (match, {email, phone}, now) => {
  const {contact} = match;
  const isNew = email !== contact.peerEmail || phone !== contact.peerPhone;
  if (haveBothOffered(match) && isNew) {
    contact.isCorrected = contact.revealedAt !== null;
    contact.peerEmail = email;
    contact.peerPhone = phone;
    contact.revealedAt = now;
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
