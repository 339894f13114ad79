import { LIMITS } from '../../domain/limits.js';
import { countDocuments } from '../shared/bulkReads.js';
import { createRefusal } from '../shared/refusal.js';
import { queryConventionTables } from './tableQueries.js';

// More than the tables that can be added at once, by one import chunk and by simultaneous hosts.
const LIMIT_MARGIN = 500;

/** Below the margin, a count that misses simultaneous requests still cannot pass the limit. */
export function isNearTableLimit(tableCount) {
  return tableCount > LIMITS.tableCount - LIMIT_MARGIN;
}

/** Returns the convention's table count with `newTableCount` added, or refuses past the limit. */
export async function requireTableCapacity(firestore, transaction, conventionId, newTableCount) {
  const query = queryConventionTables(firestore, conventionId);
  const estimatedCount = (await countDocuments(query)) + newTableCount;
  if (!isNearTableLimit(estimatedCount)) return estimatedCount;

  // This count is exact, but it locks the convention's tables until the commit.
  const tableCount = (await countDocuments(query, transaction)) + newTableCount;
  if (tableCount > LIMITS.tableCount) {
    throw createRefusal(
      'resource-exhausted',
      'table-limit-reached',
      `convention ${conventionId} would have ${tableCount} tables, the limit is ${LIMITS.tableCount}`,
    );
  }
  return tableCount;
}
