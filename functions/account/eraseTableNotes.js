import { FieldValue } from 'firebase-admin/firestore';
import { readRecord } from '../shared/access.js';
import { runTransaction } from '../shared/transaction.js';

function eraseNote(firestore, tableReference, userId) {
  return runTransaction(firestore, async (transaction) => {
    const table = await readRecord(transaction, tableReference);
    const authorId = table?.noteEditorId ?? table?.creatorId;
    if (authorId !== userId) return;
    transaction.update(tableReference, {
      note: null,
      noteEditorId: null,
      updatedAt: FieldValue.serverTimestamp(),
    });
  });
}

/**
 * Erases the table notes that `userId` wrote. A note's author is its last editor, or else the
 * table's creator, so call this while `creatorId` is still set. Idempotent.
 */
export async function eraseTableNotes({ firestore }, userId) {
  const tables = firestore.collection('tables');
  const [createdTables, editedTables] = await Promise.all([
    tables.where('creatorId', '==', userId).select().get(),
    tables.where('noteEditorId', '==', userId).select().get(),
  ]);
  for (const { ref } of [...createdTables.docs, ...editedTables.docs]) {
    await eraseNote(firestore, ref, userId);
  }
}
