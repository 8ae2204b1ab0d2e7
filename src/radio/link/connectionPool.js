import {LINK} from '../constants';
import {createLink} from './link';

// Every open session. A session is a link and what is known of who is on it.
const createConnectionPool = ({clock, onSessionEnded}) => {
  // Each session, with a promise that it has ended and its link is down.
  const endings = new Map();

  const sessions = () => [...endings.keys()];

  // `dialled` is the sighting that we dialled, if we did. `run` speaks the
  // protocol on the session, and never rejects.
  const start = (pipe, {isDialler, deviceId, dialled = null}, run) => {
    const link = createLink(pipe, clock);
    const session = {link, isDialler, deviceId, dialled, peerKey: null};
    const runToEnd = async () => {
      await run(session);
      await link.dropped;
      endings.delete(session);
      onSessionEnded();
    };
    endings.set(session, runToEnd());
    return link;
  };

  // Makes this the one session with its peer. It resolves once any older one
  // has stored all that it is going to.
  const claim = async (session, peerKey) => {
    const older = sessions().filter(other => other.peerKey === peerKey);
    session.peerKey = peerKey;
    older.forEach(({link}) => link.hangUp());
    await Promise.all(older.map(other => endings.get(other)));
  };

  return {
    start,
    claim,
    sessions,
    sessionWith: peerKey => sessions().find(each => each.peerKey === peerKey),
    isFull: () => endings.size >= LINK.maxOpen,
    endOverdue: () => sessions().forEach(({link}) => link.endIfOverdue()),
    dropAll: () => sessions().forEach(({link}) => link.drop()),
  };
};

export {createConnectionPool};
