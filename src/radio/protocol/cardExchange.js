import {Buffer} from 'buffer';
import {uuidFrom} from '../../crypto/keys';
import {matchReceipt} from '../../crypto/pairKeys';
import {isPaired} from '../../matching/matchState';
import {applyExchange, newMatch} from '../../matching/pairing';
import {scoreCards} from '../../matching/score';
import {Goodbye} from '../link/linkErrors';
import {eventsInSlots, fillEventSlots} from './eventSlots';

const swapAndScore = async ({crypto, identity}, channel, own) => {
  const {handshakeHash, peerKey} = channel;
  const card = await channel.swap('card', {
    ...own,
    events: fillEventSlots(crypto, own.events, {
      handshakeHash,
      senderKey: identity.ownKey,
    }),
  });
  const sharedEvents = eventsInSlots(crypto, own.events, card.events, {
    handshakeHash,
    senderKey: peerKey,
  });
  const result = scoreCards(own, card, sharedEvents.length > 0);
  return {card, result, sharedEvents, ownEvents: own.events};
};

// Stores nothing of a stranger who does not match.
const storeExchange = ({matches, clock}, call, channel, exchange) => {
  const isMatch = exchange.result.band !== null;
  return matches.change(
    channel.peerKey,
    match => {
      // The user may have blocked or removed them while the cards crossed.
      if (matches.isBlocked(match.peerKey)) {
        throw new Goodbye();
      }
      applyExchange(match, exchange, clock.now());
      if (isMatch && !isPaired(match)) {
        match.id = uuidFrom(Buffer.from(channel.handshakeHash));
        // Until they tell us their next ids, in case this link breaks first.
        match.peerIds = [call.sighting.id];
      }
    },
    isMatch ? newMatch(channel, clock.now()) : null,
  );
};

const countForEvents = async (radio, peerKey, events) => {
  const {matches, listener} = radio;
  for (const {eventId} of events) {
    const match = matches.get(peerKey);
    if (match && !match.countedEventIds.includes(eventId)) {
      await listener.pairCounted({
        eventId,
        receipt: matchReceipt(radio, match, eventId),
      });
      await matches.change(peerKey, draft => {
        draft.countedEventIds.push(eventId);
      });
    }
  }
};

const swapReferrals = async (radio, {sighting}, channel, {own, card}) => {
  const bothHaveTags = own.tags.length > 0 && card.tags.length > 0;
  const others = radio.heardNow().filter(other => other !== sighting);
  const ids = await channel.swap(
    'referrals',
    bothHaveTags ? radio.refer(channel.peerKey, card, others) : [],
  );
  for (const referred of ids.map(radio.sightings.find).filter(Boolean)) {
    referred.isReferred = true;
  }
};

const exchangeCards = async (radio, call, channel) => {
  const own = radio.card();
  const exchange = await swapAndScore(radio, channel, own);
  const {card, result, sharedEvents} = exchange;
  await storeExchange(radio, call, channel, exchange);
  call.sighting.traits = {tags: card.tags, interests: card.interests};

  if (result.band) {
    radio.presence.hear(channel.peerKey);
  }
  if (result.band && channel.hasLowerKey) {
    await countForEvents(radio, channel.peerKey, sharedEvents);
  }

  // The peer's referrals also tell us that it has stored its side.
  await swapReferrals(radio, call, channel, {own, card});
  // If our card has changed meanwhile, this exchange does not count.
  call.sighting.hasMet = own === radio.card();
};

export {exchangeCards};
