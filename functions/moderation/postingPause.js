import { readRecord, requireOrganizer } from '../shared/access.js';
import { createRefusal } from '../shared/refusal.js';
import { runTransaction } from '../shared/transaction.js';

export async function setPostingPaused({ firestore }, userId, { conventionId, postingPaused }) {
  await runTransaction(firestore, async (transaction) => {
    await requireOrganizer(firestore, transaction, conventionId, userId);
    transaction.update(firestore.doc(`conventions/${conventionId}`), { postingPaused });
  });
}

/** Refuses an attendee while posting is paused. firestore.rules does the same for messages. */
export async function requirePostingAllowed(firestore, transaction, { conventionId, role }) {
  if (role === 'organizer') return;
  const convention = await readRecord(transaction, firestore.doc(`conventions/${conventionId}`));
  if (convention?.postingPaused) {
    throw createRefusal(
      'failed-precondition',
      'posting-paused',
      `postingPaused is true for convention ${conventionId}`,
    );
  }
}
