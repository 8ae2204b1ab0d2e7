import {canChat} from '../matching/matchState';

// The words of each notification. `plain` stands in for the name and the text
// when the app is locked.

const aboutPeer = ({peerKey, peerName}, screen, {body, plain}) => ({
  id: peerKey,
  target: {screen, peerKey},
  title: peerName,
  body,
  plain,
});

const isNewRequest = (before, {request}) =>
  request?.direction === 'in' &&
  request.state === 'pending' &&
  request !== before.request;

// What a change to a known match is worth telling, or null.
const peerNotification = ({before, match, message}) => {
  if (message && !message.fromSelf) {
    return aboutPeer(match, 'chat', {body: message.body, plain: 'New message'});
  }
  if (isNewRequest(before, match)) {
    return aboutPeer(match, 'requests', {
      body: 'Wants to chat',
      plain: 'New request',
    });
  }
  if (canChat(match) && !canChat(before)) {
    return aboutPeer(match, 'chat', {
      body: 'Accepted your request',
      plain: 'Request accepted',
    });
  }
  if (match.contact.peerOffered && !before.contact.peerOffered) {
    const body = match.contact.selfOffered
      ? 'Agreed to swap contacts'
      : 'Offered to swap contacts';
    return aboutPeer(match, 'chat', {body, plain: 'Contact offered'});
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
      plain: 'New match nearby',
    };
  }
  const title = `${count} new matches nearby`;
  return {
    id: NEW_MATCHES_ID,
    target: {screen: 'radar'},
    title,
    body: `The latest is ${peerName}`,
    plain: title,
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
  INTENT_ENDED,
  RADIO_STOPPED,
  SIGNED_OUT,
  SUSPENDED,
  newMatchNotification,
  peerNotification,
};
