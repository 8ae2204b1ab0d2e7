// Each message is a record of its own and is written once. Its delivery state
// is on the match.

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

const readDraft = async (records, peerKey) =>
  (await records.read(draftName(peerKey))) ?? '';

const writeDraft = (records, peerKey, text) =>
  records.write({[draftName(peerKey)]: text});

const removeChat = (records, peerKey) =>
  records.removeUnder(chatPrefix(peerKey));

export {
  hasReceived,
  messageRecords,
  readDraft,
  readMessage,
  readMessages,
  removeChat,
  writeDraft,
};
