import groupBy from 'lodash/groupBy';
import { getConventionKey } from '../domain/cacheKeys';
import { HOUR_MS } from '../domain/time';

// Tables are stored in shards, so that one change rewrites few of them and eviction can keep the
// nearest hours. A manifest, written last, holds the cursor and each shard's revision. The cursor
// is valid only while every shard is present with that revision.

// The stored format: a row is the values of these fields, in this order.
const ROW_FIELDS = [
  'id',
  'roomId',
  'hostId',
  'gameBggId',
  'gameTitle',
  'thumbUrl',
  'weight',
  'startAt',
  'durationMin',
  'seats',
  'hostPlays',
  'note',
  'status',
  'seatedCount',
  'reserveCount',
  'removedUserIds',
  'importId',
];
const SHARD_PERIOD_MS = 12 * HOUR_MS;
const SHARDS_PER_PERIOD = 16;
const SCHEDULE_SHARD = 'schedule';

function toRow(table) {
  return ROW_FIELDS.map((field) => table[field] ?? null);
}

function fromRow(conventionId, row) {
  const table = { conventionId };
  ROW_FIELDS.forEach((field, index) => {
    table[field] = row[index];
  });
  return table;
}

/** Reduces a table record to the fields that the cache keeps, so both have the same shape. */
export function pickCachedFields(record) {
  return fromRow(record.conventionId, toRow(record));
}

function getPeriodShardName({ id, startAt }) {
  const bucketIndex = (id.charCodeAt(0) + id.charCodeAt(id.length - 1)) % SHARDS_PER_PERIOD;
  return `${Math.floor(startAt / SHARD_PERIOD_MS)}-${bucketIndex}`;
}

function haveSameItems(first, second) {
  return first.length === second.length && first.every((item, index) => item === second[index]);
}

export function createTableCache(cache, conventionId) {
  const keyPrefix = getConventionKey(conventionId, 'tables/');
  const manifestKey = `${keyPrefix}manifest`;
  let savedShards = new Map();
  let revision = 0;

  /** Returns `{ tablesById, cursor, isPartial }`, or null when nothing is cached. */
  function loadTables() {
    const manifest = cache.readValue(manifestKey);
    if (!manifest?.shardRevisions) return null;
    revision = manifest.revision;

    const tablesById = new Map();
    let isPartial = false;
    for (const [name, expectedRevision] of Object.entries(manifest.shardRevisions)) {
      const shard = cache.readValue(keyPrefix + name);
      if (shard?.revision !== expectedRevision) {
        isPartial = true;
        continue;
      }
      const tables = shard.rows.map((row) => fromRow(conventionId, row));
      tables.forEach((table) => tablesById.set(table.id, table));
      savedShards.set(name, { revision: shard.revision, tables });
    }
    return { tablesById, cursor: isPartial ? null : manifest.cursor, isPartial };
  }

  function saveShard(name, tables) {
    const savedShard = savedShards.get(name);
    if (savedShard && haveSameItems(savedShard.tables, tables)) return savedShard;
    cache.writeValue(
      keyPrefix + name,
      { revision, rows: tables.map(toRow) },
      { relevantAt: tables[0].startAt, isPinned: name === SCHEDULE_SHARD },
    );
    return { revision, tables };
  }

  /** Writes the shards that changed. Tables for which `isInSchedule` is true are evicted last. */
  function saveTables(tablesById, cursor, isInSchedule) {
    revision += 1;
    const tablesByShard = groupBy([...tablesById.values()], (table) =>
      isInSchedule(table) ? SCHEDULE_SHARD : getPeriodShardName(table),
    );
    savedShards = new Map(
      Object.entries(tablesByShard).map(([name, tables]) => [name, saveShard(name, tables)]),
    );
    const shardRevisions = Object.fromEntries(
      [...savedShards].map(([name, shard]) => [name, shard.revision]),
    );
    cache.removeValues(
      (key) => key.startsWith(keyPrefix) && !savedShards.has(key.slice(keyPrefix.length)),
    );
    cache.writeValue(manifestKey, { revision, cursor, shardRevisions }, { isPinned: true });
  }

  function removeTables() {
    savedShards = new Map();
    cache.removeValues((key) => key.startsWith(keyPrefix));
  }

  return { loadTables, saveTables, removeTables };
}
