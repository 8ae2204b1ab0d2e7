import {Buffer} from 'buffer';
import {SERVICE_UUID} from '../radio/uuids';

const COMPANY_ID_BYTES = 2;

// A backgrounded iPhone's advert says only that it may offer our service.
const overflowAdvert = ({deviceId, rssi}) => ({
  deviceId,
  rssi,
  serviceUuids: [SERVICE_UUID],
  serviceData: {},
  localName: null,
  manufacturerData: null,
  isOverflow: true,
});

const dataOfCompany = (base64, companyId) => {
  const bytes = Buffer.from(base64, 'base64');
  const isTheirs =
    bytes.length > COMPANY_ID_BYTES && bytes.readUInt16LE(0) === companyId;
  return isTheirs ? bytes.slice(COMPANY_ID_BYTES) : null;
};

// Reads one of ble-plx's scan results. A crowd brings a thousand a second.
const toAdvert = (device, companyId) => {
  if (device.overflowServiceUUIDs?.includes(SERVICE_UUID)) {
    return overflowAdvert({deviceId: device.id, rssi: device.rssi});
  }
  const serviceData = {};
  for (const uuid in device.serviceData) {
    serviceData[uuid] = Buffer.from(device.serviceData[uuid], 'base64');
  }
  return {
    deviceId: device.id,
    rssi: device.rssi,
    serviceUuids: device.serviceUUIDs ?? [],
    serviceData,
    localName: device.localName,
    manufacturerData: device.manufacturerData
      ? dataOfCompany(device.manufacturerData, companyId)
      : null,
    isOverflow: false,
  };
};

export {overflowAdvert, toAdvert};
