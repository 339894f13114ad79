import { FieldValue } from 'firebase-admin/firestore';

/**
 * Adds a request to push to the members of `conventionId`, except `senderId`, to `writer`, a
 * transaction or batch. `type` is "new-tables" or "announcement". No inbox document results.
 */
export function addBroadcast(firestore, writer, { conventionId, type, senderId, tableId, params }) {
  writer.create(firestore.collection('broadcasts').doc(), {
    conventionId,
    type,
    senderId,
    tableId: tableId ?? null,
    params,
    createdAt: FieldValue.serverTimestamp(),
  });
}
