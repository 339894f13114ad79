import orderBy from 'lodash/orderBy.js';
import { addBroadcast } from '../notifications/addBroadcast.js';
import { readRecord, requireOrganizer } from '../shared/access.js';
import { countDocuments } from '../shared/bulkReads.js';
import { toRecords } from '../shared/records.js';
import { createRefusal } from '../shared/refusal.js';
import { runTransaction } from '../shared/transaction.js';
import { queryImportedTables } from '../tables/tableQueries.js';

export function getImportReference(firestore, importId) {
  return firestore.doc(`imports/${importId}`);
}

/** Returns the record of `importId`, or null while that import has created no table. */
export async function readImport(firestore, reader, { conventionId, importId }) {
  const importRecord = await readRecord(reader, getImportReference(firestore, importId));
  if (importRecord && importRecord.conventionId !== conventionId) {
    throw createRefusal('already-exists', 'id-taken', `importId ${importId} is taken`);
  }
  return importRecord;
}

/** Requests the one push for a whole import, and returns the number of tables that it created. */
export function finishImport({ firestore }, userId, data) {
  const { conventionId, importId } = data;
  return runTransaction(firestore, async (transaction) => {
    await requireOrganizer(firestore, transaction, conventionId, userId);
    const importRecord = await readImport(firestore, transaction, data);
    const tableCount = await countDocuments(queryImportedTables(firestore, data));

    if (tableCount > 0 && !importRecord.isAnnounced) {
      transaction.update(getImportReference(firestore, importId), { isAnnounced: true });
      addBroadcast(firestore, transaction, {
        conventionId,
        type: 'new-tables',
        senderId: userId,
        params: { tableCount, importId },
      });
    }
    return { tableCount };
  });
}

export async function listImports({ firestore }, userId, { conventionId }) {
  await requireOrganizer(firestore, firestore, conventionId, userId);
  const query = firestore.collection('imports').where('conventionId', '==', conventionId);
  const records = orderBy(toRecords(await query.get()), 'createdAt', 'desc');
  return {
    imports: records.map(({ id, fileName, createdAt }) => ({ importId: id, fileName, createdAt })),
  };
}
