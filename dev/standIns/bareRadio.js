import {chooseDial as ourPolicy} from '../../src/radio/dialling/dialPolicy';
import {openRadio} from '../../src/radio/radio';
import {openRecords} from '../../src/storage/records';

const ignore = () => {};

const QUIET_LISTENER = {
  statusChanged: ignore,
  rangeChanged: ignore,
  matchChanged: ignore,
  matchRemoved: ignore,
  beaconHeard: ignore,
  pairCounted: ignore,
  failed: error => {
    throw error;
  },
};

const radioSettings = ({
  name,
  headline = '',
  tags,
  interests,
  email = null,
  phone = null,
}) => ({
  isPermitted: true,
  isStealth: false,
  isOnScreen: true,
  profile: {
    displayName: name,
    headline,
    interests,
    contactEmail: email,
    contactPhone: phone,
  },
  tags: tags.map(label => ({label, expiresAt: Infinity})),
  knownEvents: {publicEvents: [], unlockedEvents: []},
});

// The product's radio and storage with no app around them, for simulated people.
const openBareRadio = async ({services, listener, chooseDial = ourPolicy}) => {
  const records = await openRecords(services, 'simulated', ignore);
  const radio = await openRadio({
    services,
    records,
    chooseDial,
    listener: {...QUIET_LISTENER, ...listener},
  });
  return {radio, records};
};

export {openBareRadio, radioSettings};
