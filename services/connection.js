import noop from 'lodash/noop';
import throttle from 'lodash/throttle';
import { createStore } from 'zustand/vanilla';

const LAST_UPDATE_KEY = 'lastUpdatedAt';
const FIRST_REPLY_TIMEOUT_MS = 8000;
const RECOVERY_TIMEOUT_MS = 2000;
const FIRST_RECONNECT_DELAY_MS = 20_000;
const MAX_RECONNECT_DELAY_MS = 300_000;
const MIN_CHECK_INTERVAL_MS = 5000;
const PING_INTERVAL_MS = 30_000;
const PING_TIMEOUT_MS = 10_000;

/**
 * Tracks `{ isOffline, lastUpdatedAt }`. Only a reply from the server counts as online, because
 * venue Wi-Fi can be connected and reach nothing.
 *
 * @param subscribeToReachability Starts a listener that reports whether the server is reachable.
 * @param pingServer Makes one request, and resolves when it is answered.
 * @param reconnect Reopens the connection to the server.
 */
export function createConnection({
  cache,
  getNow,
  subscribeToReachability,
  pingServer,
  reconnect,
}) {
  const store = createStore(() => ({
    isOffline: false,
    lastUpdatedAt: cache.readValue(LAST_UPDATE_KEY) ?? null,
  }));
  const checkConnection = throttle(reconnect, MIN_CHECK_INTERVAL_MS, { trailing: false });
  let isServerReachable = false;
  let hasNetwork = true;
  let networkState = null;
  let unsubscribe = null;
  let offlineTimer = null;
  let reconnectTimer = null;
  let pingTimer = null;
  let pingTimeoutTimer = null;

  function setServerReachable(isReachable) {
    if (isReachable || isServerReachable) {
      const lastUpdatedAt = getNow();
      cache.writeValue(LAST_UPDATE_KEY, lastUpdatedAt, { isPinned: true });
      store.setState({ lastUpdatedAt });
    }
    isServerReachable = isReachable;
  }

  function clearTimers() {
    clearTimeout(offlineTimer);
    clearTimeout(reconnectTimer);
    clearInterval(pingTimer);
    clearTimeout(pingTimeoutTimer);
  }

  // A listener on a link that has silently died looks like one with no changes to report.
  function sendPing() {
    const timer = setTimeout(checkConnection, PING_TIMEOUT_MS);
    pingTimeoutTimer = timer;
    // A ping that fails leaves the timer running, like one that is never answered.
    pingServer().then(() => clearTimeout(timer), noop);
  }

  // The delay doubles, because a reconnection restarts a download that is only slow.
  function scheduleReconnect(delayMs) {
    reconnectTimer = setTimeout(() => {
      scheduleReconnect(Math.min(2 * delayMs, MAX_RECONNECT_DELAY_MS));
      reconnect();
    }, delayMs);
  }

  function markOffline() {
    clearTimers();
    setServerReachable(false);
    store.setState({ isOffline: true });
    scheduleReconnect(FIRST_RECONNECT_DELAY_MS);
  }

  function handleReachability(isReachable) {
    clearTimers();
    setServerReachable(isReachable);
    if (isReachable) {
      store.setState({ isOffline: false });
      pingTimer = setInterval(sendPing, PING_INTERVAL_MS);
    } else {
      offlineTimer = setTimeout(markOffline, RECOVERY_TIMEOUT_MS);
    }
  }

  return {
    store,

    /** Tests the connection after a request received no reply. */
    checkConnection,

    startMonitoring() {
      if (unsubscribe) return;
      // The network can change in the background, where `handleNetworkState` only records it.
      if (store.getState().isOffline) reconnect();
      if (hasNetwork) offlineTimer = setTimeout(markOffline, FIRST_REPLY_TIMEOUT_MS);
      else markOffline();
      unsubscribe = subscribeToReachability(handleReachability);
    },

    stopMonitoring() {
      unsubscribe?.();
      unsubscribe = null;
      checkConnection.cancel();
      clearTimers();
      setServerReachable(false);
    },

    /** Takes a NetInfo state, in which null means unknown. */
    handleNetworkState({ type, isConnected, isInternetReachable }) {
      hasNetwork = isConnected !== false;
      const nextState = `${type}/${hasNetwork}/${isInternetReachable !== false}`;
      const hasChanged = networkState !== null && networkState !== nextState;
      networkState = nextState;
      if (!unsubscribe) return;
      if (!hasNetwork) markOffline();
      if (hasChanged) reconnect();
    },
  };
}
