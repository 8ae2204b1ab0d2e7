import {offerContact} from '../chat/contacts';
import {sendAgain, sendMessage} from '../chat/messages';
import {answerRequest, sendRequest} from '../chat/requests';
import {newUuid} from '../crypto/keys';
import {meetingSign} from '../crypto/pairKeys';
import {unpair} from '../matching/pairing';

// What the user can do with a match. Each works with the radio off, resolves
// once it is stored, and rejects if it was not.
const createCommands = radio => {
  const {clock, crypto, dialler, matches, ownIds, sightings, switchboard} =
    radio;

  const set = (peerKey, fields) =>
    matches.change(peerKey, match => {
      Object.assign(match, fields);
    });

  const queue = async (peerKey, edit) => {
    await matches.change(peerKey, edit);
    switchboard.callWith(peerKey)?.sendQueued?.();
    dialler.dialNext();
  };

  // They were told our next ids, so those must never go on air.
  const cutOff = peerKey => {
    switchboard.callWith(peerKey)?.link.sayGoodbye();
    ownIds.discardAll();
  };

  return {
    sendRequest: peerKey =>
      queue(peerKey, match => sendRequest(match, clock.now())),

    answerRequest: (peerKey, isAccepted) =>
      queue(peerKey, match => answerRequest(match, isAccepted, clock.now())),

    sendMessage: (peerKey, body) =>
      queue(peerKey, match =>
        sendMessage(match, {id: newUuid(crypto), body}, clock.now()),
      ),

    sendAgain: (peerKey, position) =>
      queue(peerKey, match => sendAgain(match, position, clock.now())),

    offerContact: peerKey =>
      queue(peerKey, match => offerContact(match, clock.now())),

    markRead: peerKey => set(peerKey, {unreadCount: 0}),

    saveNote: (peerKey, note) => set(peerKey, {note}),

    meetingSign: peerKey => meetingSign(radio, matches.get(peerKey)),

    remove: async peerKey => {
      await matches.remove(peerKey);
      cutOff(peerKey);
    },

    block: async peerKey => {
      await matches.change(peerKey, match => {
        unpair(match);
        match.isBlocked = true;
      });
      cutOff(peerKey);
    },

    // Each has refused the other's present id, so meeting again takes a new one.
    unblock: async peerKey => {
      await set(peerKey, {isBlocked: false});
      ownIds.retireCurrent();
      sightings.forgetMeetings();
    },
  };
};

export {createCommands};
