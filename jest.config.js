const {availableParallelism} = require('node:os');

// These ship only as ES modules, which Jest needs transformed.
const esModules = [
  '@?react-native',
  '@react-navigation',
  '@reduxjs',
  '@noble',
  'immer',
  'react-redux',
  'uuid',
  'vcard-creator',
  'jose',
  'cookie',
  'stemmer',
  'p-limit',
  'yocto-queue',
];

const project = (displayName, folders, settings) => ({
  displayName,
  testMatch: folders.map(folder => `<rootDir>/test/${folder}/**/*-test.js`),
  transformIgnorePatterns: [`node_modules/(?!${esModules.join('|')})`],
  modulePathIgnorePatterns: ['<rootDir>/build/'],
  // Reading a global is slow in Jest's sandbox, and the simulation reads these most.
  sandboxInjectedGlobals: ['Math', 'Object', 'Array', 'Promise'],
  ...settings,
});

const withDatabase = {
  globalSetup: '<rootDir>/test/support/createTemplateDatabase.js',
  globalTeardown: '<rootDir>/test/support/dropTestDatabases.js',
};

// Code with no JSX needs only its imports rewritten, and runs faster for it.
const plainNode = {
  transform: {
    '\\.js$': [
      'babel-jest',
      {
        configFile: false,
        plugins: [
          '@babel/plugin-transform-export-namespace-from',
          '@babel/plugin-transform-modules-commonjs',
        ],
      },
    ],
  },
};

module.exports = {
  testTimeout: 120000,
  // One more than the cores, since tests wait on PostgreSQL and Chromium. Over
  // five could use up PostgreSQL's 100 connections.
  maxWorkers: Math.min(availableParallelism() + 1, 5),
  projects: [
    project(
      'core',
      [
        'contract',
        'utils',
        'chat',
        'matching',
        'storage',
        'radio',
        'properties',
        'air',
      ],
      plainNode,
    ),
    project('server', ['server', 'api', 'redux'], {
      ...plainNode,
      ...withDatabase,
    }),
    project('native', ['native'], {
      // quick-crypto's modules declare some of those names themselves.
      sandboxInjectedGlobals: [],
      setupFilesAfterEnv: ['<rootDir>/test/native/fakes/nativeModules.js'],
      preset: '@react-native/jest-preset',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
    }),
    project('app', ['views', 'acceptance'], {
      ...withDatabase,
      setupFilesAfterEnv: [
        '<rootDir>/test/support/quickRendering.js',
        '<rootDir>/test/support/strictConsole.js',
        '<rootDir>/test/support/screenMatchers.js',
      ],
      preset: '@react-native/jest-preset',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
    }),
    project('browser', ['browser'], {...plainNode, ...withDatabase}),
    project('conformance', ['conformance'], plainNode),
  ],
};
