import { FieldValue } from 'firebase-admin/firestore';
import { isConventionName } from '../../domain/conventionName.js';
import {
  createNotMemberRefusal,
  getMembershipReference,
  readRecord,
  requireOrganizer,
} from '../shared/access.js';
import { deleteDocuments } from '../shared/bulkWrites.js';
import { createRefusal } from '../shared/refusal.js';
import { runTransaction } from '../shared/transaction.js';

// The marker is permanent, so that the id is never reused.
function getMarkerReference(firestore, conventionId) {
  return firestore.doc(`deletedConventions/${conventionId}`);
}

export async function isConventionDeleted(firestore, reader, conventionId) {
  return (await readRecord(reader, getMarkerReference(firestore, conventionId))) !== null;
}

/** Closes the convention to new members and queues its data for `resumeConventionDeletions`. */
export function markConventionDeleted(firestore, writer, conventionId, deleterId = null) {
  writer.set(getMarkerReference(firestore, conventionId), {
    deleterId,
    isPending: true,
    deletedAt: FieldValue.serverTimestamp(),
  });
}

function deleteConventionDocuments(collection, conventionId) {
  return deleteDocuments(collection.where('conventionId', '==', conventionId));
}

/** Deletes a marked convention and each document that has its `conventionId`. Idempotent. */
export async function deleteConventionData(firestore, conventionId) {
  // Without memberships, nobody can read the convention or add to it.
  await deleteConventionDocuments(firestore.collection('memberships'), conventionId);
  await firestore.doc(`conventions/${conventionId}`).delete();
  const collections = await firestore.listCollections();
  await Promise.all(
    collections.map((collection) => deleteConventionDocuments(collection, conventionId)),
  );
}

export async function deleteConvention({ firestore }, userId, { conventionId, name }) {
  await runTransaction(firestore, async (transaction) => {
    const marker = await readRecord(transaction, getMarkerReference(firestore, conventionId));
    // The marker authorizes a repeat, because the caller's membership is deleted first.
    if (marker?.deleterId === userId) return;
    if (marker) throw createNotMemberRefusal(conventionId, userId);
    await requireOrganizer(firestore, transaction, conventionId, userId);
    const convention = await readRecord(transaction, firestore.doc(`conventions/${conventionId}`));
    if (!isConventionName(convention, name)) {
      throw createRefusal(
        'failed-precondition',
        'convention-name-mismatch',
        `name must equal the name of convention ${conventionId}`,
      );
    }
    markConventionDeleted(firestore, transaction, conventionId, userId);
    // A large deletion outlasts the phone's timeout. The phone exits when this membership ends.
    transaction.delete(getMembershipReference(firestore, conventionId, userId));
  });
  await deleteConventionData(firestore, conventionId);
}

/** Finishes interrupted deletions, and removes what a trigger wrote during a complete one. */
export async function resumeConventionDeletions({ firestore }) {
  const markers = await firestore
    .collection('deletedConventions')
    .where('isPending', '==', true)
    .get();
  for (const marker of markers.docs) {
    await deleteConventionData(firestore, marker.id);
    await marker.ref.update({ isPending: false });
  }
}
