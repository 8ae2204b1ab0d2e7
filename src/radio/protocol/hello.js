import {isPaired} from '../../matching/matchState';
import {unpair} from '../../matching/pairing';
import {Goodbye} from '../link/linkErrors';

// The first step of a session: who is on the link, and whether we talk to them.
const createHello = ({matches, ownIds, pool, presence, sightings, ownCard}) => {
  // Every refusal is the same goodbye, so no one learns that they are blocked.
  const vetPeer = peerKey => {
    ownIds.markUsedOnLink();
    const isWanted =
      ownCard().tags.length > 0 || isPaired(matches.get(peerKey));
    if (matches.isBlocked(peerKey) || !isWanted) {
      throw new Goodbye();
    }
  };

  // The phone with the lower key speaks first. If the two have dialled each
  // other, that makes its choice of link the one that both keep.
  const swapHellos = async (session, channel) => {
    const {peerKey, hasLowerKey} = channel;
    const first = hasLowerKey ? null : await channel.receive('hello');
    await pool.claim(session, peerKey);
    const id = ownIds.current();
    vetPeer(peerKey);
    const matchId = matches.get(peerKey)?.id ?? null;
    channel.send('hello', {id, matchId});
    const hello = first ?? (await channel.receive('hello'));

    const sighting = sightings.identify({
      id: hello.id,
      isDisputed: (presence.ownerOf(hello.id) ?? peerKey) !== peerKey,
      dialled: session.sighting,
    });
    pool.setSighting(session, sighting);
    if (matchId && matchId !== hello.matchId) {
      await matches.change(peerKey, unpair);
    }
    sightings.setIsStranger(sighting, !isPaired(matches.get(peerKey)));
  };

  return {vetPeer, swapHellos};
};

export {createHello};
