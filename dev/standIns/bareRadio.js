import {offerContact} from '../../src/chat/contacts';
import {sendAgain} from '../../src/chat/outbox';
import {answerRequest, sendRequest} from '../../src/chat/requests';
import {newUuid} from '../../src/crypto/keys';
import {meetingSign} from '../../src/crypto/pairKeys';
import {chooseDial as ourPolicy} from '../../src/radio/dialling/dialPolicy';
import {openRadio} from '../../src/radio/radio';
import {ownMessage} from '../../src/shapes';
import {createAccountStorage} from '../../src/storage/accountStorage';

const ignore = () => {};

const QUIET_LISTENER = {
  statusChanged: ignore,
  rangeChanged: ignore,
  roomChanged: ignore,
  matchChanged: ignore,
  matchRemoved: ignore,
  beaconHeard: ignore,
  pairCounted: ignore,
  failed: error => {
    throw error;
  },
};

const radioSettings = ({
  name,
  headline = '',
  tags,
  interests,
  email = null,
  phone = null,
}) => ({
  isPermitted: true,
  isStealth: false,
  isOnScreen: true,
  profile: {
    displayName: name,
    headline,
    interests,
    contactEmail: email,
    contactPhone: phone,
  },
  tags: tags.map(label => ({label, expiresAt: Infinity})),
  knownEvents: {publicEvents: [], unlockedEvents: []},
});

// What the app's screens let a person do.
const userActions = ({matches, identity, crypto, clock}) => ({
  matches: matches.all,
  remove: matches.remove,
  block: matches.block,
  unblock: matches.unblock,
  sendRequest: peerKey => matches.change(peerKey, sendRequest),
  offerContact: peerKey => matches.change(peerKey, offerContact),
  answerRequest: (peerKey, isAccepted) =>
    matches.change(peerKey, (match, now) =>
      answerRequest(match, isAccepted, now),
    ),
  sendMessage: (peerKey, body) =>
    matches.addMessage(
      peerKey,
      ownMessage({id: newUuid(crypto), body}, clock.now()),
    ),
  sendAgain: (peerKey, position) =>
    matches.change(peerKey, (match, now) => sendAgain(match, position, now)),
  meetingSign: peerKey => meetingSign({crypto, identity}, matches.get(peerKey)),
});

// The product's radio and storage with no app around them, for simulated people.
const openBareRadio = async ({
  services,
  listener: handlers,
  chooseDial = ourPolicy,
  userId = 'simulated',
}) => {
  const {clock, crypto, foregroundService} = services;
  const listener = {...QUIET_LISTENER, ...handlers};
  const account = createAccountStorage(services);
  await account.open(userId, ignore);
  const records = account.records();
  const identity = account.identity();
  const matches = account.matches();
  matches.subscribe({
    onChange: listener.matchChanged,
    onRemove: listener.matchRemoved,
  });
  const radio = await openRadio({
    services,
    records,
    identity,
    matches,
    chooseDial,
    listener: {
      ...listener,
      statusChanged: status => {
        if (status.needsBackground) {
          foregroundService.start();
        } else {
          foregroundService.stop();
        }
        listener.statusChanged(status);
      },
    },
  });
  return {
    records,
    radio: {
      ...radio,
      ...userActions({matches, identity, crypto, clock}),
    },
  };
};

export {openBareRadio, radioSettings};
