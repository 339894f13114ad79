// These packages ship ES modules or untranspiled React Native code.
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@shopify/flash-list',
  '@?firebase/',
  'is-network-error',
  'p-limit',
  'p-retry',
  'standard-navigation',
  'yocto-queue',
];

const TEST_TIMEOUT_MS = 120_000;

function createNodeProject(displayName, directories) {
  return {
    displayName,
    testEnvironment: 'node',
    restoreMocks: true,
    testMatch: directories.map((directory) => `<rootDir>/test/${directory}/**/*.test.js`),
    transform: { '\\.m?js$': ['babel-jest', { caller: { platform: 'web', isServer: true } }] },
    transformIgnorePatterns: ['/node_modules/(?!(is-network-error|p-limit|p-retry|yocto-queue)/)'],
    setupFilesAfterEnv: ['<rootDir>/test/support/failOnConsole.js'],
  };
}

function createPhoneProject(platform, testMatch) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const caller = { name: 'metro', bundler: 'metro', platform, supportsReactCompiler: true };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    testEnvironment: '<rootDir>/test/support/phoneEnvironment.cjs',
    moduleFileExtensions: [...preset.moduleFileExtensions, 'mjs', 'cjs'],
    transform: { '\\.[jt]sx?$': ['babel-jest', { caller }], '\\.mjs$': ['babel-jest', { caller }] },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
    ],
    setupFiles: ['<rootDir>/test/support/phoneModules.js'],
    setupFilesAfterEnv: ['<rootDir>/test/support/failOnConsole.js'],
  };
}

const COMPONENT_TESTS = '<rootDir>/test/components/**/*.test.jsx';
const ACCEPTANCE_TESTS = '<rootDir>/test/acceptance/**/*.test.jsx';
const SCREEN_DIRECTORY = '<rootDir>/test/screens/**';

module.exports = {
  testTimeout: TEST_TIMEOUT_MS,
  // The emulators share the same cores, and a starved emulator looks like a lost connection.
  maxWorkers: '75%',
  // Jest gives a worker 500 ms to exit, and freeing a heap of gigabytes can take that long.
  workerIdleMemoryLimit: '600MB',
  projects: [
    createNodeProject('unit', ['domain', 'services', 'tooling']),
    createNodeProject('server', ['functions', 'rules']),
    createPhoneProject('ios', [
      COMPONENT_TESTS,
      ACCEPTANCE_TESTS,
      `${SCREEN_DIRECTORY}/!(*.android).test.jsx`,
    ]),
    createPhoneProject('android', [
      COMPONENT_TESTS,
      ACCEPTANCE_TESTS,
      `${SCREEN_DIRECTORY}/*.{android,platforms}.test.jsx`,
    ]),
  ],
};
