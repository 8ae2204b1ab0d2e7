import {
  readDraft,
  readMessages,
  writeDraft,
} from '../../storage/messageStorage';
import {
  conversationSlice,
  selectConversation,
} from '../reducers/conversationReducer';
import {selectMatch} from '../reducers/matchReducer';

const PAGE_SIZE = 50;

const {
  opened,
  closed: closeConversation,
  pageLoaded,
} = conversationSlice.actions;

const loadOlderMessages =
  peerKey =>
  async (dispatch, getState, {account}) => {
    const to = selectConversation(getState(), peerKey)?.loadedFrom;
    if (to > 0) {
      const from = Math.max(0, to - PAGE_SIZE);
      const messages = await readMessages(account.records(), peerKey, {
        from,
        to,
      });
      dispatch(pageLoaded({peerKey, from, messages}));
    }
  };

const openConversation = peerKey => (dispatch, getState) => {
  const {messageCount} = selectMatch(getState(), peerKey);
  dispatch(opened({peerKey, messageCount}));
  return dispatch(loadOlderMessages(peerKey));
};

const loadDraft =
  peerKey =>
  (dispatch, getState, {account}) =>
    readDraft(account.records(), peerKey);

const saveDraft =
  (peerKey, text) =>
  (dispatch, getState, {account}) =>
    writeDraft(account.records(), peerKey, text);

export {
  closeConversation,
  loadDraft,
  loadOlderMessages,
  openConversation,
  saveDraft,
};
