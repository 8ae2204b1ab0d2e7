import pLimit from 'p-limit';
import {acknowledge, giveUp, startSending} from '../../chat/outbox';
import {createChatSeal} from '../../crypto/pairKeys';
import {receivedMessage} from '../../shapes';
import {DIAL, LINK, TIMEOUTS} from '../constants';
import {LinkError} from '../link/linkErrors';
import {applyIncomingItem, outgoingItem, packetTypeOf} from './items';

// Ends the link if the user has blocked or removed the peer since it opened.
const requireSameMatch = (current, {id}) => {
  if (current?.id !== id) {
    throw new LinkError('The match has ended');
  }
  return current;
};

const isMidChat = ({lastMessage}, now) =>
  lastMessage !== null && now - lastMessage.passedAt < TIMEOUTS.chat.silence;

// Carries the two outboxes of a match across its link.
const createDelivery = ({
  wallClock,
  crypto,
  identity,
  matches,
  ownIds,
  presence,
  ownContact,
  isUndiscoverable,
}) => {
  // By peer key, each link that stays open for a chat: `{link, sendQueued}`.
  const chats = new Map();

  // Resolves to the changed match. A `message` is stored in the same write.
  const change = async (match, edit, message) => {
    const {peerKey} = match;
    const checkedEdit = (draft, now) =>
      edit(requireSameMatch(draft, match), now);
    await (message
      ? matches.addMessage(peerKey, message, checkedEdit)
      : matches.change(peerKey, checkedEdit));
    return requireSameMatch(matches.get(peerKey), match);
  };

  // Two matches tell each other their next ids and how far their logs have got.
  // Resolves to whether either wants the link to stay open.
  const resume = async (channel, match) => {
    const isKeptPoll = isUndiscoverable() && chats.size < DIAL.pollsKeptOpen;
    const staysOpen =
      match.outbox.length > 0 ||
      isMidChat(match, wallClock.now()) ||
      isKeptPoll;
    const ids = ownIds.list();
    const theirs = await channel.swap('resume', {
      ids,
      received: match.receivedCount,
      staysOpen,
    });
    await change(match, (draft, now) => {
      draft.peerIds = theirs.ids;
      draft.lastInRange = now;
      acknowledge(draft, theirs.received, now);
    });
    ownIds.markTold(match.peerKey, ids);
    presence.hear(match.peerKey);
    return staysOpen || theirs.staysOpen;
  };

  // Marks the head of the outbox as sent, and gives it as it goes on air.
  const takeOutgoingItem = async (match, {kind, position}) => {
    const isMessage = kind === 'message';
    const message = isMessage
      ? await matches.readMessage(match.peerKey, position)
      : null;
    const {outbox} = await change(match, (draft, now) => {
      // A damaged record must not hold up what is queued behind it.
      if (isMessage && !message) {
        giveUp(draft, draft.outbox[0]);
      }
      startSending(draft, now);
    });
    return outgoingItem(outbox[0], {
      message,
      contact: ownContact(),
      now: wallClock.now(),
    });
  };

  const storeIncomingItem = (match, item) =>
    change(
      match,
      (draft, now) => applyIncomingItem(draft, item, now),
      item.kind === 'message' ? receivedMessage(item, wallClock.now()) : null,
    );

  // Sends and receives items, one at a time each way, and rejects when the link
  // ends. A send that `sendQueued` started reports its failure to `onError`.
  const run = async ({link, channel, match, onProgress, onError}) => {
    const {peerKey} = match;
    const chatSeal = createChatSeal({crypto, identity}, match);
    const serially = pLimit(1);
    let numberOnAir = null;

    const sendNext = async () => {
      const next = matches.get(peerKey)?.outbox[0];
      if (!next) {
        link.setTimeouts(TIMEOUTS.chat);
      } else if (next.number !== numberOnAir) {
        numberOnAir = next.number;
        const item = await takeOutgoingItem(match, next);
        link.setTimeouts(TIMEOUTS.acknowledgement);
        channel.send(packetTypeOf(item), item, chatSeal);
      }
    };

    const handle = async ({type, value}) => {
      if (type === 'acknowledgement') {
        await change(match, (draft, now) => acknowledge(draft, value, now));
      } else {
        await storeIncomingItem(match, value);
        channel.send('acknowledgement', value.number);
      }
      presence.hear(peerKey);
      onProgress();
    };

    const sendQueued = () => serially(sendNext).catch(onError);
    chats.set(peerKey, {link, sendQueued});
    try {
      for (;;) {
        await serially(sendNext);
        const packet = await channel.receiveAny(
          ['item', 'chatItem', 'acknowledgement'],
          chatSeal,
        );
        await serially(() => handle(packet));
      }
    } finally {
      chats.delete(peerKey);
    }
  };

  // Chats must not hold every slot, or no one else could be dialled.
  const freeASlot = () => {
    const [quietest] = [...chats.values()]
      .map(({link}) => link)
      .sort((a, b) => b.quietFor() - a.quietFor());
    if (chats.size >= DIAL.maxLinks && quietest.quietFor() >= LINK.yieldAfter) {
      quietest.hangUp();
    }
  };

  return {
    resume,
    run,
    freeASlot,
    sendQueued: peerKey => chats.get(peerKey)?.sendQueued(),
  };
};

export {createDelivery};
