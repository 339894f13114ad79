import { FieldValue } from 'firebase-admin/firestore';
import { activateMembership } from '../members/memberships.js';
import { readRecord, requireProfile } from '../shared/access.js';
import { toDocument } from '../shared/records.js';
import { createRefusal } from '../shared/refusal.js';
import { runTransaction } from '../shared/transaction.js';
import { isConventionDeleted } from './deleteConvention.js';
import { generateJoinCode, getJoinCodeReference } from './joinCodes.js';

export function createConvention({ firestore }, userId, { conventionId, roomNames, ...fields }) {
  return runTransaction(firestore, async (transaction) => {
    const profile = await requireProfile(firestore, transaction, userId);
    const reference = firestore.doc(`conventions/${conventionId}`);
    const existing = await readRecord(transaction, reference);
    const isDeleted = await isConventionDeleted(firestore, transaction, conventionId);
    // A creator who is no longer an organizer must not learn the current code from a repeat.
    const isRepeat = existing?.creatorId === userId && existing.organizerIds.includes(userId);
    if (isRepeat && !isDeleted) return { conventionId, joinCode: existing.joinCode };
    if (existing || isDeleted) {
      throw createRefusal('already-exists', 'id-taken', `conventionId ${conventionId} is taken`);
    }
    const joinCode = await generateJoinCode(firestore, transaction);

    transaction.create(reference, {
      ...toDocument(fields),
      joinCode,
      organizerIds: [userId],
      creatorId: userId,
      postingPaused: false,
      pinnedMessageId: null,
      createdAt: FieldValue.serverTimestamp(),
    });
    transaction.create(getJoinCodeReference(firestore, joinCode), { conventionId });
    activateMembership(firestore, transaction, { conventionId, profile, role: 'organizer' });
    roomNames.forEach((name, order) => {
      transaction.create(firestore.collection('rooms').doc(), { conventionId, name, order });
    });
    return { conventionId, joinCode };
  });
}
