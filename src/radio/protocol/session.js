import {isPaired} from '../../matching/matchState';
import {TIMEOUTS} from '../constants';
import {createFailureLog} from '../failureLog';
import {DwellNotMet, Goodbye, LinkError} from '../link/linkErrors';
import {openChannel} from './channel';

// Gives a function that speaks the whole protocol on one session, from either
// end. It never rejects.
const createSessionRunner = ({
  clock,
  crypto,
  log,
  identity,
  matches,
  sightings,
  hello,
  dwellGate,
  exchangeCards,
  delivery,
  onError,
}) => {
  const logFailure = createFailureLog(log);

  const endLink = (link, error) => {
    if (error instanceof Goodbye) {
      link.sayGoodbye();
    } else {
      link.hangUp();
    }
    // Links fail all day. Anything else, such as a full disk, the user must hear of.
    if (!(error instanceof LinkError)) {
      onError(error);
    } else if (error.cause) {
      logFailure(`Link failed (${error.message})`, error.cause);
    } else {
      log.count(`Link ended (${error.message})`);
    }
  };

  const meet = async (session, channel, sighting) => {
    const isStranger = !isPaired(matches.get(channel.peerKey));
    const {hasMet, trace} = sighting;
    const ours = {dwell: dwellGate.ownVerdict(trace), hasMet};
    const theirs = await channel.swap('status', ours);
    if (isStranger) {
      await dwellGate.pass(session, channel, [ours.dwell, theirs.dwell]);
    }
    hello.vetPeer(channel.peerKey);
    if (isStranger || !ours.hasMet || !theirs.hasMet) {
      await exchangeCards(channel, sighting);
    }
  };

  const talk = async session => {
    const {link} = session;
    const channel = await openChannel(
      {crypto, identity},
      session,
      hello.vetPeer,
    );
    link.setTimeouts(TIMEOUTS.meeting);
    const sighting = await hello.swapHellos(session, channel);
    await meet(session, channel, sighting);

    const match = matches.get(channel.peerKey);
    if (isPaired(match) && (await delivery.resume(channel, match, sighting))) {
      await delivery.run({
        link,
        channel,
        match,
        // Only progress counts. A peer that can store nothing gets longer pauses.
        onProgress: () => sightings.resetBackOff(sighting),
        onError: error => endLink(link, error),
      });
    }
  };

  // Sets when a sighting may be dialled again, by how its link ended.
  const noteOutcome = (dialled, {error, duration}) => {
    // A chat's link that lasted until it fell idle did its job too.
    if (!error || duration >= TIMEOUTS.chat.silence) {
      sightings.resetBackOff(dialled);
    }
    if (error instanceof DwellNotMet) {
      sightings.countDwellRefusal(dialled);
    }
    if (error instanceof Goodbye) {
      sightings.giveUp(dialled);
    } else if (error) {
      sightings.backOff(dialled);
    }
  };

  return async session => {
    const {link, dialled} = session;
    const startedAt = clock.now();
    let error = null;
    try {
      await talk(session);
      link.sayGoodbye();
    } catch (thrown) {
      error = thrown;
      endLink(link, error);
    }
    if (dialled) {
      noteOutcome(dialled, {error, duration: clock.now() - startedAt});
    }
  };
};

export {createSessionRunner};
