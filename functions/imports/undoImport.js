import { FieldValue } from 'firebase-admin/firestore';
import chunk from 'lodash/chunk.js';
import { canWithdrawTable } from '../../domain/programme/withdrawal.js';
import { IMPORT_CHUNK_ROW_COUNT } from '../../domain/schemas/import.js';
import { requireOrganizer } from '../shared/access.js';
import { runTransaction } from '../shared/transaction.js';
import { queryImportedTables } from '../tables/tableQueries.js';

/** Returns the number withdrawn. The transaction keeps a table that someone joins meanwhile. */
function withdrawTables(firestore, references) {
  return runTransaction(firestore, async (transaction) => {
    const snapshots = await transaction.getAll(...references);
    const unusedTables = snapshots.filter(
      (table) => table.exists && canWithdrawTable(table.data()),
    );
    // Phones learn of changes by `updatedAt`, so they would never see a deletion.
    const changes = {
      withdrawn: true,
      status: 'cancelled',
      updatedAt: FieldValue.serverTimestamp(),
    };
    unusedTables.forEach(({ ref }) => transaction.update(ref, changes));
    return unusedTables.length;
  });
}

export async function undoImport({ firestore }, userId, data) {
  await requireOrganizer(firestore, firestore, data.conventionId, userId);
  const { docs } = await queryImportedTables(firestore, data).select().get();

  let withdrawnCount = 0;
  for (const documents of chunk(docs, IMPORT_CHUNK_ROW_COUNT)) {
    const references = documents.map(({ ref }) => ref);
    withdrawnCount += await withdrawTables(firestore, references);
  }
  return { withdrawnCount, keptCount: docs.length - withdrawnCount };
}
