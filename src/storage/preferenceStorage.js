import {singleRecord} from './records';

const DEFAULTS = {
  isStealth: false,
  locksApp: false,
  wantsNotifications: true,
  hasAdConsent: false,
  wasAskedForBluetooth: false,
  wasAskedForNotifications: false,
  wasOfferedLock: false,
};

// Damage must not reveal someone who was hidden, or open an app that was locked.
const IF_DAMAGED = {
  ...DEFAULTS,
  isStealth: true,
  locksApp: true,
  wasAskedForBluetooth: true,
  wasOfferedLock: true,
};

const storedPreferences = singleRecord('preferences', DEFAULTS, IF_DAMAGED);

export {storedPreferences};
