import * as contacts from '../../chat/contacts';
import * as messages from '../../chat/messages';
import * as requests from '../../chat/requests';
import {toVCards} from '../../chat/vCards';
import {newUuid} from '../../crypto/keys';
import {meetingSign} from '../../crypto/pairKeys';
import {block, unblock} from '../../matching/pairing';
import {conversationSlice} from '../reducers/conversationReducer';
import {matchSlice} from '../reducers/matchReducer';
import {openUrl} from './deviceActions';

const {changed, removed} = matchSlice.actions;
const {messageAdded} = conversationSlice.actions;

// Keeps the screens' copy of the matches the same as the stored ones.
const followMatches =
  () =>
  (dispatch, getState, {account}) => {
    const matches = account.matches();
    dispatch(changed(matches.all()));
    matches.subscribe({
      onChange: ({match, message}) => {
        dispatch(changed([match]));
        if (message) {
          dispatch(messageAdded({peerKey: match.peerKey, message}));
        }
      },
      onRemove: peerKey => dispatch(removed(peerKey)),
    });
  };

// Resolves once the change is stored. The radio sends whatever it has queued.
const changeMatch =
  (peerKey, edit) =>
  (dispatch, getState, {account}) =>
    account.matches().change(peerKey, edit);

const setFields = (peerKey, fields) =>
  changeMatch(peerKey, match => {
    Object.assign(match, fields);
  });

const sendRequest = peerKey => changeMatch(peerKey, requests.sendRequest);
const acceptRequest = peerKey =>
  changeMatch(peerKey, (match, now) =>
    requests.answerRequest(match, true, now),
  );
const declineRequest = peerKey =>
  changeMatch(peerKey, (match, now) =>
    requests.answerRequest(match, false, now),
  );
const offerContact = peerKey => changeMatch(peerKey, contacts.offerContact);
const blockPeer = peerKey => changeMatch(peerKey, block);
const unblockPeer = peerKey => changeMatch(peerKey, unblock);
const markRead = peerKey => setFields(peerKey, {unreadCount: 0});
const saveNote = (peerKey, note) => setFields(peerKey, {note});

const sendMessage =
  (peerKey, body) =>
  (dispatch, getState, {crypto}) =>
    dispatch(
      changeMatch(peerKey, (match, now) =>
        messages.sendMessage(match, {id: newUuid(crypto), body}, now),
      ),
    );

const sendAgain = (peerKey, {position}) =>
  changeMatch(peerKey, (match, now) =>
    messages.sendAgain(match, position, now),
  );

const removeMatch =
  peerKey =>
  (dispatch, getState, {account}) =>
    account.matches().remove(peerKey);

const getMeetingSign =
  peerKey =>
  (dispatch, getState, {account, crypto}) =>
    meetingSign(
      {crypto, identity: account.identity()},
      account.matches().get(peerKey),
    );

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
  followMatches,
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
