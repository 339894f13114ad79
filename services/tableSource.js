import isEqual from 'lodash/isEqual';
import throttle from 'lodash/throttle';
import { pickCachedFields } from './tableCache';

const BURST_INTERVAL_MS = 150;
const SAVE_DELAY_MS = 2000;

/** Returns `tablesById` with `records` applied. A table that is unchanged keeps its identity. */
function applyRecords(tablesById, records) {
  const updatedTablesById = new Map(tablesById);
  for (const record of records) {
    const table = pickCachedFields(record);
    if (record.withdrawn) updatedTablesById.delete(table.id);
    else if (!isEqual(table, updatedTablesById.get(table.id))) {
      updatedTablesById.set(table.id, table);
    }
  }
  return updatedTablesById;
}

/**
 * Creates the resource source for a convention's tables. Its data is `{ tablesById, isPartial }`;
 * `isPartial` is true while the cache has lost some tables and the server has not yet replied.
 *
 * @param subscribeToChanges Starts the listener with `(cursor, { onChanges, onError })`.
 * @param getScheduleFilter Returns the predicate for the tables in the user's schedule.
 */
export function createTableSource({ tableCache, subscribeToChanges, getScheduleFilter }) {
  const cached = tableCache.loadTables();
  let data = cached ? { tablesById: cached.tablesById, isPartial: cached.isPartial } : undefined;
  let cursor = cached?.cursor ?? null;

  const scheduleSave = throttle(
    () => tableCache.saveTables(data.tablesById, cursor, getScheduleFilter()),
    SAVE_DELAY_MS,
    { leading: false },
  );

  function subscribeToTables({ onData, onError }) {
    let pendingRecords = [];

    const schedulePublish = throttle((serverCursor) => {
      if (pendingRecords.length > 0 || !data || data.isPartial) {
        data = { tablesById: applyRecords(data?.tablesById, pendingRecords), isPartial: false };
        cursor = serverCursor;
        pendingRecords = [];
        scheduleSave();
      }
      onData(data);
    }, BURST_INTERVAL_MS);

    const unsubscribe = subscribeToChanges(cursor, {
      onChanges(records, serverCursor) {
        pendingRecords = pendingRecords.concat(records);
        schedulePublish(serverCursor);
      },
      onError,
    });

    return () => {
      unsubscribe();
      schedulePublish.flush();
      scheduleSave.flush();
    };
  }

  return {
    initialData: data,
    subscribe: subscribeToTables,
    discardData() {
      data = undefined;
      cursor = null;
      tableCache.removeTables();
    },
  };
}
