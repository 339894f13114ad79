import { HOUR_MS } from '../../domain/time.js';
import {
  clearCache,
  MAX_CACHE_BYTE_COUNT,
  MAX_VALUE_BYTE_COUNT,
  openCache,
  readCacheOwner,
} from '../../services/cache.js';
import { createMemoryStorage } from '../support/memoryStorage.js';

const NOW = Date.parse('2027-03-13T12:00Z');
const LARGE_VALUE = 'x'.repeat(900_000);

function openUserCache(storage, userId = 'sam') {
  return openCache(storage, userId, () => NOW);
}

/** Writes each `[key, value, options]`, closes the cache, and returns it reopened. */
async function writeAndReopen(storage, entries) {
  const cache = await openUserCache(storage);
  entries.forEach((entry) => cache.writeValue(...entry));
  await cache.closeCache();
  return openUserCache(storage);
}

function listLargeEntries(hourOffsets) {
  return hourOffsets.map((offset) => [
    `hour${offset}`,
    LARGE_VALUE,
    { relevantAt: NOW + offset * HOUR_MS },
  ]);
}

test('keeps a value across a restart', async () => {
  const cache = await writeAndReopen(createMemoryStorage(), [['rooms', [{ name: 'Café' }]]]);

  expect(cache.readValue('rooms')).toEqual([{ name: 'Café' }]);
});

test('opens format version 1', async () => {
  const storage = createMemoryStorage();
  await storage.setItem(
    'cache/v1/sam/profile',
    '{"value":{"displayName":"Sam"},"relevantAt":null}',
  );

  expect((await openUserCache(storage)).readValue('profile')).toEqual({ displayName: 'Sam' });
});

test('defers a write to storage', async () => {
  const storage = createMemoryStorage();
  const cache = await openUserCache(storage);

  cache.writeValue('rooms', []);

  expect(await storage.getAllKeys()).toEqual([]);
  await cache.closeCache();
});

test('records whose data it holds', async () => {
  const storage = createMemoryStorage();

  await writeAndReopen(storage, [['rooms', []]]);

  expect(await readCacheOwner(storage)).toBe('sam');
});

test('removes the data of another user when it opens', async () => {
  const storage = createMemoryStorage();
  await writeAndReopen(storage, [['rooms', []]]);

  await openUserCache(storage, 'maya');

  expect((await storage.getAllKeys()).filter((key) => key.includes('sam'))).toEqual([]);
});

test.each(['{"value":[1,', 'null', '42', ''])('discards the corrupt entry %j', async (text) => {
  const storage = createMemoryStorage();
  await storage.setItem('cache/v1/sam/rooms', text);

  expect((await openUserCache(storage)).readValue('rooms')).toBeUndefined();
});

test('clears nothing outside its own keys', async () => {
  const storage = createMemoryStorage();
  await storage.setItem('outbox/sam', '[]');
  await writeAndReopen(storage, [['rooms', []]]);

  await clearCache(storage);

  expect(await storage.getAllKeys()).toEqual(['outbox/sam']);
});

test('ignores a write after it is closed', async () => {
  const storage = createMemoryStorage();
  const cache = await openUserCache(storage);
  await cache.closeCache();

  cache.writeValue('rooms', []);
  await cache.flushChanges();

  expect(await storage.getAllKeys()).toEqual([]);
});

test('stores no value whose UTF-8 bytes pass the limit', async () => {
  const value = 'ä'.repeat(MAX_VALUE_BYTE_COUNT / 2);

  const cache = await writeAndReopen(createMemoryStorage(), [['notes', value]]);

  expect(cache.readValue('notes')).toBeUndefined();
});

test('evicts the entries farthest from now to stay under its size limit', async () => {
  const storage = createMemoryStorage();
  const entries = listLargeEntries([-30, -2, 1, 5, 20, 48]);

  const cache = await writeAndReopen(storage, entries);

  const keptKeys = entries.map(([key]) => key).filter((key) => cache.readValue(key));
  expect(keptKeys).toEqual(['hour-2', 'hour1', 'hour5', 'hour20']);
  expect(storage.getByteCount()).toBeLessThan(MAX_CACHE_BYTE_COUNT);
});

test('keeps pinned entries when storage is full', async () => {
  const storage = createMemoryStorage({ maxByteCount: 100_000 });

  const cache = await writeAndReopen(storage, [
    ['schedule', ['Catan'], { isPinned: true }],
    ...listLargeEntries([0, 1]),
  ]);

  expect(cache.readValue('schedule')).toEqual(['Catan']);
});

test('closes without an error when storage accepts nothing', async () => {
  const cache = await writeAndReopen(createMemoryStorage({ maxByteCount: 0 }), [['rooms', []]]);

  expect(cache.readValue('rooms')).toBeUndefined();
});
