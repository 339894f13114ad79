import { randomUUID } from 'node:crypto';
import { toRecords } from '../shared/records.js';

// Every write of a table's signups stores a new random `signupsVersion` on the table. A cached list
// is therefore current exactly when its version is the table's, whichever process wrote last.

const MAX_CACHED_TABLE_COUNT = 1000;
const SEATING_FIELDS = ['userId', 'guestName', 'kind', 'position', 'sequenceNumber'];

const entryByTableId = new Map();

/** Returns the seating fields of the signups of `table` as of `readTime`, when it was read. */
export async function readSignups(firestore, table, readTime) {
  const entry = entryByTableId.get(table.id);
  if (entry && entry.signupsVersion === table.signupsVersion) return entry.signups;

  const query = firestore.collection('signups').where('tableId', '==', table.id);
  const snapshot = await firestore.runTransaction(
    (transaction) => transaction.get(query.select(...SEATING_FIELDS)),
    { readOnly: true, readTime },
  );
  return toRecords(snapshot);
}

/**
 * Caches `signups` and returns the `signupsVersion` to commit with them. If the commit fails, no
 * table has that version, so the entry is never used.
 */
export function cacheSignups(tableId, signups) {
  if (entryByTableId.size >= MAX_CACHED_TABLE_COUNT) entryByTableId.clear();
  const signupsVersion = randomUUID();
  entryByTableId.set(tableId, { signupsVersion, signups });
  return signupsVersion;
}
