import {BEACON_ID_BYTES} from '@earshot/contract/anchor';
import {Buffer} from 'buffer';
import {parse as uuidBytes} from 'uuid';
import {CARD} from '../constants';

// A slot holds a public event's anchor and ID, a private event's proof, or
// random bytes that look like a proof.
const SLOT_BYTES = BEACON_ID_BYTES + 16;

const eventIdBytes = event => Buffer.from(uuidBytes(event.eventId));

// Bound to one link and one sender, so it cannot be replayed or sent back.
const proofOf = (crypto, event, {handshakeHash, senderKey}) =>
  crypto
    .hmac(
      Buffer.from(event.eventKey, 'hex'),
      Buffer.concat([handshakeHash, Buffer.from(senderKey)]),
    )
    .slice(0, SLOT_BYTES);

const slotFor = (crypto, event, binding) => {
  if (!event) {
    return crypto.randomBytes(SLOT_BYTES);
  }
  return event.isPublic
    ? Buffer.concat([Buffer.from(event.beaconId, 'hex'), eventIdBytes(event)])
    : proofOf(crypto, event, binding);
};

const fillEventSlots = (crypto, events, binding) =>
  Array.from({length: CARD.eventSlots}, (_, index) =>
    slotFor(crypto, events[index], binding).toString('base64'),
  );

// Those of our events that are in the peer's slots too.
const eventsInSlots = (crypto, events, slots, binding) => {
  const slotBytes = slots.map(slot => Buffer.from(slot, 'base64'));
  return events.filter(event =>
    slotBytes.some(slot =>
      event.isPublic
        ? slot.slice(BEACON_ID_BYTES).equals(eventIdBytes(event))
        : slot.equals(proofOf(crypto, event, binding)),
    ),
  );
};

export {eventsInSlots, fillEventSlots};
