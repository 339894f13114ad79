// Native modules that jest-expo does not cover, replaced by their makers' mocks or by stand-ins.

const { Agent } = require('node:http');
const { PORTS } = require('../../dev/environment');

// The Firestore emulator closes a connection after its response. A request on a reused one fails,
// and the SDK then waits up to 15 seconds before it retries.
require('xhr2').nodejsSet({ httpAgent: new Agent({ keepAlive: false }) });

global.XMLHttpRequest = class extends require('xhr2') {
  // The request that ends a Firestore channel bypasses the phone's proxy, which may be closed. The
  // emulator would otherwise evaluate that channel's listeners after every later write.
  open(method, url, ...options) {
    const isTermination = url.includes('TYPE=terminate');
    super.open(
      method,
      isTermination ? url.replace(/:\d+/, `:${PORTS.firestore}`) : url,
      ...options,
    );
  }

  // Firestore sends an empty string with each GET, and xhr2 warns about any body there.
  send(body) {
    super.send(body || null);
  }
};

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => require('./netInfo'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
// Reanimated's mock, which expo-router's testing library also installs, lacks `useReducedMotion`.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// FlashList renders the rows that fit its measured size, and nothing is measured in Jest.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 2000 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 2000 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
}));

jest.mock('expo-localization', () => ({
  getCalendars: () => [{ timeZone: 'Europe/Helsinki', uses24hourClock: true }],
  useCalendars: jest.fn(() => [{ timeZone: 'Europe/Helsinki', uses24hourClock: true }]),
}));

jest.mock('react-native/Libraries/Modal/Modal', () => require('./ModalStandIn'));

// The picker's Android entry point requires all four dialog modules when it loads.
for (const dialogName of ['DatePicker', 'TimePicker', 'MaterialDatePicker', 'MaterialTimePicker']) {
  jest.doMock(`@react-native-community/datetimepicker/src/specs/NativeModule${dialogName}`, () => ({
    __esModule: true,
    default: { open: jest.fn(), dismiss: jest.fn() },
  }));
}

// An icon would otherwise load its font, and render again, after its test has ended.
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), isLoaded: () => true }));
