import {isPaired} from '../../matching/matchState';
import {TIMEOUTS} from '../constants';
import {createFailureLog} from '../failureLog';
import {Goodbye, LinkError} from '../link/linkErrors';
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
    if (error instanceof LinkError) {
      logFailure(`Link ended (${error.message})`, error);
    } else {
      onError(error);
    }
  };

  const meet = async (session, channel) => {
    await hello.swapHellos(session, channel);
    const isStranger = !isPaired(matches.get(channel.peerKey));
    const {hasMet, trace} = session.sighting;
    const ours = {dwell: dwellGate.ownVerdict(trace), hasMet};
    const theirs = await channel.swap('status', ours);
    if (isStranger) {
      await dwellGate.pass(session, channel, [ours.dwell, theirs.dwell]);
    }
    hello.vetPeer(channel.peerKey);
    if (isStranger || !ours.hasMet || !theirs.hasMet) {
      await exchangeCards(channel, session.sighting);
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
    await meet(session, channel);

    const match = matches.get(channel.peerKey);
    if (
      isPaired(match) &&
      (await delivery.resume(channel, match, session.sighting))
    ) {
      await delivery.run({
        link,
        channel,
        match,
        // Only progress counts. A peer that can store nothing gets longer pauses.
        onProgress: () => sightings.resetBackOff(session.sighting),
        onError: error => endLink(link, error),
      });
    }
  };

  const noteFailure = (sighting, {error, duration}) => {
    if (error instanceof Goodbye) {
      sightings.giveUp(sighting);
      return;
    }
    // A link that lasted until it fell idle did its job. Counting those as
    // failures would make the pause longer than a backgrounded iPhone stays awake.
    if (duration >= TIMEOUTS.chat.silence) {
      sightings.resetBackOff(sighting);
    }
    sightings.backOff(sighting);
  };

  return async session => {
    const startedAt = clock.now();
    try {
      await talk(session);
      sightings.resetBackOff(session.sighting);
      session.link.sayGoodbye();
    } catch (error) {
      endLink(session.link, error);
      if (session.sighting) {
        const duration = clock.now() - startedAt;
        noteFailure(session.sighting, {error, duration});
      }
    }
  };
};

export {createSessionRunner};
