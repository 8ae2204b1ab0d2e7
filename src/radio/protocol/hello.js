import {isPaired} from '../../matching/matchState';
import {unpair} from '../../matching/pairing';
import {Goodbye} from '../link/linkErrors';

// The first step of a session: who is on the link, and whether we talk to them.
const createHello = ({
  matches,
  ownIds,
  pool,
  sightings,
  heardNow,
  ownCard,
  isIos,
}) => {
  // Every refusal is the same goodbye, so no one learns that they are blocked.
  const vetPeer = peerKey => {
    ownIds.markUsedOnLink();
    const isWanted =
      ownCard().tags.length > 0 || isPaired(matches.get(peerKey));
    if (matches.isBlocked(peerKey) || !isWanted) {
      throw new Goodbye();
    }
  };

  // Where a phone that has dialled us advertises, or null if we cannot tell. Only
  // between two iPhones is that the address of the link. An id that we know to
  // be another key's counts for nothing.
  const addressOfCentral = ({deviceId, peerKey}, id) => {
    const isTheirs = sighting =>
      sighting.peerKey === null
        ? sighting.id === id
        : sighting.peerKey === peerKey;
    const heard = heardNow().filter(isTheirs).at(-1);
    const isAndroidPeer = heard && !heard.isIphone;
    return isIos && !isAndroidPeer ? deviceId : (heard?.deviceId ?? null);
  };

  // The phone with the lower key speaks first. If the two have dialled each
  // other, that makes its choice of link the one that both keep. Resolves to
  // the peer's sighting.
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
      deviceId: session.isDialler
        ? session.deviceId
        : addressOfCentral(session, hello.id),
      id: hello.id,
      peerKey,
    });
    if (matchId && matchId !== hello.matchId) {
      await matches.change(peerKey, unpair);
    }
    return sighting;
  };

  return {vetPeer, swapHellos};
};

export {createHello};
