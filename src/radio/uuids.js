const SERVICE_UUID = '6f1d0001-8c3b-4e57-a2d9-5e47b0c9e3a1';
// The dialling phone writes to one characteristic and is notified on the other.
const WRITE_UUID = '6f1d0002-8c3b-4e57-a2d9-5e47b0c9e3a1';
const NOTIFY_UUID = '6f1d0003-8c3b-4e57-a2d9-5e47b0c9e3a1';
const EDDYSTONE_UUID = '0000feaa-0000-1000-8000-00805f9b34fb';

export {SERVICE_UUID, WRITE_UUID, NOTIFY_UUID, EDDYSTONE_UUID};
