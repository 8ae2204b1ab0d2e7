import {DIAL, LINK} from '../constants';
import {createLink} from './link';

// Every open call. A call is a link and what is known so far of who is on it.
// `runCall` speaks the protocol on one, and never rejects.
const createSwitchboard = ({clock, runCall, onCallEnded}) => {
  const calls = new Set();

  const callWith = peerKey => [...calls].find(call => call.peerKey === peerKey);

  const start = (pipe, details) => {
    const call = {
      ...details,
      link: createLink(pipe, clock),
      peerKey: null,
      // Set once the call stays open for a chat.
      sendQueued: null,
    };
    calls.add(call);
    call.ended = runCall(call)
      .then(() => call.link.dropped)
      .then(() => {
        calls.delete(call);
        onCallEnded();
      });
    return call.link;
  };

  // Makes this the one call with its peer. It resolves once the older call has
  // stored all that it is going to.
  const claim = async (call, peerKey) => {
    const older = [...calls].filter(other => other.peerKey === peerKey);
    call.peerKey = peerKey;
    older.forEach(({link}) => link.hangUp());
    await Promise.all(older.map(({ended}) => ended));
  };

  const chatLinks = () =>
    [...calls].filter(call => call.sendQueued).map(call => call.link);

  // Chats must not hold every slot, or no one else could be dialled.
  const freeASlot = () => {
    const chats = chatLinks();
    const [quietest] = chats.sort((a, b) => b.quietFor() - a.quietFor());
    if (
      chats.length >= DIAL.maxLinks &&
      quietest.quietFor() >= LINK.yieldAfter
    ) {
      quietest.hangUp();
    }
  };

  return {
    start,
    claim,
    callWith,
    chatLinks,
    calls: () => [...calls],
    isFull: () => calls.size >= LINK.maxOpen,

    sweep: () => {
      calls.forEach(({link}) => link.endIfOverdue());
      freeASlot();
    },

    dropAll: () => calls.forEach(({link}) => link.drop()),
  };
};

export {createSwitchboard};
