import {LIFETIME, canChat} from '../matching/matchState';

// The words of each notification. With the app lock on, `discreetBody` stands
// in for the name and the text. After `expiresAt`, the words are no longer true.

const aboutPeer = ({peerKey, peerName}, screen, content) => ({
  id: peerKey,
  target: {screen, peerKey},
  title: peerName,
  ...content,
});

const isNewRequest = (before, {request}) =>
  request?.direction === 'in' &&
  request.state === 'pending' &&
  request !== before.request;

const hasCorrectedContact = (before, {contact}) =>
  Boolean(before.contact.revealedAt) &&
  contact.revealedAt !== before.contact.revealedAt;

// What a change to a known match is worth telling, or null.
const peerNotification = ({before, match, message}) => {
  const isFromPeer = before && match.receivedCount > before.receivedCount;
  if (!isFromPeer) {
    return null;
  }
  if (message && !message.fromSelf) {
    return aboutPeer(match, 'chat', {
      body: message.body,
      discreetBody: 'New message',
    });
  }
  if (isNewRequest(before, match)) {
    return aboutPeer(match, 'match', {
      body: 'Wants to chat',
      discreetBody: 'New request',
      expiresAt: match.request.createdAt + LIFETIME,
    });
  }
  if (canChat(match) && !canChat(before)) {
    return aboutPeer(match, 'chat', {
      body: 'Accepted your request',
      discreetBody: 'Request accepted',
    });
  }
  if (match.contact.peerOffered && !before.contact.peerOffered) {
    const body = match.contact.selfOffered
      ? 'Agreed to swap contacts'
      : 'Offered to swap contacts';
    return aboutPeer(match, 'chat', {body, discreetBody: 'Contact offered'});
  }
  if (hasCorrectedContact(before, match)) {
    return aboutPeer(match, 'chat', {
      body: 'Corrected their contact details',
      discreetBody: 'Contact corrected',
    });
  }
  return null;
};

const NEW_MATCHES_ID = 'newMatches';

// One notification for all the matches since the app was last on screen.
const newMatchNotification = (latest, count) => {
  const {peerKey, peerName, sharedTags, band} = latest;
  if (count === 1) {
    return {
      id: NEW_MATCHES_ID,
      target: {screen: 'match', peerKey},
      title: `${band} match: ${peerName}`,
      body: `You are both open to ${sharedTags.join(', ')}`,
      discreetBody: 'New match nearby',
    };
  }
  const title = `${count} new matches nearby`;
  return {
    id: NEW_MATCHES_ID,
    target: {screen: 'radar'},
    title,
    body: `The latest is ${peerName}`,
    discreetBody: title,
  };
};

const INTENT_ENDED = {
  id: 'intentEnded',
  target: {screen: 'setIntent'},
  title: 'Your tags have expired',
  body: 'Earshot has stopped looking. Set your intent to go on.',
};

const RADIO_STOPPED = {
  id: 'radioStopped',
  target: {screen: 'radar'},
  title: 'Earshot cannot find people',
  body: 'Open Radar to see why.',
};

const APP_STOPPED = {
  id: 'appStopped',
  target: {screen: 'radar'},
  title: 'Earshot may have stopped',
  body: 'It has not run for a while. Open it to keep looking.',
};

const SIGNED_OUT = {
  id: 'signedOut',
  target: {screen: 'radar'},
  title: 'You were signed out',
  body: 'Earshot has stopped looking. Sign in to go on.',
};

const SUSPENDED = {
  ...SIGNED_OUT,
  title: 'Your account is suspended',
  body: 'Earshot has stopped looking. Open it to see why.',
};

export {
  APP_STOPPED,
  INTENT_ENDED,
  RADIO_STOPPED,
  SIGNED_OUT,
  SUSPENDED,
  newMatchNotification,
  peerNotification,
};
