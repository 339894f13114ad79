import { FieldValue } from 'firebase-admin/firestore';
import { foldText } from '../../domain/text.js';
import { readRecord, requireOrganizer } from '../shared/access.js';
import { createRefusal } from '../shared/refusal.js';
import { runTransaction } from '../shared/transaction.js';

const PAGE_SIZE = 500;

// The marker is permanent, so that the id is never reused.
function getMarkerReference(firestore, conventionId) {
  return firestore.doc(`deletedConventions/${conventionId}`);
}

export async function isConventionDeleted(firestore, reader, conventionId) {
  return (await readRecord(reader, getMarkerReference(firestore, conventionId))) !== null;
}

/** Closes the convention to new members and queues its data for `resumeConventionDeletions`. */
export function markConventionDeleted(firestore, writer, conventionId) {
  writer.set(getMarkerReference(firestore, conventionId), {
    isPending: true,
    deletedAt: FieldValue.serverTimestamp(),
  });
}

async function deleteConventionDocuments(firestore, collection, conventionId) {
  const firstPageQuery = collection.where('conventionId', '==', conventionId).limit(PAGE_SIZE);
  let page = await firstPageQuery.select().get();
  while (!page.empty) {
    const batch = firestore.batch();
    page.docs.forEach((snapshot) => batch.delete(snapshot.ref));
    await batch.commit();
    page = await firstPageQuery.select().startAfter(page.docs.at(-1)).get();
  }
}

/** Deletes a marked convention and each document that has its `conventionId`. Idempotent. */
export async function deleteConventionData(firestore, conventionId) {
  // Without memberships, nobody can read the convention or add to it.
  await deleteConventionDocuments(firestore, firestore.collection('memberships'), conventionId);
  await firestore.doc(`conventions/${conventionId}`).delete();
  const collections = await firestore.listCollections();
  await Promise.all(
    collections.map((collection) => deleteConventionDocuments(firestore, collection, conventionId)),
  );
}

export async function deleteConvention({ firestore }, userId, { conventionId, name }) {
  await runTransaction(firestore, async (transaction) => {
    // A repeat cannot be authorized, because the caller's membership is deleted first.
    if (await isConventionDeleted(firestore, transaction, conventionId)) return;
    await requireOrganizer(firestore, transaction, conventionId, userId);
    const convention = await readRecord(transaction, firestore.doc(`conventions/${conventionId}`));
    if (foldText(name) !== foldText(convention.name)) {
      throw createRefusal(
        'failed-precondition',
        'convention-name-mismatch',
        `name must equal the name of convention ${conventionId}`,
      );
    }
    markConventionDeleted(firestore, transaction, conventionId);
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
