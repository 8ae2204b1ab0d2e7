import {DAY} from '@earshot/contract/time';
import {singleRecord} from './records';

// Without this, someone who was removed would match again within seconds.
const REMOVAL_BLOCK_TIME = DAY;

// A block is on its match and here too, so that a damaged match lifts no block.
const BLOCKS_NAME = 'blocks';
const storedRemovals = singleRecord('removals', []);

// The keys that this phone refuses: the blocked, and those removed in the last day.
const openBlockStorage = async (records, clock) => {
  let blocks = (await records.read(BLOCKS_NAME)) ?? [];
  let removals = await storedRemovals.read(records);

  const currentRemovals = () =>
    removals.filter(({until}) => clock.now() < until);

  const blocksWith = ({peerKey, isBlocked}) => {
    const others = blocks.filter(key => key !== peerKey);
    return isBlocked ? [...others, peerKey] : others;
  };

  return {
    // What to write along with this match, and what to call once that is stored.
    recordsFor: match =>
      match.isBlocked === blocks.includes(match.peerKey)
        ? {}
        : {[BLOCKS_NAME]: blocksWith(match)},
    noteStored: match => {
      blocks = blocksWith(match);
    },

    addRemoval: async ({peerKey, createdAt}) => {
      const until = clock.now() + REMOVAL_BLOCK_TIME;
      const withThisOne = [...currentRemovals(), {peerKey, createdAt, until}];
      await storedRemovals.write(records, withThisOne);
      removals = withThisOne;
    },

    wasRemoved: match =>
      removals.some(
        ({peerKey, createdAt}) =>
          peerKey === match.peerKey && createdAt === match.createdAt,
      ),

    refuses: peerKey =>
      blocks.includes(peerKey) ||
      currentRemovals().some(removal => removal.peerKey === peerKey),
  };
};

export {openBlockStorage};
