// Each reason why Radar cannot find people, with the settings page that mends it.
// `android` and `ios` hold what differs there.
const OBSTACLES = {
  unauthorized: {
    title: 'No permission',
    text: 'Earshot cannot find people without the Bluetooth permission.',
    android: {
      text: 'Earshot cannot find people without the Bluetooth permission. Allow Nearby devices and precise Location.',
    },
    // Offered while the phone will still show its prompt, as it will after
    // "Only this time" or an automatic reset.
    askAction: 'Allow Bluetooth',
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
  'Two iPhones cannot find each other while both stay locked. A quick look at Earshot now and then is enough.';

export {CANNOT_ADVERTISE, LOCKED_IPHONE_LIMIT, OBSTACLES};
