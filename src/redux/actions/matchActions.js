import {toVCards} from '../../chat/vCards';
import {openUrl} from './deviceActions';

const withRadio =
  command =>
  (dispatch, getState, {account}) =>
    command(account.radio);

const sendRequest = peerKey => withRadio(radio => radio.sendRequest(peerKey));
const acceptRequest = peerKey =>
  withRadio(radio => radio.answerRequest(peerKey, true));
const declineRequest = peerKey =>
  withRadio(radio => radio.answerRequest(peerKey, false));
const sendMessage = (peerKey, body) =>
  withRadio(radio => radio.sendMessage(peerKey, body));
const sendAgain = (peerKey, {position}) =>
  withRadio(radio => radio.sendAgain(peerKey, position));
const offerContact = peerKey => withRadio(radio => radio.offerContact(peerKey));
const markRead = peerKey => withRadio(radio => radio.markRead(peerKey));
const saveNote = (peerKey, note) =>
  withRadio(radio => radio.saveNote(peerKey, note));
const getMeetingSign = peerKey =>
  withRadio(radio => radio.meetingSign(peerKey));
const removeMatch = peerKey => withRadio(radio => radio.remove(peerKey));
const blockPeer = peerKey => withRadio(radio => radio.block(peerKey));
const unblockPeer = peerKey => withRadio(radio => radio.unblock(peerKey));

const exportVCards =
  matches =>
  (dispatch, getState, {sharing}) =>
    sharing.shareVCard(toVCards(matches));

// Escaped, since "%2C" or "%3F" in a peer's address would add to the link.
const writeEmail = address =>
  openUrl(`mailto:${address.split('@').map(encodeURIComponent).join('@')}`);

// The number passed the contract's schema on arrival, so it is digits alone.
const callNumber = number => openUrl(`tel:${number}`);

export {
  acceptRequest,
  blockPeer,
  callNumber,
  declineRequest,
  exportVCards,
  getMeetingSign,
  markRead,
  offerContact,
  removeMatch,
  saveNote,
  sendAgain,
  sendMessage,
  sendRequest,
  unblockPeer,
  writeEmail,
};
