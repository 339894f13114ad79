import { deleteConventionData, markConventionDeleted } from '../conventions/deleteConvention.js';
import { deactivateMembership, writeMemberRole } from '../members/memberships.js';
import { readRecord } from '../shared/access.js';
import { toRecords } from '../shared/records.js';
import { runTransaction } from '../shared/transaction.js';

/** Returns the other active member who joined first, or undefined when there is none. */
async function readSuccessor(firestore, transaction, { conventionId, userId }) {
  const earliestMembers = firestore
    .collection('memberships')
    .where('conventionId', '==', conventionId)
    .where('status', '==', 'active')
    .orderBy('joinedAt')
    .limit(2);
  return toRecords(await transaction.get(earliestMembers)).find(
    (membership) => membership.userId !== userId,
  );
}

/** Deactivates one membership. Returns true when that marked the convention as deleted. */
function endMembership(firestore, membershipReference) {
  return runTransaction(firestore, async (transaction) => {
    const membership = await readRecord(transaction, membershipReference);
    if (membership?.status !== 'active') return false;
    const { conventionId, role } = membership;
    const convention = await readRecord(transaction, firestore.doc(`conventions/${conventionId}`));
    const isSoleOrganizer = role === 'organizer' && convention.organizerIds.length === 1;
    const successor = isSoleOrganizer && (await readSuccessor(firestore, transaction, membership));

    deactivateMembership(firestore, transaction, membership, 'left');
    if (!isSoleOrganizer) return false;
    if (successor) writeMemberRole(firestore, transaction, successor, 'organizer');
    else markConventionDeleted(firestore, transaction, conventionId);
    return !successor;
  });
}

/**
 * Deactivates every membership of `userId`. A convention that would have no organizer passes to
 * the member who joined first, and one that would have no member is deleted.
 */
export async function leaveAllConventions({ firestore }, userId) {
  const memberships = await firestore.collection('memberships').where('userId', '==', userId).get();
  for (const membership of memberships.docs) {
    const isConventionDeleted = await endMembership(firestore, membership.ref);
    if (isConventionDeleted) await deleteConventionData(firestore, membership.get('conventionId'));
  }
}
