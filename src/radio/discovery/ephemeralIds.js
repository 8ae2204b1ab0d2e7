import {SERVICE_UUID} from '../uuids';

// An id is base64url text, because an iPhone can advertise only a name, and may
// cut that to 8 characters.
const ID_PATTERN = /^[\w-]{8}$/;
const ID_BYTES = 6;

const idFromBytes = bytes =>
  bytes.toString('base64').replace(/\+/g, '-').replace(/\//g, '_');

const newId = crypto => idFromBytes(crypto.randomBytes(ID_BYTES));

// Android sends its id as service data, and again as manufacturer data, which
// is all that a backgrounded iPhone hears. iOS sends it as its local name.
const readPhoneAdvert = advert => {
  const {deviceId, rssi, serviceData, manufacturerData, localName} = advert;
  const androidId =
    serviceData[SERVICE_UUID]?.toString('latin1') ??
    (manufacturerData && idFromBytes(manufacturerData));
  const id = androidId ?? localName ?? '';
  return {
    deviceId,
    rssi,
    id: ID_PATTERN.test(id) ? id : null,
    isIphone: !androidId,
    isOverflow: advert.isOverflow,
  };
};

export {ID_PATTERN, newId, readPhoneAdvert};
