import {isPaired} from '../../matching/matchState';
import {unpair} from '../../matching/pairing';
import {PATIENCE} from '../constants';
import {backOff} from '../dialling/backOff';
import {Goodbye, endAfterError} from '../link/linkErrors';
import {exchangeCards} from './cardExchange';
import {openChannel} from './channel';
import {deliver, resume} from './delivery';
import {ownDwell, passDwellGate} from './dwellGate';

// Every refusal is the same goodbye, so no one learns that they are blocked.
const vetPeer = ({matches, card, ownIds}, peerKey) => {
  ownIds.markCalled();
  const isWanted = card().tags.length > 0 || isPaired(matches.get(peerKey));
  if (matches.isBlocked(peerKey) || !isWanted) {
    throw new Goodbye();
  }
};

const noteClaimedId = ({presence, sightings}, call, id) => {
  // Two keys claim this id. What one of them does must not count against the other.
  const isDisputed = (presence.ownerOf(id) ?? call.peerKey) !== call.peerKey;
  const claimed = isDisputed ? sightings.unkept(id) : sightings.of(id);
  // We dialled an address whose id we had not heard.
  if (call.isDialler && call.sighting.id === call.deviceId) {
    claimed.deviceId = call.deviceId;
    claimed.lastSeen = call.sighting.lastSeen;
  }
  // The id that we dialled has gone out of use, or led to the wrong phone.
  if (call.sighting && call.sighting !== claimed) {
    call.sighting.isGivenUp = true;
  }
  call.sighting = claimed;
};

// The phone with the lower key speaks first. If the two have dialled each
// other, that makes its choice of link the one that both keep.
const swapHellos = async (radio, call, channel) => {
  const {matches, ownIds, switchboard} = radio;
  const {peerKey, hasLowerKey} = channel;
  const first = hasLowerKey ? null : await channel.receive('hello');
  await switchboard.claim(call, peerKey);
  const id = ownIds.current();
  vetPeer(radio, peerKey);
  const matchId = matches.get(peerKey)?.id ?? null;
  channel.send('hello', {id, matchId});
  const hello = first ?? (await channel.receive('hello'));

  noteClaimedId(radio, call, hello.id);
  if (matchId && matchId !== hello.matchId) {
    await matches.change(peerKey, unpair);
  }
  call.sighting.isStranger = !isPaired(matches.get(peerKey));
};

const meet = async (radio, call, channel) => {
  await swapHellos(radio, call, channel);
  const {isStranger, hasMet} = call.sighting;
  const ours = {dwell: ownDwell(radio, call.sighting), hasMet};
  const theirs = await channel.swap('stance', ours);
  if (isStranger) {
    await passDwellGate(radio, call, channel, [ours.dwell, theirs.dwell]);
  }
  vetPeer(radio, channel.peerKey);
  if (isStranger || !ours.hasMet || !theirs.hasMet) {
    await exchangeCards(radio, call, channel);
  }
};

const talk = async (radio, call) => {
  const channel = await openChannel(radio, call, peerKey =>
    vetPeer(radio, peerKey),
  );
  call.link.expect(PATIENCE.meeting);
  await meet(radio, call, channel);

  const match = radio.matches.get(channel.peerKey);
  if (isPaired(match) && (await resume(radio, channel, match))) {
    await deliver(radio, call, channel, match);
  }
};

const noteEnding = (radio, sighting, {error, duration}) => {
  if (error instanceof Goodbye) {
    sighting.isGivenUp = true;
    return;
  }
  // A link that lasted until it fell idle did its job. Counting those up would soon
  // make the pause longer than a dozing iPhone stays awake.
  if (duration >= PATIENCE.chat.silence) {
    sighting.failures = 0;
  }
  backOff(radio, sighting);
};

// Speaks the whole protocol on one link, from either end.
const runCall = async (radio, call) => {
  const startedAt = radio.steadyClock.now();
  try {
    await talk(radio, call);
    call.sighting.failures = 0;
    call.link.sayGoodbye();
  } catch (error) {
    endAfterError(radio, call, error);
    if (call.sighting) {
      const duration = radio.steadyClock.now() - startedAt;
      noteEnding(radio, call.sighting, {error, duration});
    }
  }
};

export {runCall};
