import {NativeModules} from 'react-native';

const {EarshotWakeLock} = NativeModules;

// Keeps JavaScript's timers running with the screen off: a partial wake lock on
// Android, and on iOS a background task, which the system ends after about 30 s.
const wakeLock = {
  hold: milliseconds => EarshotWakeLock.acquireLock(milliseconds),
  // An alarm that holds the lock. Another call replaces it. iOS has no such alarm.
  holdLater: (delay, milliseconds) =>
    EarshotWakeLock.acquireLockLater(delay, milliseconds),
  release: () => EarshotWakeLock.releaseLock(),
};

export {wakeLock};
