// Ends one link and nothing else. The peer may be dialled again.
class LinkError extends Error {}

// Either side said goodbye, so this id is not dialled again.
class Goodbye extends LinkError {}

// Runs code on bytes from a peer, where any failure is the peer's doing.
const fromPeer = read => {
  try {
    return read();
  } catch (error) {
    throw new LinkError(`Bad frame: ${error.message}`);
  }
};

// Links fail all day. Anything else, such as a full disk, the user must hear of.
const endAfterError = ({listener}, {link}, error) => {
  if (error instanceof Goodbye) {
    link.sayGoodbye();
  } else {
    link.hangUp();
  }
  if (!(error instanceof LinkError)) {
    listener.failed(error);
  }
};

export {Goodbye, LinkError, endAfterError, fromPeer};
