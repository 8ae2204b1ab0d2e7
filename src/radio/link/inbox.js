import {LINK} from '../constants';
import {createFrameReader} from './frames';
import {Goodbye, LinkError} from './linkErrors';

// The frames that have arrived on a link, for one reader to take in order.
const createInbox = () => {
  const readFrames = createFrameReader();
  let bodies = [];
  let ending = null;
  let wakeReader = () => {};

  // Frames that came before the end can still be read.
  const end = error => {
    ending ??= error;
    wakeReader();
  };

  const accept = ({kind, body}) => {
    if (bodies.length >= LINK.maxWaitingFrames) {
      throw new LinkError('Too many frames');
    }
    if (kind === 'data') {
      bodies.push(body);
      wakeReader();
    } else {
      end(
        kind === 'goodbye' ? new Goodbye() : new LinkError('The peer hung up'),
      );
    }
  };

  return {
    end,

    // Throws at a bad frame.
    add: chunk => readFrames(chunk).forEach(accept),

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
