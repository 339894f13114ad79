import attempt from 'lodash/attempt';
import isError from 'lodash/isError';
import omit from 'lodash/omit';
import { createStore } from 'zustand/vanilla';

/**
 * Creates an observable map that mirrors the storage keys under `prefix`. Unlike the cache, it
 * writes at once and never evicts. Each value has its own key, so a corrupt one costs no other.
 */
export function createStoredMap(storage, prefix) {
  const store = createStore(() => ({}));

  async function listStorageKeys() {
    return (await storage.getAllKeys()).filter((storageKey) => storageKey.startsWith(prefix));
  }

  return {
    store,

    async loadValues() {
      const entries = (await storage.multiGet(await listStorageKeys()))
        .map(([storageKey, text]) => [storageKey.slice(prefix.length), attempt(JSON.parse, text)])
        .filter(([, value]) => value !== null && !isError(value));
      store.setState((values) => ({ ...Object.fromEntries(entries), ...values }));
    },

    /** Changes the map at once, and resolves when `value` is stored. */
    setValue(key, value) {
      store.setState({ [key]: value });
      return storage.setItem(prefix + key, JSON.stringify(value));
    },

    removeValue(key) {
      store.setState((values) => omit(values, key), true);
      return storage.removeItem(prefix + key);
    },

    async clearValues() {
      store.setState({}, true);
      const storageKeys = await listStorageKeys();
      if (storageKeys.length > 0) await storage.multiRemove(storageKeys);
    },
  };
}
