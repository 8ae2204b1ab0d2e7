import {Buffer} from 'buffer';
import {z} from 'zod';
import {limits} from './limits.js';
import {compact, lineSchema} from './text.js';

// An Eddystone-UID beacon sends a namespace and an instance. The instance is
// our beacon ID.
const NAMESPACE_BYTES = 10;
const BEACON_ID_BYTES = 6;
const IBEACON_UUID_BYTES = 16;

const isHexOf = (bytes, text) =>
  text.length === 2 * bytes && /^[0-9a-f]+$/.test(text);

const whyNotABeaconId = ({input}) => {
  if (isHexOf(IBEACON_UUID_BYTES, input)) {
    return 'That looks like an iBeacon UUID. Switch the beacon to Eddystone-UID and enter its 12-character beacon ID.';
  }
  if (isHexOf(NAMESPACE_BYTES, input)) {
    return 'That looks like the namespace. Enter the 12-character beacon ID.';
  }
  return 'A beacon ID has 12 characters, from 0 to 9 and A to F.';
};

const beaconIdSchema = z
  .string('Enter the beacon ID.')
  .overwrite(text => compact(text).toLowerCase().replace(/0x|:/g, ''))
  .refine(text => isHexOf(BEACON_ID_BYTES, text), {error: whyNotABeaconId});

const anchorSchema = z.object({
  id: beaconIdSchema,
  eventId: z.uuid(),
  label: lineSchema('The label', {min: 1, max: limits.anchorLabelLength}),
});

// The key, the ID and the result are hex. `hmac(key, bytes)` is HMAC-SHA256.
const anchorNamespace = (hmac, eventKey, beaconId) =>
  hmac(Buffer.from(eventKey, 'hex'), Buffer.from(`earshot anchor ${beaconId}`))
    .slice(0, NAMESPACE_BYTES)
    .toString('hex');

export {
  NAMESPACE_BYTES,
  BEACON_ID_BYTES,
  anchorNamespace,
  anchorSchema,
  beaconIdSchema,
};
