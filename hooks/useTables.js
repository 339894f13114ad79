import { useConvention } from '../context/ConventionContext';
import { useServices } from '../context/ServicesContext';
import { useSession } from '../context/SessionContext';
import { getConventionKey } from '../domain/cacheKeys';
import { getOwnSignupsQuery } from '../firebase/coreQueries';
import { subscribeToTableChanges } from '../firebase/tableChanges';
import { createTableCache } from '../services/tableCache';
import { createTableSource } from '../services/tableSource';
import { useConnection } from './useConnection';
import { useResource } from './useResource';

const NO_TABLES = { tablesById: new Map(), isPartial: false };

function createConventionTableSource(firestore, { userId, cache }, conventionId) {
  return createTableSource({
    tableCache: createTableCache(cache, conventionId),
    subscribeToChanges: (cursor, observer) =>
      subscribeToTableChanges(firestore, conventionId, cursor, observer),
    getScheduleFilter() {
      const signups = cache.readValue(getOwnSignupsQuery(conventionId, userId).key) ?? [];
      const tableIds = new Set(signups.map((signup) => signup.tableId));
      return (table) => table.hostId === userId || tableIds.has(table.id);
    },
  });
}

/**
 * Returns `{ tablesById, isPartial, isCurrent, status, retry }` for the open convention. A table
 * keeps its identity until it changes. `isPartial` is true when the cache holds only some tables.
 */
export function useTables() {
  const { firestore } = useServices();
  const session = useSession();
  const conventionId = useConvention().convention.id;
  const resource = session.resources?.getResource(getConventionKey(conventionId, 'tables'), () =>
    createConventionTableSource(firestore, session, conventionId),
  );
  const { data, isCurrent, status, retry } = useResource(resource);
  const { tablesById, isPartial } = data ?? NO_TABLES;
  return { tablesById, isPartial, isCurrent, status, retry };
}

/** Returns `{ table, status, retry }`. `table` is null when `status` is "ready" and none exists. */
export function useTable(tableId) {
  const { tablesById, isCurrent, status, retry } = useTables();
  const { isOffline } = useConnection();
  const table = tablesById.get(tableId) ?? null;
  // A table that the cache lacks may be newer than the cache.
  const isUnconfirmed = status === 'ready' && !table && !isCurrent;
  if (isUnconfirmed) return { table, status: isOffline ? 'offline' : 'loading', retry };
  return { table, status, retry };
}
