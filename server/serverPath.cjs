// CommonJS, because Jest cannot load a module that uses `import.meta`.
const path = require('node:path');

const serverPath = (...parts) => path.join(__dirname, ...parts);

module.exports = {serverPath};
