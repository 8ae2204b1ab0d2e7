// Takes out costs that only Jest adds to a render.
const {once} = require('es-toolkit/function');
const reactNative = require('react-native');

// In development React takes a stack trace for every element, and Jest asks for
// a hundred frames of each.
Error.stackTraceLimit = 3;

// Each use of `View` or `Text` calls `require`, which is slow in Jest.
const exported = Object.getOwnPropertyDescriptors(reactNative);
for (const [name, {get, configurable}] of Object.entries(exported)) {
  if (get && configurable) {
    Object.defineProperty(reactNative, name, {get: once(get)});
  }
}

// The preset's mocks would record every call, and each render makes thousands.
performance.now = Date.now;
jest.unmock('react-native/Libraries/Utilities/useColorScheme');
