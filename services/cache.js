import isError from 'lodash/isError';
import attempt from 'lodash/attempt';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import throttle from 'lodash/throttle';

const NAMESPACE = 'cache/';
const OWNER_KEY = `${NAMESPACE}owner`;
const FORMAT_VERSION = 1;
const WRITE_DELAY_MS = 1000;

// Android gives AsyncStorage 6 MB in all, shared with the outbox and the Auth session.
export const MAX_VALUE_BYTE_COUNT = 1_000_000;
export const MAX_CACHE_BYTE_COUNT = 4_000_000;

function countBytes(storageKey, text) {
  return storageKey.length + new TextEncoder().encode(text).length;
}

/** Returns the stored `{ value, relevantAt }`, or null when `text` is corrupt. */
function parseEntry(text) {
  const entry = attempt(JSON.parse, text);
  return isError(entry) || entry?.value === undefined ? null : entry;
}

async function listCacheKeys(storage) {
  return (await storage.getAllKeys()).filter((storageKey) => storageKey.startsWith(NAMESPACE));
}

/** Reads the entries under `prefix`, and removes corrupt ones and those of other users or versions. */
async function loadEntries(storage, prefix) {
  const [ownKeys, obsoleteKeys] = partition(await listCacheKeys(storage), (storageKey) =>
    storageKey.startsWith(prefix),
  );
  const entries = new Map();
  for (const [storageKey, text] of await storage.multiGet(ownKeys)) {
    const entry = parseEntry(text);
    if (entry) entries.set(storageKey, { ...entry, byteCount: countBytes(storageKey, text) });
    else obsoleteKeys.push(storageKey);
  }
  await removeKeys(
    storage,
    obsoleteKeys.filter((storageKey) => storageKey !== OWNER_KEY),
  );
  return entries;
}

async function removeKeys(storage, storageKeys) {
  if (storageKeys.length > 0) await storage.multiRemove(storageKeys);
}

/** Returns the uid whose data the cache holds, or null. */
export function readCacheOwner(storage) {
  return storage.getItem(OWNER_KEY);
}

export async function clearCache(storage) {
  await removeKeys(storage, await listCacheKeys(storage));
}

/**
 * Loads the cache of `userId` into memory. Reads are synchronous and writes are deferred. The
 * server has every cached value, so a storage failure costs entries but is not an error.
 */
export async function openCache(storage, userId, getNow) {
  const prefix = `${NAMESPACE}v${FORMAT_VERSION}/${userId}/`;
  const entries = await loadEntries(storage, prefix).catch(() => new Map());
  const changedKeys = new Set();
  const scheduleFlush = throttle(flushChanges, WRITE_DELAY_MS, { leading: false });
  let byteLimit = MAX_CACHE_BYTE_COUNT;
  let lastFlush = Promise.resolve();
  let isClosed = false;

  function markChanged(storageKey) {
    // Re-adding moves the key to the end, so that values are stored in the order of their writes.
    changedKeys.delete(storageKey);
    changedKeys.add(storageKey);
    scheduleFlush();
  }

  function getTotalByteCount() {
    return sumBy([...entries.values()], 'byteCount');
  }

  function evictEntries() {
    let excessByteCount = getTotalByteCount() - byteLimit;
    if (excessByteCount <= 0) return [];
    const now = getNow();
    const candidates = sortBy([...entries], ([, { relevantAt }]) =>
      relevantAt === null ? 1 : -Math.abs(relevantAt - now),
    );
    const evictedKeys = [];
    for (const [storageKey, { byteCount }] of candidates) {
      if (excessByteCount <= 0) break;
      entries.delete(storageKey);
      evictedKeys.push(storageKey);
      excessByteCount -= byteCount;
    }
    return evictedKeys;
  }

  function serializeEntries(storageKeys) {
    const pairs = [];
    for (const storageKey of storageKeys.filter((key) => entries.has(key))) {
      const entry = entries.get(storageKey);
      const text = JSON.stringify({ value: entry.value, relevantAt: entry.relevantAt });
      entry.byteCount = countBytes(storageKey, text);
      if (entry.byteCount > MAX_VALUE_BYTE_COUNT) entries.delete(storageKey);
      else pairs.push([storageKey, text]);
    }
    return pairs;
  }

  async function storeEntries(storageKeys) {
    const pairs = serializeEntries(storageKeys);
    const removedKeys = [...storageKeys.filter((key) => !entries.has(key)), ...evictEntries()];
    const keptPairs = pairs.filter(([storageKey]) => entries.has(storageKey));
    try {
      await removeKeys(storage, removedKeys);
      await storage.multiSet([[OWNER_KEY, userId], ...keptPairs]);
    } catch {
      // Storage is full. Keep the more relevant half, and try again until nothing is left.
      if (keptPairs.length === 0) return;
      byteLimit = getTotalByteCount() / 2;
      await storeEntries(storageKeys);
    }
  }

  function flushChanges() {
    scheduleFlush.cancel();
    lastFlush = lastFlush.then(async () => {
      const storageKeys = [...changedKeys];
      changedKeys.clear();
      if (storageKeys.length > 0) await storeEntries(storageKeys);
    });
    return lastFlush;
  }

  return {
    /** Returns the value of `key`, or undefined. */
    readValue: (key) => entries.get(prefix + key)?.value,

    /**
     * Eviction starts with the entries whose `relevantAt` is farthest from the current time, and
     * ends with those that have `isPinned`.
     */
    writeValue(key, value, { relevantAt = getNow(), isPinned = false } = {}) {
      if (isClosed) return;
      entries.set(prefix + key, { value, relevantAt: isPinned ? null : relevantAt, byteCount: 0 });
      markChanged(prefix + key);
    },

    removeValues(isObsoleteKey) {
      if (isClosed) return;
      for (const storageKey of [...entries.keys()]) {
        if (!isObsoleteKey(storageKey.slice(prefix.length))) continue;
        entries.delete(storageKey);
        markChanged(storageKey);
      }
    },

    flushChanges,

    /** Stores the pending changes and ignores later ones. */
    closeCache() {
      isClosed = true;
      return flushChanges();
    },
  };
}
