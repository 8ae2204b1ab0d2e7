import {messageSchema} from '@earshot/contract/chat';
import pLimit from 'p-limit';
import {acknowledge, giveUp, startSending} from '../../chat/outbox';
import {createChatSeal} from '../../crypto/pairKeys';
import {canChat} from '../../matching/matchState';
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
  reachability,
  ownContact,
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
  const resume = async (channel, match, {deviceId}) => {
    const {peerKey} = match;
    const staysOpen =
      match.outbox.length > 0 || isMidChat(match, wallClock.now());
    const ids = ownIds.shareWith(match);
    const theirs = await channel.swap('resume', {
      ids,
      received: match.receivedCount,
      staysOpen,
      yourAddress: reachability.describeAddress(peerKey, deviceId),
    });
    await change(match, (draft, now) => {
      draft.peerIds = theirs.ids;
      draft.lastInRange = now;
      acknowledge(draft, theirs.received, now);
    });
    ownIds.markHeld(peerKey, ids);
    reachability.noteOurAddress(peerKey, theirs.yourAddress);
    presence.hear(peerKey);
    return staysOpen || theirs.staysOpen;
  };

  // Marks the head of the outbox as sent, and gives it as it goes on air.
  const takeOutgoingItem = async (match, {kind, position}) => {
    const isMessage = kind === 'message';
    const message = isMessage
      ? await matches.readMessage(match.peerKey, position)
      : null;
    const {outbox} = await change(match, (draft, now) => {
      // A message that is damaged, or that the peer would refuse, must not hold
      // up what is queued behind it.
      if (isMessage && !messageSchema.safeParse(message?.body).success) {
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
    let hasSentChatIds = canChat(match);

    // A chat is told more ids than a match, and the two may part before their next link.
    const sendChatIdsOnce = current => {
      if (!hasSentChatIds && canChat(current)) {
        hasSentChatIds = true;
        channel.send('ids', ownIds.shareWith(current));
      }
    };

    const sendNext = async () => {
      const current = requireSameMatch(matches.get(peerKey), match);
      const [next] = current.outbox;
      if (!next) {
        sendChatIdsOnce(current);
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
      } else if (type === 'ids') {
        await change(match, draft => {
          draft.peerIds = value;
        });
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
          ['item', 'chatItem', 'acknowledgement', 'ids'],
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
