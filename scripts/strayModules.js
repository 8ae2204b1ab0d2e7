const path = require('node:path');

const NOT_FOR_RELEASE =
  /^(dev|test|bench)\/|node_modules\/(react-native-web|react-dom)\//;

// Picks out, from a bundle's source files, those that a release must not hold.
const findStrayModules = (root, sources) =>
  sources
    .map(source => path.relative(root, source).replaceAll(path.sep, '/'))
    .filter(source => NOT_FOR_RELEASE.test(source));

module.exports = {findStrayModules};
