import { FieldValue } from 'firebase-admin/firestore';
import { addBroadcast } from '../notifications/addBroadcast.js';
import { readRecord, requireOrganizer } from '../shared/access.js';
import { createRefusal } from '../shared/refusal.js';
import { runTransaction } from '../shared/transaction.js';

function assertRepeat(message, { userId, conventionId }) {
  const isRepeat =
    message.isAnnouncement && message.userId === userId && message.conventionId === conventionId;
  if (!isRepeat) {
    throw createRefusal(
      'already-exists',
      'message-id-taken',
      `messageId ${message.id} is already in use`,
    );
  }
}

/** Writes a message to the main channel, pins it in place of the previous one, and pushes it. */
export async function createAnnouncement({ firestore }, userId, { messageId, conventionId, text }) {
  const reference = firestore.doc(`messages/${messageId}`);

  await runTransaction(firestore, async (transaction) => {
    await requireOrganizer(firestore, transaction, conventionId, userId);
    const existing = await readRecord(transaction, reference);
    if (existing) {
      assertRepeat(existing, { userId, conventionId });
      // The organizer can edit the text between a lost reply and the repeat.
      if (existing.text !== text && !existing.deleted) {
        transaction.update(reference, { text, updatedAt: FieldValue.serverTimestamp() });
      }
      return;
    }

    transaction.create(reference, {
      conventionId,
      threadId: null,
      userId,
      text,
      sentAt: FieldValue.serverTimestamp(),
      updatedAt: FieldValue.serverTimestamp(),
      deleted: false,
      isAnnouncement: true,
    });
    transaction.update(firestore.doc(`conventions/${conventionId}`), {
      pinnedMessageId: messageId,
    });
    addBroadcast(firestore, transaction, {
      conventionId,
      type: 'announcement',
      senderId: userId,
      params: { messageId },
    });
  });
  return { messageId };
}

/** Takes `messageId`, so that a late repeat cannot unpin a newer announcement. */
export async function unpinAnnouncement({ firestore }, userId, { conventionId, messageId }) {
  const reference = firestore.doc(`conventions/${conventionId}`);

  await runTransaction(firestore, async (transaction) => {
    await requireOrganizer(firestore, transaction, conventionId, userId);
    const convention = await readRecord(transaction, reference);
    if (convention?.pinnedMessageId === messageId) {
      transaction.update(reference, { pinnedMessageId: null });
    }
  });
}
