import { cleanupAsync, configure } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { deleteApp } from 'firebase/app';
import {
  connectAuthEmulator,
  getReactNativePersistence,
  signInWithEmailAndPassword,
} from 'firebase/auth';
import { connectFirestoreEmulator, setLogLevel } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import mapValues from 'lodash/mapValues';
import { AppProviders } from '../../components/shell/AppProviders';
import { LOOPBACK_HOST, PORTS, REGION } from '../../dev/environment';
import { createFakePushService } from '../../dev/standIns/pushDevice';
import { initializeFirebase } from '../../firebase/initializeFirebase';
import { createMemoryStorage } from './memoryStorage';
import { setAirplaneState } from './netInfo';
import { startTcpProxy } from './tcpProxy';
import { createTestClock } from './testClock';

/** The back end that this file's phones use. See phoneEnvironment.cjs. */
export const { backEnd } = global;

const BACK_END_PORTS = { ...PORTS, functions: backEnd.functionsPort };

// The first call to each function starts a process in the Functions emulator.
configure({ asyncUtilTimeout: 40_000 });
// The SDK logs every lost connection, which tests cause on purpose.
setLogLevel('silent');

const cleanups = [];

afterEach(async () => {
  for (const runCleanup of cleanups.splice(0)) await runCleanup();
});

function connectFirebase(storage, proxies, appName = 'phone') {
  const clients = initializeFirebase({
    options: { projectId: backEnd.projectId, apiKey: 'test-api-key' },
    region: REGION,
    appName,
    // Unlike a phone's XMLHttpRequest, xhr2 exposes no text until a response ends.
    firestoreSettings: { experimentalForceLongPolling: true },
    persistence: getReactNativePersistence(storage),
  });
  connectAuthEmulator(clients.auth, `http://${LOOPBACK_HOST}:${proxies.auth.port}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(clients.firestore, LOOPBACK_HOST, proxies.firestore.port);
  connectFunctionsEmulator(clients.functions, LOOPBACK_HOST, proxies.functions.port);
  return clients;
}

/**
 * Creates a phone with its own storage, clock and network. `now` fixes its clock, and `services`
 * adds to or replaces what the app receives.
 */
export async function createPhone({ now, storage = createMemoryStorage(), services } = {}) {
  const proxies = {
    auth: await startTcpProxy(BACK_END_PORTS.auth),
    firestore: await startTcpProxy(BACK_END_PORTS.firestore),
    functions: await startTcpProxy(BACK_END_PORTS.functions),
  };
  let isAppOpen = false;

  const phone = {
    proxies,
    storage,
    clock: createTestClock(now),
    services: null,

    /** Starts the app at `path`, after signing `user` in if given. */
    async openApp({ user, path = '/' } = {}) {
      phone.services = {
        ...connectFirebase(storage, proxies),
        storage,
        clock: phone.clock,
        config: { operatorEmail: 'support@example.test' },
        pushService: createFakePushService({ permissionAnswer: 'denied' }),
        ...services,
      };
      isAppOpen = true;
      if (user) await phone.signIn(user);
      renderRouter('./app', {
        initialUrl: path,
        wrapper: ({ children }) => (
          <AppProviders services={phone.services}>{children}</AppProviders>
        ),
      });
      jest.useRealTimers();
      // Listeners update the screens at any time, as on a phone, and not only inside `act`.
      global.IS_REACT_ACT_ENVIRONMENT = false;
    },

    /** Ends the app's process: only `storage` survives. */
    async closeApp() {
      if (!isAppOpen) return;
      isAppOpen = false;
      await cleanupAsync();
      await deleteApp(phone.services.auth.app);
    },

    signIn: (user) => signInWithEmailAndPassword(phone.services.auth, user.email, user.password),

    /** Sets every connection to a mode of `startTcpProxy`. */
    setNetworkMode: (mode) => Object.values(proxies).forEach((proxy) => proxy.setMode(mode)),

    /** Cuts or restores every connection and, unlike `setNetworkMode`, reports it to the app. */
    setAirplaneMode(isOn) {
      phone.setNetworkMode(isOn ? 'offline' : 'online');
      setAirplaneState(isOn);
    },
  };

  cleanups.push(async () => {
    await phone.closeApp();
    setAirplaneState(false);
    Object.values(proxies).forEach((proxy) => proxy.stopProxy());
  });
  return phone;
}

/** Creates a phone and starts the app on it. */
export async function openApp({ user, path, ...phoneOptions } = {}) {
  const phone = await createPhone(phoneOptions);
  await phone.openApp({ user, path });
  return phone;
}

/** Signs `user` in on a second set of SDK clients. The router allows one rendered app at a time. */
export async function connectSecondDevice(user) {
  const endpoints = mapValues(BACK_END_PORTS, (port) => ({ port }));
  const clients = connectFirebase(createMemoryStorage(), endpoints, 'second-device');
  cleanups.push(() => deleteApp(clients.auth.app));
  await signInWithEmailAndPassword(clients.auth, user.email, user.password);
  return clients;
}
