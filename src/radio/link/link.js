import {LINK, TIMEOUTS} from '../constants';
import {encodeFrame} from './frames';
import {createInbox} from './inbox';
import {LinkError} from './linkErrors';

// Frames over one Bluetooth connection, from either end. The pipe is
// `{maxPayload, send(chunk), hangUp()}`, and a dialler's has `readRssi()` too.
const createLink = (pipe, clock) => {
  const inbox = createInbox();
  let sending = Promise.resolve();
  let unsentFrames = 0;
  let isDropped = false;
  let activeAt = clock.now();
  let stage = {...TIMEOUTS.handshake, startedAt: activeAt};
  let markDropped;
  const dropped = new Promise(resolve => {
    markDropped = resolve;
  });

  const drop = () => {
    if (!isDropped) {
      isDropped = true;
      inbox.end(new LinkError('The link was dropped'));
      pipe.hangUp();
      markDropped();
    }
  };

  const dropAfterFailedWrite = cause => {
    inbox.end(new LinkError('A write failed', {cause}));
    drop();
  };

  const sendChunks = async frame => {
    for (let at = 0; at < frame.length && !isDropped; at += pipe.maxPayload) {
      await pipe.send(frame.slice(at, at + pipe.maxPayload));
      activeAt = clock.now();
    }
    unsentFrames -= 1;
  };

  const send = frame => {
    unsentFrames += 1;
    if (unsentFrames > LINK.maxWaitingFrames) {
      drop();
    }
    sending = sending.then(() => sendChunks(frame)).catch(dropAfterFailedWrite);
  };

  const setTimeouts = timeouts => {
    if (!inbox.hasEnded()) {
      activeAt = clock.now();
      stage = {...timeouts, startedAt: activeAt};
    }
  };

  // Stops listening at once, and hangs up when the last frame has gone. A read
  // that is waiting rejects with `reason`.
  const endWith = (kind, reason = new LinkError('We closed the link')) => {
    inbox.discard();
    if (!inbox.hasEnded()) {
      setTimeouts(TIMEOUTS.lastFrame);
      inbox.end(reason);
      send(encodeFrame(kind));
      sending.then(drop);
    }
  };

  const quietFor = () => clock.now() - activeAt;

  return {
    setTimeouts,
    quietFor,
    dropped,
    read: inbox.read,
    write: body => send(encodeFrame('data', body)),
    sayGoodbye: () => endWith('goodbye'),
    hangUp: () => endWith('hangUp'),
    drop,

    readRssi: () =>
      pipe.readRssi().catch(cause => {
        throw new LinkError('The signal could not be read', {cause});
      }),

    receive: chunk => {
      if (inbox.hasEnded()) {
        return;
      }
      activeAt = clock.now();
      try {
        inbox.add(chunk);
        if (inbox.hasEnded()) {
          drop();
        }
      } catch (error) {
        endWith('hangUp', error);
      }
    },

    endIfOverdue: () => {
      const isOverdue =
        quietFor() >= stage.silence ||
        clock.now() - stage.startedAt >= stage.total;
      if (isOverdue && inbox.hasEnded()) {
        drop();
      } else if (isOverdue) {
        endWith('hangUp', new LinkError('The link timed out'));
      }
    },
  };
};

export {createLink};
