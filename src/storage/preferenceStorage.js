import {singleRecord} from './records';

const storedPreferences = singleRecord('preferences', {
  isStealth: false,
  locksApp: false,
  wantsNotifications: true,
  hasAdConsent: false,
  wasAskedForBluetooth: false,
  wasAskedForNotifications: false,
  wasOfferedLock: false,
});

export {storedPreferences};
