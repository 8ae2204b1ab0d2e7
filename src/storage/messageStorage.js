// Each message is a record of its own and is written once. Its delivery state
// is on the match.

// So many unreadable messages in a row mark the end of a chat.
const SEARCH_STEP = 10;

const chatPrefix = peerKey => `chat/${peerKey}/`;
const messageName = (peerKey, position) =>
  `${chatPrefix(peerKey)}message/${position}`;
const receivedName = (peerKey, id) => `${chatPrefix(peerKey)}received/${id}`;
const draftName = peerKey => `${chatPrefix(peerKey)}draft`;

const messageRecords = (peerKey, message) => ({
  [messageName(peerKey, message.position)]: message,
  ...(!message.fromSelf && {[receivedName(peerKey, message.id)]: true}),
});

const hasReceived = async (records, peerKey, id) =>
  Boolean(await records.read(receivedName(peerKey, id)));

const readMessage = (records, peerKey, position) =>
  records.read(messageName(peerKey, position));

// The readable messages from position `from` up to, but without, `to`.
const readMessages = async (records, peerKey, {from, to}) => {
  const names = Array.from({length: to - from}, (_, index) =>
    messageName(peerKey, from + index),
  );
  return (await records.readMany(names)).filter(Boolean);
};

// For a chat whose match, and with it the count of its messages, was lost.
const findLastMessage = async (records, peerKey) => {
  let last = null;
  for (let from = 0; ; from += SEARCH_STEP) {
    const to = from + SEARCH_STEP;
    const messages = await readMessages(records, peerKey, {from, to});
    if (messages.length === 0) {
      return last;
    }
    last = messages.at(-1);
  }
};

const readDraft = async (records, peerKey) =>
  (await records.read(draftName(peerKey))) ?? '';

const writeDraft = (records, peerKey, text) =>
  records.write({[draftName(peerKey)]: text});

const removeChat = (records, peerKey) =>
  records.removeUnder(chatPrefix(peerKey));

export {
  findLastMessage,
  hasReceived,
  messageRecords,
  readDraft,
  readMessage,
  readMessages,
  removeChat,
  writeDraft,
};
