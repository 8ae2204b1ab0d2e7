import {Buffer} from 'buffer';
import {uuidFrom} from '../../crypto/keys';
import {matchReceipt} from '../../crypto/pairKeys';
import {isPaired} from '../../matching/matchState';
import {applyExchange} from '../../matching/pairing';
import {scoreCards} from '../../matching/score';
import {Goodbye} from '../link/linkErrors';
import {eventsInSlots, fillEventSlots} from './eventSlots';

// Gives a function that swaps cards with a peer, scores them, stores a match
// and swaps referrals.
const createCardExchange = ({
  crypto,
  identity,
  matches,
  presence,
  sightings,
  ownCard,
  swapReferrals,
  onPairCounted,
}) => {
  const swapAndScore = async (channel, own) => {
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

  const storeExchange = (channel, peerId, exchange) => {
    const isMatch = exchange.result.band !== null;
    const edit = (match, now) => {
      // The user may have blocked or removed them while the cards crossed.
      if (matches.isBlocked(match.peerKey)) {
        throw new Goodbye();
      }
      applyExchange(match, exchange, now);
      if (isMatch && !isPaired(match)) {
        match.id = uuidFrom(Buffer.from(channel.handshakeHash));
        // Until they tell us their next ids, in case this link breaks first.
        match.peerIds = [peerId];
      }
    };
    // Nothing is stored of a stranger who does not match.
    return isMatch
      ? matches.changeOrAdd(channel, edit)
      : matches.change(channel.peerKey, edit);
  };

  const countForEvents = async (peerKey, events) => {
    for (const {eventId} of events) {
      const match = matches.get(peerKey);
      if (match && !match.countedEventIds.includes(eventId)) {
        const receipt = matchReceipt({crypto, identity}, match, eventId);
        await onPairCounted({eventId, receipt});
        await matches.change(peerKey, draft => {
          draft.countedEventIds.push(eventId);
        });
      }
    }
  };

  return async (channel, sighting) => {
    const own = ownCard();
    const exchange = await swapAndScore(channel, own);
    const {card, result, sharedEvents} = exchange;
    await storeExchange(channel, sighting.id, exchange);
    sightings.setTraits(sighting, {
      tags: card.tags,
      interests: card.interests,
      sameEvent: sharedEvents.length > 0,
    });

    if (result.band) {
      presence.hear(channel.peerKey);
    }
    if (result.band && channel.hasLowerKey) {
      await countForEvents(channel.peerKey, sharedEvents);
    }

    // Each side sends its referrals after it has stored the match. So once they
    // have crossed, even as empty lists, the exchange is complete on both phones.
    await swapReferrals(channel, own, card);
    // If our card has changed meanwhile, this exchange does not count.
    sightings.setHasMet(sighting, own === ownCard());
  };
};

export {createCardExchange};
