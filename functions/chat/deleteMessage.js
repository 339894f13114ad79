import { FieldValue } from 'firebase-admin/firestore';
import { requireAuthorOrOrganizer } from '../moderation/contentAccess.js';
import { readRecord } from '../shared/access.js';
import { createRefusal } from '../shared/refusal.js';
import { runTransaction } from '../shared/transaction.js';

/** Erases the text and keeps the document, whose `updatedAt` carries the change to older pages. */
export async function deleteMessage({ firestore }, userId, { messageId }) {
  const reference = firestore.doc(`messages/${messageId}`);

  await runTransaction(firestore, async (transaction) => {
    const message = await readRecord(transaction, reference);
    if (!message) {
      throw createRefusal('not-found', 'message-not-found', `message ${messageId} does not exist`);
    }
    await requireAuthorOrOrganizer(firestore, transaction, message, userId);
    if (message.deleted) return;

    if (message.isAnnouncement) {
      const conventionReference = firestore.doc(`conventions/${message.conventionId}`);
      const convention = await readRecord(transaction, conventionReference);
      if (convention?.pinnedMessageId === messageId) {
        transaction.update(conventionReference, { pinnedMessageId: null });
      }
    }
    transaction.update(reference, {
      text: '',
      deleted: true,
      updatedAt: FieldValue.serverTimestamp(),
    });
  });
}
