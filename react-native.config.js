module.exports = {
  dependencies: {
    // On iOS this library covers the app with a window that has no scene, which
    // iOS never shows. src/native/AppSwitcherGuard.ios.js draws the cover there.
    'react-native-capture-protection': {platforms: {ios: null}},
  },
};
