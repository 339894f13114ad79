import { createStore } from 'zustand/vanilla';

// A listener outlives its last subscriber, so that going back or scrolling reads nothing again.
const IDLE_TIMEOUT_MS = 30_000;

/**
 * Creates the store of one piece of live data, with the state `{ data, isCurrent, error }`. `data`
 * is undefined until it is known, and `isCurrent` is true once the running listener has replied.
 * The listener runs while the resource has subscribers and `isEnabled()` is true.
 *
 * @param source.initialData The cached data, or undefined.
 * @param source.subscribe Starts the listener with `{ onData, onError }`; returns its stop function.
 * @param source.discardData Removes the cached data after the server refuses access to it.
 */
export function createResource(source, isEnabled) {
  const store = createStore(() => ({ data: source.initialData, isCurrent: false, error: null }));
  let subscriberCount = 0;
  let unsubscribeFromSource = null;
  let idleTimer = null;

  function handleError(error) {
    stopListener();
    if (error.code === 'permission-denied') discardData();
    store.setState({ error });
  }

  /** Starts the listener, unless it is running or not needed. This is also the retry. */
  function startListener() {
    if (unsubscribeFromSource || subscriberCount === 0 || !isEnabled()) return;
    if (store.getState().error) store.setState({ error: null });
    unsubscribeFromSource = source.subscribe({
      onData(data) {
        const state = store.getState();
        if (data !== state.data || !state.isCurrent) store.setState({ data, isCurrent: true });
      },
      onError: handleError,
    });
  }

  function stopListener() {
    clearTimeout(idleTimer);
    unsubscribeFromSource?.();
    unsubscribeFromSource = null;
    if (store.getState().isCurrent) store.setState({ isCurrent: false });
  }

  function discardData() {
    source.discardData();
    store.setState({ data: undefined });
  }

  return {
    getState: store.getState,
    startListener,
    stopListener,

    /** Forgets the data. A subscriber that remains reloads it or receives the server's refusal. */
    resetData() {
      stopListener();
      discardData();
      startListener();
    },

    subscribe(listener) {
      const unsubscribeFromStore = store.subscribe(listener);
      subscriberCount += 1;
      clearTimeout(idleTimer);
      if (subscriberCount === 1) startListener();
      return () => {
        unsubscribeFromStore();
        subscriberCount -= 1;
        if (subscriberCount === 0 && unsubscribeFromSource) {
          idleTimer = setTimeout(stopListener, IDLE_TIMEOUT_MS);
        }
      };
    },
  };
}
