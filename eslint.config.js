const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const globals = require('globals');

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const GLOBALS_MISSING_IN_QUICKJS = [
  'Intl',
  'setTimeout',
  'setInterval',
  'crypto',
  'structuredClone',
  'console',
  'performance',
];

const listSourceDirectories = (...names) => names.map((name) => `./src/${name}`);
const USER_INTERFACE_DIRECTORIES = listSourceDirectories('screens', 'components', 'navigation');
const STATE_DIRECTORIES = listSourceDirectories('hooks', 'providers', 'context', 'reducers');

const IMPORT_ZONES = [
  {
    target: ['./src', './App.jsx', './index.js', './modules'],
    from: ['./dev', './test', './scripts'],
    message: 'Production code must not import development code.',
  },
  {
    target: ['./src/!(services)/**', './App.jsx'],
    from: ['./src/services', './modules'],
    message: 'Only an entry point imports services; use the services prop.',
  },
  {
    target: './src/domain',
    from: './src',
    except: ['./domain', './constants'],
    message: 'src/domain imports only src/domain and src/constants.',
  },
  {
    target: listSourceDirectories('workflows', 'storage'),
    from: [...USER_INTERFACE_DIRECTORIES, ...STATE_DIRECTORIES],
    message: 'Workflows and storage must not import React code.',
  },
  {
    target: STATE_DIRECTORIES,
    from: listSourceDirectories('screens', 'navigation'),
    message: 'State code must not import screens.',
  },
  {
    target: USER_INTERFACE_DIRECTORIES,
    from: listSourceDirectories('workflows', 'storage'),
    message: 'Screens reach workflows and storage through hooks.',
  },
  {
    target: './watch/core',
    from: '.',
    except: ['./watch/core'],
    message: 'watch/core imports nothing outside itself.',
  },
];

module.exports = defineConfig([
  globalIgnores(['build', 'ios', 'android', 'coverage', 'test-results', '**/.expo', '**/.build']),
  globalIgnores(['watch/wearos']),
  expoConfig,
  prettierConfig,
  {
    rules: {
      eqeqeq: 'error',
      'prefer-const': 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
    },
  },
  {
    files: ['src/**', 'modules/**', 'dev/**', 'App.jsx', 'index.js'],
    rules: { 'no-restricted-globals': ['error', ...NETWORK_GLOBALS] },
  },
  {
    files: ['watch/core/**'],
    rules: {
      'no-restricted-globals': ['error', ...NETWORK_GLOBALS, ...GLOBALS_MISSING_IN_QUICKJS],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Time arrives in events.' },
        { object: 'Math', property: 'random', message: 'Identifiers arrive in events.' },
      ],
    },
  },
  {
    files: ['scripts/**', 'plugins/**', 'test/**', '**/*.config.js'],
    languageOptions: { globals: globals.node },
  },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
]);
