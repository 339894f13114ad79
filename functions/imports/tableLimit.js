import { LIMITS } from '../../domain/limits.js';
import { MINUTE_MS } from '../../domain/time.js';
import { readRecord } from '../shared/access.js';
import { toDocument } from '../shared/records.js';
import { createRefusal } from '../shared/refusal.js';
import { countConventionTables } from '../tables/tableDocument.js';

const COUNT_MAX_AGE_MS = MINUTE_MS;

/**
 * Refuses `newTableCount` tables that would pass the convention's limit. Returns the function that
 * adds them to the running count in `transaction`. Counting anew for every chunk would make an
 * import quadratic, so a recent count is reused while it leaves room.
 */
export async function checkTableLimit(
  firestore,
  transaction,
  { conventionId, newTableCount, now },
) {
  const reference = firestore.doc(`tableCounts/${conventionId}`);
  const stored = await readRecord(transaction, reference);
  const isReusable =
    stored !== null &&
    now - stored.countedAt < COUNT_MAX_AGE_MS &&
    stored.tableCount + newTableCount <= LIMITS.tableCount;
  // Counted outside the transaction, where the count would lock every table against sign-ups.
  const { tableCount, countedAt } = isReusable
    ? stored
    : { tableCount: await countConventionTables(firestore, conventionId), countedAt: now };

  if (newTableCount > 0 && tableCount + newTableCount > LIMITS.tableCount) {
    throw createRefusal(
      'resource-exhausted',
      'table-limit-reached',
      `${newTableCount} new tables would exceed the limit of ${LIMITS.tableCount}`,
    );
  }
  const fields = { conventionId, tableCount: tableCount + newTableCount, countedAt };
  return () => transaction.set(reference, toDocument(fields));
}
