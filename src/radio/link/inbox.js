import {LINK} from '../constants';
import {createFrameReader} from './frames';
import {Goodbye, LinkError} from './linkErrors';

// The frames that have arrived on a link, for one reader to take in order.
const createInbox = () => {
  const readFrames = createFrameReader();
  let bodies = [];
  let ending = null;
  let wakeReader = () => {};

  const accept = ({kind, body}) => {
    if (kind === 'goodbye') {
      throw new Goodbye();
    }
    if (kind === 'hangUp') {
      throw new LinkError('The peer hung up');
    }
    if (bodies.length >= LINK.maxWaitingFrames) {
      throw new LinkError('Too many frames');
    }
    bodies.push(body);
    wakeReader();
  };

  return {
    // Throws when the chunk ends the link.
    add: chunk => readFrames(chunk).forEach(accept),

    // Frames that came before the end can still be read.
    end: error => {
      ending ??= error;
      wakeReader();
    },

    discard: () => {
      bodies = [];
    },

    hasEnded: () => ending !== null,

    read: async () => {
      while (bodies.length === 0) {
        if (ending) {
          throw ending;
        }
        await new Promise(resolve => {
          wakeReader = resolve;
        });
      }
      return bodies.shift();
    },
  };
};

export {createInbox};
