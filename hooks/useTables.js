import { useConvention } from '../context/ConventionContext';
import { useServices } from '../context/ServicesContext';
import { useSession } from '../context/SessionContext';
import { getConventionKey } from '../domain/cacheKeys';
import { getOwnSignupsQuery } from '../firebase/coreQueries';
import { subscribeToTableChanges } from '../firebase/tableChanges';
import { createTableCache } from '../services/tableCache';
import { createTableSource } from '../services/tableSource';
import { useConnection } from './useConnection';
import { getMissingDataStatus, useResource } from './useResource';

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
 * Returns `{ tablesById, isPartial, isCurrent, status, error, retry }` for the open convention. A
 * table keeps its identity until it changes. `isPartial` is true when the cache holds only some tables.
 */
export function useTables() {
  const { firestore } = useServices();
  const session = useSession();
  const conventionId = useConvention().convention.id;
  const resource = session.resources?.getResource(getConventionKey(conventionId, 'tables'), () =>
    createConventionTableSource(firestore, session, conventionId),
  );
  const { data, ...result } = useResource(resource);
  return { ...(data ?? NO_TABLES), ...result };
}

/** Returns `{ table, status, retry }`. `table` is null when `status` is "ready" and none exists. */
export function useTable(tableId) {
  const { tablesById, isCurrent, error, retry } = useTables();
  const { isOffline } = useConnection();
  const table = tablesById.get(tableId) ?? null;
  // A table that the phone lacks may be newer than the listener's last reply.
  const isKnown = table !== null || (isCurrent && !isOffline);
  return { table, status: isKnown ? 'ready' : getMissingDataStatus(error, isOffline), retry };
}
