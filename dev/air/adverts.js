import {Buffer} from 'buffer';
import {EDDYSTONE_UUID, SERVICE_UUID} from '../../src/radio/uuids';
import {conditions} from './conditions';

const EMPTY = {
  serviceUuids: [],
  serviceData: {},
  localName: null,
  manufacturerData: null,
  isOverflow: false,
};
const OUR_SERVICE = {...EMPTY, serviceUuids: [SERVICE_UUID]};
// A backgrounded iPhone sends no id, only one bit for each of its services.
const OVERFLOW = {...OUR_SERVICE, isOverflow: true};

// An advert has a `firstPacket`, and is `whole` with its scan response.
const earshotAdvert = (platform, id) => {
  if (platform === 'ios') {
    return {
      id,
      firstPacket: OUR_SERVICE,
      whole: {...OUR_SERVICE, localName: id},
    };
  }
  const manufacturerData = Buffer.from(id, 'base64');
  const firstPacket = {...OUR_SERVICE, manufacturerData};
  const serviceData = {[SERVICE_UUID]: Buffer.from(id)};
  return {id, firstPacket, whole: {...firstPacket, serviceData}};
};

const eddystoneAdvert = ({namespace, beaconId}) => {
  const frame = Buffer.from(`00e7${namespace}${beaconId}`, 'hex');
  const packet = {
    ...EMPTY,
    serviceUuids: [EDDYSTONE_UUID],
    serviceData: {[EDDYSTONE_UUID]: frame},
  };
  return {id: null, firstPacket: packet, whole: packet};
};

const OTHER_APP_ADVERT = {id: null, firstPacket: EMPTY, whole: EMPTY};

const isIosBackground = device =>
  device.platform === 'ios' && !device.isOnScreen;

// What a scan reports of the sender's advert, or null if it cannot see it.
const advertAsSeen = (scanner, sender) => {
  if (isIosBackground(sender)) {
    return isIosBackground(scanner) ? null : OVERFLOW;
  }
  return isIosBackground(scanner)
    ? sender.advert.firstPacket
    : sender.advert.whole;
};

// The chance that at least one of a sender's adverts arrives in a second. By
// ALOHA's formula, one survives if no other starts within its own length of it.
const chanceOfHearing = (advertiserCount, scanDuty) => {
  const {advertsPerSecond, advertSeconds, advertLoss} = conditions;
  const load = advertiserCount * advertsPerSecond * advertSeconds;
  const arrival = (1 - advertLoss) * Math.exp(-2 * load) * scanDuty;
  return 1 - (1 - arrival) ** advertsPerSecond;
};

export {
  OTHER_APP_ADVERT,
  advertAsSeen,
  chanceOfHearing,
  earshotAdvert,
  eddystoneAdvert,
  isIosBackground,
};
