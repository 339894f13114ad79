import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import {
  pingFirestore,
  reconnectFirestore,
  subscribeToReachability,
} from '../firebase/reachability';
import { openCache } from '../services/cache';
import { createConnection } from '../services/connection';
import { createResourceRegistry } from '../services/resourceRegistry';

/** Opens the cache, live data and connection monitor of `userId`. They run only in the foreground. */
export async function openUserSession({ firestore, storage, clock }, userId) {
  const cache = await openCache(storage, userId, clock.getNow);
  const resources = createResourceRegistry();
  const connection = createConnection({
    cache,
    getNow: clock.getNow,
    subscribeToReachability: (onChange) => subscribeToReachability(firestore, userId, onChange),
    pingServer: () => pingFirestore(firestore, userId),
    reconnect: () => reconnectFirestore(firestore),
  });

  function stopListeners() {
    resources.stopListeners();
    connection.stopMonitoring();
  }

  function handleAppState(appState) {
    if (appState === 'background') {
      stopListeners();
      cache.flushChanges();
    } else {
      resources.startListeners();
      connection.startMonitoring();
    }
  }

  handleAppState(AppState.currentState);
  const appStateSubscription = AppState.addEventListener('change', handleAppState);
  const unsubscribeFromNetwork = NetInfo.addEventListener(connection.handleNetworkState);

  function closeSession() {
    appStateSubscription.remove();
    unsubscribeFromNetwork();
    stopListeners();
    return cache.closeCache();
  }

  return { userId, cache, resources, connection, closeSession };
}
