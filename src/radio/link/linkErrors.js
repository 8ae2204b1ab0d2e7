// Ends one link and nothing else. The peer may be dialled again. The log counts
// these by message, so a message is a fixed phrase.
class LinkError extends Error {}

// Either side said goodbye, so this id is not dialled again.
class Goodbye extends LinkError {
  constructor() {
    super('One side turned the other away');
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

export {Goodbye, LinkError, fromPeer};
