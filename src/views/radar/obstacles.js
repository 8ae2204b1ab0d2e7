// Each reason why Radar cannot find people, with the settings page that mends it.
// `android` and `ios` hold what differs there.
const OBSTACLES = {
  unauthorized: {
    title: 'No permission',
    text: 'Earshot cannot find people without the Bluetooth permission.',
    android: {
      text: 'Earshot cannot find people without the Bluetooth permission. Allow Nearby devices and precise Location.',
    },
    action: 'Open settings',
    page: 'app',
  },
  off: {
    title: 'Bluetooth off',
    text: 'Earshot finds people and carries messages over Bluetooth.',
    action: 'Turn on Bluetooth',
    page: 'bluetooth',
    // iOS lets an app open only its own page of Settings.
    ios: {
      text: 'Turn Bluetooth on in Control Centre, or on the first page of Settings.',
      action: 'Open settings',
    },
  },
  locationOff: {
    title: 'Location is off',
    text: 'Android scans for Bluetooth only while Location is on. Earshot never reads your position.',
    action: 'Turn on Location',
    page: 'location',
  },
  failed: {
    title: 'The scan failed',
    text: 'Earshot keeps trying. If this stays, switch Bluetooth off and on.',
    action: 'Open Bluetooth settings',
    page: 'bluetooth',
  },
  unsupported: {
    title: 'No Bluetooth LE',
    text: 'This phone has no Bluetooth LE. Sign in on another phone to find people.',
  },
};

const CANNOT_ADVERTISE = {
  text: 'This phone cannot announce itself, so it has to find others first and matches come later. Switching Bluetooth off and on may mend it.',
  action: 'Open Bluetooth settings',
  page: 'bluetooth',
};

const LOCKED_IPHONE_LIMIT =
  'A locked iPhone finds people more slowly, and two locked iPhones cannot find each other. Open Earshot now and then.';

export {CANNOT_ADVERTISE, LOCKED_IPHONE_LIMIT, OBSTACLES};
