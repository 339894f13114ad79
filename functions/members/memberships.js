import { FieldValue } from 'firebase-admin/firestore';
import { getMembershipId } from '../../domain/ids.js';
import { getMemberNameFields } from '../../domain/memberNames.js';
import { getMembershipReference } from '../shared/access.js';

/** This document exists from a membership's deactivation until its clean-up is complete. */
export function getCleanupReference(firestore, conventionId, userId) {
  return firestore.doc(`memberCleanups/${getMembershipId(conventionId, userId)}`);
}

export function activateMembership(firestore, writer, { conventionId, profile, role }) {
  writer.set(getMembershipReference(firestore, conventionId, profile.id), {
    conventionId,
    userId: profile.id,
    role,
    status: 'active',
    ...getMemberNameFields(profile.displayName),
    joinedAt: FieldValue.serverTimestamp(),
  });
  // A clean-up that resumed after a rejoin would release the member's new seats.
  writer.delete(getCleanupReference(firestore, conventionId, profile.id));
}

/** Writes `role` to `membership` and keeps the convention's `organizerIds` consistent with it. */
export function writeMemberRole(firestore, writer, membership, role) {
  if (membership.role === role) return;
  const { conventionId, userId } = membership;
  writer.update(getMembershipReference(firestore, conventionId, userId), { role });
  writer.update(firestore.doc(`conventions/${conventionId}`), {
    organizerIds:
      role === 'organizer' ? FieldValue.arrayUnion(userId) : FieldValue.arrayRemove(userId),
  });
}

/**
 * Sets `status`, "left" or "removed", and queues the clean-up that `cleanUpMember` performs. The
 * caller ensures that the convention keeps an organizer.
 */
export function deactivateMembership(firestore, writer, membership, status) {
  const { conventionId, userId } = membership;
  writeMemberRole(firestore, writer, membership, 'attendee');
  writer.update(getMembershipReference(firestore, conventionId, userId), { status });
  writer.set(getCleanupReference(firestore, conventionId, userId), { conventionId, userId });
}
