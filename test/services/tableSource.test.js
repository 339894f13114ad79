import times from 'lodash/times.js';
import { HOUR_MS } from '../../domain/time.js';
import { openCache } from '../../services/cache.js';
import { createTableCache } from '../../services/tableCache.js';
import { createTableSource } from '../../services/tableSource.js';
import { createMemoryStorage } from '../support/memoryStorage.js';

const NOW = Date.parse('2027-03-13T12:00Z');
const FIRST_CURSOR = { seconds: 100, nanoseconds: 123_000 };
const SECOND_CURSOR = { seconds: 200, nanoseconds: 0 };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createTables(tableCount, fields) {
  return times(tableCount, (index) => ({
    id: `table${index}`,
    conventionId: 'con',
    gameTitle: `Game ${index}`,
    startAt: NOW + (index % 96) * HOUR_MS,
    seatedCount: 0,
    ...fields,
  }));
}

/** Starts a table source on `storage`, with a listener that the test drives. */
async function startSource(storage, scheduleTableId = null) {
  const cache = await openCache(storage, 'sam', () => NOW);
  const listener = {};
  const source = createTableSource({
    tableCache: createTableCache(cache, 'con'),
    subscribeToChanges(cursor, { onChanges }) {
      Object.assign(listener, { cursor, onChanges });
      return () => {};
    },
    getScheduleFilter: () => (table) => table.id === scheduleTableId,
  });
  const onData = jest.fn();
  const unsubscribe = source.subscribe({ onData });
  return {
    initialData: source.initialData,
    listener,
    onData,
    stopSource() {
      unsubscribe();
      return cache.closeCache();
    },
  };
}

async function storeTables(storage, tables, scheduleTableId) {
  const { listener, stopSource } = await startSource(storage, scheduleTableId);
  listener.onChanges(tables, FIRST_CURSOR);
  await stopSource();
}

test('has the cached tables before any reply', async () => {
  const storage = createMemoryStorage();
  await storeTables(storage, createTables(500));

  const { initialData } = await startSource(storage);

  expect(initialData).toMatchObject({ isPartial: false, tablesById: { size: 500 } });
});

test('opens format version 1', async () => {
  const storage = createMemoryStorage();
  const prefix = 'cache/v1/sam/convention/con/tables';
  const row = [
    't',
    'r',
    'h',
    13,
    'Catan',
    'u',
    2.3,
    60_000,
    90,
    4,
    true,
    'n',
    'full',
    4,
    1,
    ['x'],
    'i',
  ];
  const manifest = { revision: 1, cursor: FIRST_CURSOR, shardRevisions: { schedule: 1 } };
  await storage.multiSet([
    [
      `${prefix}/schedule`,
      JSON.stringify({ value: { revision: 1, rows: [row] }, relevantAt: null }),
    ],
    [`${prefix}/manifest`, JSON.stringify({ value: manifest, relevantAt: null })],
  ]);

  const { initialData } = await startSource(storage);

  expect(initialData.tablesById.get('t')).toEqual({
    id: 't',
    conventionId: 'con',
    roomId: 'r',
    hostId: 'h',
    gameBggId: 13,
    gameTitle: 'Catan',
    thumbUrl: 'u',
    weight: 2.3,
    startAt: 60_000,
    durationMin: 90,
    seats: 4,
    hostPlays: true,
    note: 'n',
    status: 'full',
    seatedCount: 4,
    reserveCount: 1,
    removedUserIds: ['x'],
    importId: 'i',
  });
});

test('asks only for changes after the stored cursor', async () => {
  const storage = createMemoryStorage();
  await storeTables(storage, createTables(3));

  const { listener } = await startSource(storage);

  expect(listener.cursor).toEqual(FIRST_CURSOR);
});

test('tells a convention without tables from one that was never downloaded', async () => {
  const storage = createMemoryStorage();
  const beforeDownload = await startSource(storage);
  await storeTables(storage, []);

  const afterDownload = await startSource(storage);

  expect(beforeDownload.initialData).toBeUndefined();
  expect(afterDownload.initialData.tablesById.size).toBe(0);
});

test('rewrites one shard and the manifest when one seat changes', async () => {
  const storage = createMemoryStorage();
  const tables = createTables(500);
  await storeTables(storage, tables);
  const { listener, stopSource } = await startSource(storage);
  const multiSet = jest.spyOn(storage, 'multiSet');

  listener.onChanges([{ ...tables[0], seatedCount: 1 }], SECOND_CURSOR);
  await stopSource();

  const tableKeys = multiSet.mock.calls.flat(2).filter(([key]) => key.includes('/tables/'));
  expect(tableKeys.map(([key]) => key.split('/').at(-1))).toEqual([expect.any(String), 'manifest']);
});

test('keeps the identity of a table that did not change', async () => {
  const storage = createMemoryStorage();
  const [first, second] = createTables(2);
  await storeTables(storage, [first, second]);
  const { initialData, listener, onData, stopSource } = await startSource(storage);

  listener.onChanges([{ ...first, seatedCount: 1 }, second], SECOND_CURSOR);
  await stopSource();

  const [{ tablesById }] = onData.mock.lastCall;
  expect(tablesById.get(second.id)).toBe(initialData.tablesById.get(second.id));
});

test('applies a burst of changes together', async () => {
  const { listener, onData, stopSource } = await startSource(createMemoryStorage());

  createTables(50).forEach((table) => listener.onChanges([table], FIRST_CURSOR));
  await stopSource();

  expect(onData.mock.calls.map(([{ tablesById }]) => tablesById.size)).toEqual([1, 50]);
});

test('drops a withdrawn table', async () => {
  const storage = createMemoryStorage();
  await storeTables(storage, createTables(2));
  await storeTables(storage, createTables(1, { withdrawn: true }));

  const { initialData } = await startSource(storage);

  expect([...initialData.tablesById.keys()]).toEqual(['table1']);
});

describe('when storage cannot hold every table', () => {
  async function restartWithFullStorage() {
    const storage = createMemoryStorage({ maxByteCount: 150_000 });
    await storeTables(storage, createTables(960, { note: 'x'.repeat(300) }), 'table95');
    return startSource(storage);
  }

  test('keeps the schedule and the nearest hours', async () => {
    const { tablesById } = (await restartWithFullStorage()).initialData;

    expect(['table95', 'table0', 'table94'].map((id) => tablesById.has(id))).toEqual([
      true,
      true,
      false,
    ]);
  });

  test('reports partial data and reloads without a cursor', async () => {
    const { initialData, listener } = await restartWithFullStorage();

    expect(initialData.isPartial).toBe(true);
    expect(listener.cursor).toBeNull();
  });
});
