import * as contacts from '../../chat/contacts';
import * as outbox from '../../chat/outbox';
import * as requests from '../../chat/requests';
import {toVCards} from '../../chat/vCards';
import {newUuid} from '../../crypto/keys';
import {meetingSign} from '../../crypto/pairKeys';
import {ownMessage} from '../../shapes';
import {conversationSlice} from '../reducers/conversationReducer';
import {toastShownOnNextScreen} from '../reducers/deviceReducer';
import {selectEventNames} from '../reducers/eventReducer';
import {matchSlice} from '../reducers/matchReducer';
import {openUrl} from './deviceActions';
import {watch} from './watchActions';

const {changed, removed} = matchSlice.actions;
const {messageAdded} = conversationSlice.actions;

// A match keeps its own copy of an event's name, which outlasts the event.
const renameEvents = async (matches, namesById) => {
  const renamedIn = ({event, currentEvent}) =>
    [event, currentEvent]
      .filter(each => namesById.has(each?.eventId))
      .filter(({eventId, name}) => name !== namesById.get(eventId));
  const rename = match => {
    for (const event of renamedIn(match)) {
      event.name = namesById.get(event.eventId);
    }
  };
  const outdated = matches.all().filter(match => renamedIn(match).length > 0);
  for (const {peerKey} of outdated) {
    await matches.change(peerKey, rename);
  }
};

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
    dispatch(watch(selectEventNames, names => renameEvents(matches, names)));
  };

// Resolves once the change is stored. The radio sends whatever it has queued.
const changeMatch =
  (peerKey, edit) =>
  (dispatch, getState, {account}) =>
    account.matches().change(peerKey, edit);

const setFields = (peerKey, fields) =>
  changeMatch(peerKey, match => Object.assign(match, fields));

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
const markRead = peerKey => setFields(peerKey, {unreadCount: 0});
const saveNote = (peerKey, note) => setFields(peerKey, {note});

const sendMessage =
  (peerKey, body) =>
  (dispatch, getState, {account, clock, crypto}) => {
    const message = ownMessage({id: newUuid(crypto), body}, clock.now());
    return account.matches().addMessage(peerKey, message);
  };

const sendAgain = (peerKey, {position}) =>
  changeMatch(peerKey, (match, now) => outbox.sendAgain(match, position, now));

// A change to the block list is in force even when it could not be stored.
const changeBlockList =
  (change, warningIfUnsaved) =>
  async (dispatch, getState, {account, log}) => {
    const saveError = await change(account.matches());
    if (saveError) {
      log.error('The block list was not saved', saveError);
      dispatch(toastShownOnNextScreen(warningIfUnsaved));
    }
  };

const blockPeer = peerKey =>
  changeBlockList(
    matches => matches.block(peerKey),
    'Blocked, but not saved yet. Free some space, or the block ends when Earshot restarts.',
  );

const unblockPeer = peerKey =>
  changeBlockList(
    matches => matches.unblock(peerKey),
    'Unblocked, but not saved yet. Free some space, or the block returns when Earshot restarts.',
  );

const removeMatch = peerKey =>
  changeBlockList(
    matches => matches.remove(peerKey),
    'Removed. Free some more space, or you may match again when Earshot restarts.',
  );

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
