import {produce} from 'immer';
import pLimit from 'p-limit';
import {noteMessage} from '../chat/outbox';
import * as pairing from '../matching/pairing';
import {newMatch, withDefaults} from '../shapes';
import {UserFacingError} from '../utils/userFacingError';
import {openBlockList} from './blockStorage';
import {matchName, openMatchIndex} from './matchIndex';
import {
  findLastMessage,
  hasReceived,
  messageRecords,
  readMessage,
  removeChat,
} from './messageStorage';

const MAX_MATCHES = 5000;

// A block is on its match and on the block list. Either is enough, so neither a
// damaged record nor a failed write lifts one.
const readMatches = async ({records, index, blockList}) => {
  const names = index.names();
  const stored = await records.readMany(names);
  names.filter((_, place) => !stored[place]).forEach(index.drop);
  return stored
    .filter(Boolean)
    .map(withDefaults)
    .map(match =>
      blockList.hasBlock(match.peerKey) ? produce(match, pairing.block) : match,
    );
};

// A chat outlives a damaged match record, and shows again on the next match.
const withRecoveredChat = async (records, match) => {
  const last = await findLastMessage(records, match.peerKey);
  if (!last) {
    return match;
  }
  const {position, body, fromSelf, sentAt} = last;
  return {
    ...match,
    messageCount: position + 1,
    recoveredCount: position + 1,
    lastMessage: {body, fromSelf, passedAt: sentAt},
  };
};

// The matches, in memory and on disk. Changes run one at a time, and neither
// memory nor a listener sees one before it is stored. Block and Remove are the
// exceptions: they must work on a full disk.
const openMatchStorage = async ({records, clock}) => {
  const index = await openMatchIndex(records);
  const blockList = await openBlockList({records, clock});
  const loaded = await readMatches({records, index, blockList});
  const matches = new Map(loaded.map(match => [match.peerKey, match]));
  const serially = pLimit(1);
  const listeners = new Set();

  const edited = (match, edit) =>
    produce(match, draft => {
      edit(draft, clock.now());
    });

  const publish = (match, message) => {
    const before = matches.get(match.peerKey);
    matches.set(match.peerKey, match);
    listeners.forEach(({onChange}) => onChange?.({before, match, message}));
  };

  const store = async (match, message) => {
    if (match !== matches.get(match.peerKey)) {
      await records.write({
        [matchName(match.peerKey)]: match,
        ...(message && messageRecords(match.peerKey, message)),
      });
      publish(match, message);
    }
  };

  const add = async (peer, edit) => {
    if (matches.size >= MAX_MATCHES) {
      throw new UserFacingError(
        `Connections holds ${MAX_MATCHES} people. Remove some to get new matches.`,
      );
    }
    const blank = await withRecoveredChat(records, newMatch(peer, clock.now()));
    const match = edited(blank, edit);
    const name = matchName(match.peerKey);
    await index.add(name, {[name]: match});
    publish(match);
  };

  const erase = async peerKey => {
    await removeChat(records, peerKey);
    await records.removeUnder(matchName(peerKey));
    index.drop(matchName(peerKey));
    matches.delete(peerKey);
    listeners.forEach(({onRemove}) => onRemove?.(peerKey));
  };

  // A match can be removed while a task waits its turn. The task is then skipped.
  const withMatch = (peerKey, task) =>
    serially(() => (matches.has(peerKey) ? task(matches.get(peerKey)) : null));

  // Finishes a removal that a kill cut short.
  for (const {peerKey} of loaded.filter(blockList.wasRemoved)) {
    await erase(peerKey);
  }

  return {
    get: peerKey => matches.get(peerKey),
    all: () => [...matches.values()],
    readMessage: (peerKey, position) => readMessage(records, peerKey, position),
    isBlocked: peerKey =>
      matches.get(peerKey)?.isBlocked || blockList.refuses(peerKey),

    // `edit(draft, now)` changes a draft of the match.
    change: (peerKey, edit) =>
      withMatch(peerKey, match => store(edited(match, edit))),

    changeOrAdd: (peer, edit) =>
      serially(() => {
        const match = matches.get(peer.peerKey);
        return match ? store(edited(match, edit)) : add(peer, edit);
      }),

    // Stores the message and the edited match in one write, and resolves to the
    // stored message. One that the peer has sent before is not stored again.
    addMessage: (peerKey, message, edit = () => {}) =>
      withMatch(peerKey, async before => {
        const match = edited(before, edit);
        if (await hasReceived(records, peerKey, message.id)) {
          return store(match);
        }
        const placed = {...message, position: match.messageCount};
        await store(
          edited(match, (draft, now) => noteMessage(draft, placed, now)),
          placed,
        );
        return placed;
      }),

    // These three resolve to an error if the block list has yet to be stored.
    block: peerKey =>
      withMatch(peerKey, before => {
        const match = edited(before, pairing.block);
        blockList.addBlock(peerKey);
        publish(match);
        return blockList.save({[matchName(peerKey)]: match});
      }),

    unblock: peerKey =>
      withMatch(peerKey, async before => {
        await store(edited(before, pairing.unblock));
        blockList.deleteBlock(peerKey);
        return blockList.save();
      }),

    remove: peerKey =>
      withMatch(peerKey, async match => {
        blockList.addRemoval(match);
        const saveError = await blockList.save();
        await erase(peerKey);
        // Erasing may have made the room that the list lacked.
        return saveError ? blockList.save() : null;
      }),

    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    // Resolves once the changes under way have ended.
    close: () => serially(blockList.close),
  };
};

export {openMatchStorage};
