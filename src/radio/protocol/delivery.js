import pLimit from 'p-limit';
import {acknowledge, giveUp, startSending} from '../../chat/outbox';
import {createChatSeal} from '../../crypto/pairKeys';
import {hasReceived, readMessage} from '../../storage/messageStorage';
import {DIAL, PATIENCE} from '../constants';
import {LinkError, endAfterError} from '../link/linkErrors';
import {applyIncomingItem, outgoingItem, packetTypeOf} from './items';

// Gives a function that changes the match and resolves to the result. It ends
// the link if the user has blocked or removed the peer since it opened.
const changerOf = ({matches}, {peerKey, id}) => {
  const stillPaired = match => {
    if (match?.id !== id) {
      throw new LinkError('The match has ended');
    }
    return match;
  };
  return async edit => {
    await matches.change(peerKey, match => edit(stillPaired(match)));
    return stillPaired(matches.get(peerKey));
  };
};

// Two matches tell each other their next ids and how far their logs have got.
// Resolves to whether either wants the link to stay open.
const resume = async (radio, channel, match) => {
  const {clock, ownIds, presence} = radio;
  const change = changerOf(radio, match);
  const isMidChat =
    clock.now() - match.lastMessage?.passedAt < PATIENCE.chat.silence;
  const isKeptPoll =
    radio.isUnseen() &&
    radio.switchboard.chatLinks().length < DIAL.pollsKeptOpen;
  const staysOpen = match.outbox.length > 0 || isMidChat || isKeptPoll;
  const ids = ownIds.list();
  const theirs = await channel.swap('resume', {
    ids,
    received: match.receivedCount,
    staysOpen,
  });
  await change(draft => {
    draft.peerIds = theirs.ids;
    draft.lastInRange = clock.now();
    acknowledge(draft, theirs.received, clock.now());
  });
  ownIds.markTold(match.peerKey, ids);
  presence.hear(match.peerKey);
  return staysOpen || theirs.staysOpen;
};

// Sends and receives items, one at a time each way, until the link ends.
const deliver = async (radio, call, channel, match) => {
  const {clock, matches, presence, records} = radio;
  const {peerKey} = match;
  const change = changerOf(radio, match);
  const chatSeal = createChatSeal(radio, match);
  const serially = pLimit(1);
  let numberOnAir = null;

  const sendNext = async () => {
    const next = matches.get(peerKey)?.outbox[0];
    if (!next) {
      call.link.expect(PATIENCE.chat);
    }
    if (!next || next.number === numberOnAir) {
      return;
    }
    numberOnAir = next.number;
    const isMessage = next.kind === 'message';
    const message =
      isMessage && (await readMessage(records, peerKey, next.position));
    const {outbox} = await change(draft => {
      // A damaged record must not hold up what is queued behind it.
      if (isMessage && !message) {
        giveUp(draft, draft.outbox[0]);
      }
      startSending(draft, clock.now());
    });
    const item = outgoingItem(outbox[0], {
      message,
      contact: radio.contact(),
      now: clock.now(),
    });
    call.link.expect(PATIENCE.acknowledgement);
    channel.send(packetTypeOf(item), item, chatSeal);
  };

  const receiveItem = async item => {
    const isRepeat =
      item.kind === 'message' && (await hasReceived(records, peerKey, item.id));
    await change(draft =>
      applyIncomingItem(draft, item, {isRepeat, now: clock.now()}),
    );
    channel.send('acknowledgement', item.number);
  };

  const handle = async ({type, value}) => {
    if (type === 'acknowledgement') {
      await change(draft => acknowledge(draft, value, clock.now()));
    } else {
      await receiveItem(value);
    }
    presence.hear(peerKey);
    // Only progress counts. A peer that can store nothing gets longer pauses.
    call.sighting.failures = 0;
  };

  call.sendQueued = () =>
    serially(sendNext).catch(error => endAfterError(radio, call, error));
  for (;;) {
    await serially(sendNext);
    const packet = await channel.receiveAny(
      ['item', 'chatItem', 'acknowledgement'],
      chatSeal,
    );
    await serially(() => handle(packet));
  }
};

export {deliver, resume};
