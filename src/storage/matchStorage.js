import {DAY} from '@earshot/contract/time';
import {produce} from 'immer';
import {Refusal} from '../basics/refusal';
import {messageRecords, removeChat} from './messageStorage';
import {singleRecord} from './records';
import {createTurns} from '../basics/turns';

const MAX_MATCHES = 5000;
// Without this, someone who was removed would match again within seconds.
const REMOVAL_BLOCK_TIME = DAY;

const MATCH_PREFIX = 'match/';
// Lists the match records, so that start-up need not list every message too.
const INDEX_NAME = 'matchIndex';
// Kept apart from the matches too, so that a damaged one lifts no block.
const BLOCKS_NAME = 'blocks';
const storedRemovals = singleRecord('removals', []);

const matchName = peerKey => MATCH_PREFIX + peerKey;

const readMatches = async records => {
  const names =
    (await records.read(INDEX_NAME)) ??
    (await records.namesUnder(MATCH_PREFIX));
  return (await records.readMany(names)).filter(Boolean);
};

// The matches, in memory and on disk. Changes run one at a time, and neither
// memory nor a listener sees one before it is stored.
const openMatchStorage = async ({records, clock, onChange, onRemove}) => {
  const matches = new Map(
    (await readMatches(records)).map(match => [match.peerKey, match]),
  );
  let removals = await storedRemovals.read(records);
  let blocks = (await records.read(BLOCKS_NAME)) ?? [];
  const inTurn = createTurns();

  const currentRemovals = () =>
    removals.filter(({until}) => clock.now() < until);

  const indexWith = peerKey => {
    if (matches.size >= MAX_MATCHES) {
      throw new Refusal(
        `Connections holds ${MAX_MATCHES} people. Remove some to get new matches.`,
      );
    }
    return {[INDEX_NAME]: [...matches.keys(), peerKey].map(matchName)};
  };

  const blocksAfter = ({peerKey, isBlocked}) => {
    if (isBlocked === blocks.includes(peerKey)) {
      return blocks;
    }
    return isBlocked
      ? [...blocks, peerKey]
      : blocks.filter(key => key !== peerKey);
  };

  // `edit` changes a draft of the match. If it returns `{message}`, that is
  // stored in the same write. `blank` stands in when there is no match yet.
  const change = (peerKey, edit, blank) =>
    inTurn(async () => {
      const before = matches.get(peerKey);
      if (!before && !blank) {
        return;
      }
      let message;
      const match = produce(before ?? blank, draft => {
        message = edit(draft)?.message;
      });
      if (match === before) {
        return;
      }
      const nextBlocks = blocksAfter(match);
      await records.write({
        [matchName(peerKey)]: match,
        ...(message && messageRecords(peerKey, message)),
        ...(!before && indexWith(peerKey)),
        ...(nextBlocks !== blocks && {[BLOCKS_NAME]: nextBlocks}),
      });
      blocks = nextBlocks;
      matches.set(peerKey, match);
      onChange({before, match, message});
    });

  const erase = async peerKey => {
    await removeChat(records, peerKey);
    await records.removeUnder(matchName(peerKey));
    matches.delete(peerKey);
  };

  const remove = peerKey =>
    inTurn(async () => {
      const until = clock.now() + REMOVAL_BLOCK_TIME;
      const matchCreatedAt = matches.get(peerKey)?.createdAt;
      const withThisOne = [
        ...currentRemovals(),
        {peerKey, until, matchCreatedAt},
      ];
      await storedRemovals.write(records, withThisOne);
      removals = withThisOne;
      await erase(peerKey);
      onRemove(peerKey);
    });

  // Finishes a removal that a kill cut short.
  for (const {peerKey, matchCreatedAt} of removals) {
    if (
      matches.has(peerKey) &&
      matches.get(peerKey).createdAt === matchCreatedAt
    ) {
      await erase(peerKey);
    }
  }

  return {
    change,
    remove,
    settle: () => inTurn(() => {}),
    get: peerKey => matches.get(peerKey),
    all: () => [...matches.values()],
    isBlocked: peerKey =>
      matches.get(peerKey)?.isBlocked ||
      blocks.includes(peerKey) ||
      currentRemovals().some(removal => removal.peerKey === peerKey),
  };
};

export {openMatchStorage};
