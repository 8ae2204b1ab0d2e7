import {DAY, SECOND} from '@earshot/contract/time';

// Without this, someone who was removed would match again within seconds.
const REMOVAL_BLOCK_TIME = DAY;
const RETRY_SAVE_AFTER = 10 * SECOND;

// The keys that this phone refuses: the blocked, and those removed in the last
// day. A change is in force at once, and `save` makes it outlast a restart.
const openBlockList = async ({records, clock}) => {
  const blocks = new Set(await records.read('blocks'));
  let removals = (await records.read('removals')) ?? [];
  let retryTimer = null;

  const currentRemovals = () =>
    removals.filter(({until}) => clock.now() < until);

  // Resolves to the error if the write failed, and otherwise to null. After a
  // failure it keeps trying to store the list.
  const save = async (otherRecords = {}) => {
    clock.clearTimeout(retryTimer);
    try {
      await records.write({...otherRecords, blocks: [...blocks], removals});
      return null;
    } catch (error) {
      retryTimer = clock.setTimeout(() => save(), RETRY_SAVE_AFTER);
      return error;
    }
  };

  return {
    save,
    close: () => clock.clearTimeout(retryTimer),

    addBlock: peerKey => blocks.add(peerKey),
    deleteBlock: peerKey => blocks.delete(peerKey),
    hasBlock: peerKey => blocks.has(peerKey),

    addRemoval: ({peerKey, createdAt}) => {
      const until = clock.now() + REMOVAL_BLOCK_TIME;
      removals = [...currentRemovals(), {peerKey, createdAt, until}];
    },

    wasRemoved: match =>
      removals.some(
        ({peerKey, createdAt}) =>
          peerKey === match.peerKey && createdAt === match.createdAt,
      ),

    refuses: peerKey =>
      blocks.has(peerKey) ||
      currentRemovals().some(removal => removal.peerKey === peerKey),
  };
};

export {openBlockList};
