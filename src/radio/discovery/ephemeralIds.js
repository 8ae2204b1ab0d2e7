import {storedEphemeralIds} from '../../storage/ephemeralIdStorage';
import {IDS} from '../constants';
import {SERVICE_UUID} from '../uuids';

// An id is base64url text, because an iPhone can advertise only a name.
const ID_PATTERN = new RegExp(`^[\\w-]{${IDS.length}}$`);

const newId = crypto =>
  crypto
    .randomBytes(IDS.length)
    .toString('base64')
    .slice(0, IDS.length)
    .replace(/\+/g, '-')
    .replace(/\//g, '_');

// Android sends its id as service data, and iOS as its local name.
const idInAdvert = ({serviceData, localName}) => {
  const id = serviceData[SERVICE_UUID]?.toString('latin1') ?? localName;
  return id && ID_PATTERN.test(id) ? id : null;
};

// Our own current id and the next few. They are stored, so that matches still
// know this phone after a restart.
const openOwnIds = async ({records, crypto, clock, onError}) => {
  let ids = await storedEphemeralIds.read(records);
  let currentPeriod = null;
  let wasCalled = false;
  const lastToldTo = new Map();

  const periodNow = () => Math.floor(clock.now() / IDS.lifetime);

  const startFrom = kept => {
    ids = Array.from(
      {length: 1 + IDS.toldAhead},
      (_, index) => kept[index] ?? newId(crypto),
    );
    currentPeriod = periodNow();
    wasCalled = false;
    storedEphemeralIds.write(records, ids).catch(onError);
  };

  return {
    // An id is taken only when it is needed, so time off air uses none up.
    current: () => {
      if (currentPeriod !== periodNow()) {
        startFrom(ids.slice(1));
      }
      return ids[0];
    },

    retireCurrent: () => {
      currentPeriod = null;
    },

    markCalled: () => {
      wasCalled = true;
    },

    wasCalled: () => wasCalled,

    discardAll: () => startFrom([]),

    list: () => ids,

    markTold: (peerKey, toldIds) => lastToldTo.set(peerKey, toldIds.at(-1)),

    knowsNext: peerKey => ids.indexOf(lastToldTo.get(peerKey)) > 0,
  };
};

export {ID_PATTERN, idInAdvert, openOwnIds};
