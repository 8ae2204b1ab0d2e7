// Ends one link and nothing else. The peer may be dialled again. The log counts
// these by message, so a message is a fixed phrase.
class LinkError extends Error {}

// Either side said goodbye, so this id is not dialled again.
class Goodbye extends LinkError {
  constructor() {
    super('One side turned the other away');
  }
}

class DwellNotMet extends LinkError {
  constructor() {
    super('Not near for long enough yet');
  }
}

// Runs code on bytes from a peer, where any failure is the peer's doing.
const fromPeer = read => {
  try {
    return read();
  } catch (cause) {
    throw new LinkError('The peer sent a bad frame', {cause});
  }
};

export {DwellNotMet, Goodbye, LinkError, fromPeer};
