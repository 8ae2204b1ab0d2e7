import {produce} from 'immer';
import pLimit from 'p-limit';
import {UserFacingError} from '../utils/userFacingError';
import {openBlockStorage} from './blockStorage';
import {messageRecords, removeChat} from './messageStorage';

const MAX_MATCHES = 5000;

const MATCH_PREFIX = 'match/';
// Lists the match records, so that start-up need not list every message too.
const INDEX_NAME = 'matchIndex';

const matchName = peerKey => MATCH_PREFIX + peerKey;

const readMatches = async records => {
  const names =
    (await records.read(INDEX_NAME)) ??
    (await records.namesUnder(MATCH_PREFIX));
  return (await records.readMany(names)).filter(Boolean);
};

// The matches, in memory and on disk. Changes run one at a time, and neither
// memory nor a listener sees one before it is stored.
const openMatchStorage = async ({records, clock}) => {
  const matches = new Map(
    (await readMatches(records)).map(match => [match.peerKey, match]),
  );
  const blocks = await openBlockStorage(records, clock);
  const serially = pLimit(1);
  const listeners = new Set();

  const all = () => [...matches.values()];

  const indexWith = peerKey => {
    if (matches.size >= MAX_MATCHES) {
      throw new UserFacingError(
        `Connections holds ${MAX_MATCHES} people. Remove some to get new matches.`,
      );
    }
    return {[INDEX_NAME]: [...matches.keys(), peerKey].map(matchName)};
  };

  // `edit(draft, now)` changes a draft of the match. If it returns `{message}`, that is
  // stored in the same write. `blank` stands in when there is no match yet.
  const change = (peerKey, edit, blank) =>
    serially(async () => {
      const before = matches.get(peerKey);
      if (!before && !blank) {
        return;
      }
      let message;
      const match = produce(before ?? blank, draft => {
        message = edit(draft, clock.now())?.message;
      });
      if (match === before) {
        return;
      }
      await records.write({
        [matchName(peerKey)]: match,
        ...(message && messageRecords(peerKey, message)),
        ...(!before && indexWith(peerKey)),
        ...blocks.recordsFor(match),
      });
      blocks.noteStored(match);
      matches.set(peerKey, match);
      listeners.forEach(({onChange}) => onChange({before, match, message}));
    });

  const erase = async peerKey => {
    await removeChat(records, peerKey);
    await records.removeUnder(matchName(peerKey));
    matches.delete(peerKey);
  };

  const remove = peerKey =>
    serially(async () => {
      if (!matches.has(peerKey)) {
        return;
      }
      await blocks.addRemoval(matches.get(peerKey));
      await erase(peerKey);
      listeners.forEach(({onRemove}) => onRemove?.(peerKey));
    });

  // Finishes a removal that a kill cut short.
  for (const {peerKey} of all().filter(blocks.wasRemoved)) {
    await erase(peerKey);
  }

  return {
    change,
    remove,
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    settle: () => serially(() => {}),
    get: peerKey => matches.get(peerKey),
    all,
    isBlocked: peerKey =>
      matches.get(peerKey)?.isBlocked || blocks.refuses(peerKey),
  };
};

export {openMatchStorage};
