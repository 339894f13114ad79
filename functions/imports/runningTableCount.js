import noop from 'lodash/noop.js';
import { MINUTE_MS } from '../../domain/time.js';
import { readRecord } from '../shared/access.js';
import { toDocument } from '../shared/records.js';
import { isNearTableLimit, requireTableCapacity } from '../tables/tableLimit.js';

const COUNT_MAX_AGE_MS = MINUTE_MS;

/**
 * Refuses `newTableCount` tables that would pass the convention's limit. Returns the function that
 * adds them to the running count in `transaction`. Counting anew for every chunk would make an
 * import quadratic, so a recent count is reused while it is far from the limit.
 */
export async function checkTableLimit(
  firestore,
  transaction,
  { conventionId, newTableCount, now },
) {
  if (newTableCount === 0) return noop;

  const reference = firestore.doc(`tableCounts/${conventionId}`);
  const stored = await readRecord(transaction, reference);
  const isReusable =
    stored !== null &&
    now - stored.countedAt < COUNT_MAX_AGE_MS &&
    !isNearTableLimit(stored.tableCount + newTableCount);
  const tableCount = isReusable
    ? stored.tableCount + newTableCount
    : await requireTableCapacity(firestore, transaction, conventionId, newTableCount);
  const countedAt = isReusable ? stored.countedAt : now;
  return () => transaction.set(reference, toDocument({ conventionId, tableCount, countedAt }));
}
