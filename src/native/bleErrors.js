import {BleErrorCode} from 'react-native-ble-plx';

const SCAN_CODES = {
  [BleErrorCode.LocationServicesDisabled]: 'locationOff',
  [BleErrorCode.BluetoothUnauthorized]: 'unauthorized',
};

const CONNECTION_CODES = {
  [BleErrorCode.OperationCancelled]: 'cancelled',
  [BleErrorCode.OperationTimedOut]: 'timedOut',
  [BleErrorCode.BluetoothPoweredOff]: 'bluetoothOff',
  // Android's GATT error 133 arrives as this one.
  [BleErrorCode.DeviceDisconnected]: 'disconnected',
  [BleErrorCode.DeviceNotConnected]: 'disconnected',
};

const scanErrorCode = error => SCAN_CODES[error.errorCode] ?? 'failed';

class ConnectionError extends Error {
  constructor(code, message, options) {
    super(message, options);
    this.name = 'ConnectionError';
    this.code = code;
  }
}

// ble-plx's own message leaves out the numbers that say what went wrong.
const toConnectionError = error => {
  if (error instanceof ConnectionError) {
    return error;
  }
  const {errorCode, androidErrorCode, iosErrorCode, attErrorCode} = error;
  const systemCode = androidErrorCode ?? iosErrorCode ?? attErrorCode ?? 'none';
  return new ConnectionError(
    CONNECTION_CODES[errorCode] ?? 'failed',
    `ble-plx gave error ${errorCode}, with system code ${systemCode}.`,
    {cause: error},
  );
};

export {ConnectionError, scanErrorCode, toConnectionError};
