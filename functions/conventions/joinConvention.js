import { activateMembership } from '../members/memberships.js';
import { getMembershipReference, readRecord, requireProfile } from '../shared/access.js';
import { createRefusal } from '../shared/refusal.js';
import { runTransaction } from '../shared/transaction.js';
import { isConventionDeleted } from './deleteConvention.js';
import { findConventionId, requireJoinCodeAttempt } from './joinCodes.js';

export async function joinConvention(dependencies, userId, { joinCode }) {
  const { firestore } = dependencies;
  const joinedConventionId = await runTransaction(firestore, async (transaction) => {
    const profile = await requireProfile(firestore, transaction, userId);
    const rateLimit = await requireJoinCodeAttempt(dependencies, transaction, userId);
    const conventionId = await findConventionId(firestore, transaction, joinCode);
    if (!conventionId || (await isConventionDeleted(firestore, transaction, conventionId))) {
      // Throwing here would roll the attempt back.
      rateLimit.recordAttempt();
      return null;
    }

    const reference = getMembershipReference(firestore, conventionId, userId);
    const membership = await readRecord(transaction, reference);
    if (membership?.status === 'removed') {
      throw createRefusal(
        'permission-denied',
        'member-removed',
        `user ${userId} was removed from convention ${conventionId}`,
      );
    }
    if (membership?.status !== 'active') {
      activateMembership(firestore, transaction, { conventionId, profile, role: 'attendee' });
    }
    return conventionId;
  });

  if (!joinedConventionId) {
    throw createRefusal('not-found', 'join-code-unknown', `no convention has joinCode ${joinCode}`);
  }
  return { conventionId: joinedConventionId };
}
