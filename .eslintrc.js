const forbid = (target, from) => ({target, from});
const inSrc = (...folders) => folders.map(folder => `./src/${folder}`);

// Imports run one way: views, redux, then radio, storage and api, then
// matching, chat, crypto and utils, then contract.
const importZones = [
  forbid(
    ['./index.js', './App.js', './src', './server', './contract'],
    ['./dev', './test', './bench'],
  ),
  forbid(['./server', './contract'], './src'),
  forbid(['./src', './contract'], './server'),
  forbid(
    [
      './App.js',
      ...inSrc(
        'views',
        'redux',
        'radio',
        'storage',
        'api',
        'matching',
        'chat',
        'crypto',
        'utils',
      ),
    ],
    './src/native',
  ),
  forbid('./src/views', inSrc('radio', 'storage', 'api')),
  forbid('./src/redux', './src/views'),
  forbid(inSrc('radio', 'storage', 'api'), inSrc('views', 'redux')),
  forbid(
    inSrc('matching', 'chat', 'crypto', 'utils', 'shapes.js'),
    inSrc('views', 'redux', 'radio', 'storage', 'api'),
  ),
];

const notOnHermes = 'Hermes does not have this.';

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['build/'],
  env: {es2022: true},
  settings: {'import/ignore': ['node_modules']},
  rules: {
    curly: 'error',
    'import/named': 'error',
    'import/no-cycle': ['error', {ignoreExternal: true}],
    'import/no-duplicates': 'error',
    'import/order': [
      'error',
      {
        groups: [['builtin', 'external', 'internal'], 'parent', 'sibling'],
        alphabetize: {order: 'asc', caseInsensitive: true},
      },
    ],
    'import/no-restricted-paths': ['error', {zones: importZones}],
  },
  overrides: [
    {
      files: ['index.js', 'App.js', 'src/**', 'contract/**', 'dev/index.js'],
      rules: {
        'no-restricted-globals': [
          'error',
          ...['TextDecoder', 'Buffer', 'crypto', 'structuredClone'].map(
            name => ({name, message: notOnHermes}),
          ),
        ],
        'no-restricted-properties': [
          'error',
          {property: 'toSorted', message: notOnHermes},
          {object: 'Object', property: 'groupBy', message: notOnHermes},
          {
            property: 'subarray',
            message: 'On Hermes this returns a plain Uint8Array. Use slice().',
          },
        ],
      },
    },
    {
      files: ['server/**', 'dev/**', 'test/**', 'bench/**', 'scripts/**'],
      env: {node: true},
    },
    {files: ['test/**'], env: {jest: true}},
    {files: ['dev/preview/**', 'test/browser/**'], env: {browser: true}},
  ],
};
