import keyBy from 'lodash/keyBy.js';
import partition from 'lodash/partition.js';
import { readRecord } from '../shared/access.js';
import { countDocuments, readRecordsById } from '../shared/bulkReads.js';
import { getTableParams } from '../tables/tableDocument.js';
import { queryUncancelledTables } from '../tables/tableQueries.js';

/** Takes each table's current time and room, and drops a cancelled table. */
async function resolveTables(firestore, convention, broadcasts) {
  const tableIds = broadcasts.map(({ tableId }) => tableId);
  const tables = await readRecordsById(firestore, 'tables', tableIds);
  const roomIds = tables.map(({ roomId }) => roomId);
  const roomsById = keyBy(await readRecordsById(firestore, 'rooms', roomIds), 'id');
  const tablesById = keyBy(tables, 'id');
  return broadcasts.flatMap((broadcast) => {
    const table = tablesById[broadcast.tableId];
    if (!table || table.status === 'cancelled') return [];
    const tableParams = getTableParams(table, roomsById[table.roomId], convention);
    return [{ ...broadcast, params: { ...broadcast.params, ...tableParams } }];
  });
}

/** Counts the import's tables again, and drops it when all are withdrawn or cancelled. */
async function resolveImport(firestore, broadcast) {
  const { importId } = broadcast.params;
  if (!importId) return [broadcast];
  const tables = queryUncancelledTables(firestore, broadcast.conventionId);
  const tableCount = await countDocuments(tables.where('importId', '==', importId));
  return tableCount > 0 ? [{ ...broadcast, params: { tableCount } }] : [];
}

/** Takes the message's text, and drops a deleted message. */
async function resolveAnnouncement(firestore, broadcast) {
  const reference = firestore.doc(`messages/${broadcast.params.messageId}`);
  const message = await readRecord(firestore, reference);
  if (!message || message.deleted) return [];
  return [{ ...broadcast, params: { messageText: message.text } }];
}

/**
 * Returns those of `broadcasts` whose subject still exists, with its current `params`. A subject
 * can change while its broadcast waits for the digest or for a retry.
 */
export async function resolveBroadcasts(firestore, convention, broadcasts) {
  const [first] = broadcasts;
  if (first.type === 'announcement') return resolveAnnouncement(firestore, first);

  const [tableBroadcasts, importBroadcasts] = partition(broadcasts, 'tableId');
  const results = await Promise.all([
    resolveTables(firestore, convention, tableBroadcasts),
    ...importBroadcasts.map((broadcast) => resolveImport(firestore, broadcast)),
  ]);
  return results.flat();
}
