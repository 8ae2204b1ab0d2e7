import {createSlice} from '@reduxjs/toolkit';

const merge = (conversation, messages) => {
  const all = [...conversation.messages, ...messages];
  const byPosition = new Map(all.map(message => [message.position, message]));
  conversation.messages = [...byPosition.values()].sort(
    (a, b) => b.position - a.position,
  );
};

// The loaded messages of each chat that is open, newest first, by peer key.
const conversationSlice = createSlice({
  name: 'conversations',
  initialState: {},
  reducers: {
    opened: (state, {payload: {peerKey, messageCount}}) => {
      state[peerKey] = {messages: [], loadedFrom: messageCount};
    },
    closed: (state, {payload: peerKey}) => {
      delete state[peerKey];
    },
    pageLoaded: (state, {payload: {peerKey, from, messages}}) => {
      const conversation = state[peerKey];
      if (conversation) {
        merge(conversation, messages);
        conversation.loadedFrom = Math.min(conversation.loadedFrom, from);
      }
    },
    messageAdded: (state, {payload: {peerKey, message}}) => {
      state[peerKey]?.messages.unshift(message);
    },
  },
  selectors: {
    selectConversation: (state, peerKey) => state[peerKey],
  },
});

const {selectConversation} = conversationSlice.selectors;

export {conversationSlice, selectConversation};
