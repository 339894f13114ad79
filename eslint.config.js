const expoConfig = require('eslint-config-expo/flat');
const jestPlugin = require('eslint-plugin-jest');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const DEVICE_LAYERS = ['firebase', 'services', 'utils', 'constants', 'domain'];
const STATE_LAYERS = ['hooks', 'context', ...DEVICE_LAYERS];

/** For each source path, the repository paths that it may import besides itself. */
const ALLOWED_IMPORTS = {
  'index.js': ['App.jsx', 'components', ...STATE_LAYERS],
  'App.jsx': ['components', 'assets', ...STATE_LAYERS],
  app: ['components', 'assets', ...STATE_LAYERS],
  components: ['assets', ...STATE_LAYERS],
  hooks: STATE_LAYERS,
  context: STATE_LAYERS,
  firebase: DEVICE_LAYERS,
  services: DEVICE_LAYERS,
  utils: ['constants', 'domain'],
  constants: ['domain'],
  functions: ['domain', 'constants/palette.mjs'],
  domain: [],
};

const importZones = Object.entries(ALLOWED_IMPORTS).map(([target, allowedPaths]) => ({
  target,
  from: '.',
  except: [...new Set([target, 'node_modules', ...allowedPaths])],
  message: `${target} may import only packages and [${allowedPaths.join(', ')}].`,
}));

const CLIENT_SDK_IMPORTS = {
  regex: '^@?firebase(/|$)',
  message: 'Only firebase/ imports the Firebase client SDK.',
};
const SERVER_SDK_IMPORTS = {
  regex: '^firebase-(admin|functions)(/|$)',
  message: 'Only functions/ imports the Firebase server SDKs.',
};
const WHOLE_PACKAGE_IMPORTS = {
  regex: '^(lodash|@expo/vector-icons|@expo-google-fonts/[^/]+)$',
  message: 'Import the single method, icon set or font weight: Metro bundles the whole package.',
};

function restrictImports(...patterns) {
  return { 'no-restricted-imports': ['error', { patterns }] };
}

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'functions/lib/', 'screenshots/', 'ios/', 'android/']),
  expoConfig,
  {
    linterOptions: { noInlineConfig: true },
    settings: {
      // The default resolver does not read a package's "exports" map.
      'import/resolver': { typescript: true },
      'import/ignore': ['node_modules'],
    },
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'no-warning-comments': 'error',
      'prefer-const': 'error',
    },
  },
  {
    ignores: ['dev/**', 'test/**'],
    rules: {
      ...restrictImports(CLIENT_SDK_IMPORTS, SERVER_SDK_IMPORTS, WHOLE_PACKAGE_IMPORTS),
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Pass development behaviour in from the dev/ entry points.' },
      ],
    },
  },
  { files: ['firebase/**'], rules: restrictImports(SERVER_SDK_IMPORTS, WHOLE_PACKAGE_IMPORTS) },
  { files: ['functions/**'], rules: restrictImports(CLIENT_SDK_IMPORTS) },
  {
    files: ['*.config.js', 'dev/**', 'functions/**', 'test/**'],
    languageOptions: { globals: globals.node },
    // These rules describe how Metro inlines variables into the app; Node reads them at run time.
    rules: { 'expo/no-dynamic-env-var': 'off', 'expo/no-env-var-destructuring': 'off' },
  },
  {
    files: ['test/**'],
    extends: [jestPlugin.configs['flat/recommended']],
    rules: {
      'jest/expect-expect': ['error', { assertFunctionNames: ['expect*', 'assert*', '*.assert'] }],
    },
  },
]);
