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

export {ID_PATTERN, idInAdvert, newId};
