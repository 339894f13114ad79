import { getMembershipId } from '../../domain/ids.js';
import { toRecord } from './records.js';
import { createRefusal } from './refusal.js';

// `reader` is a transaction or the Firestore instance; both have `getAll`.

/** Returns the record at `reference`, or null when the document does not exist. */
export async function readRecord(reader, reference) {
  const [snapshot] = await reader.getAll(reference);
  return toRecord(snapshot);
}

export function getMembershipReference(firestore, conventionId, userId) {
  return firestore.doc(`memberships/${getMembershipId(conventionId, userId)}`);
}

export function createNotMemberRefusal(conventionId, userId) {
  return createRefusal(
    'permission-denied',
    'not-member',
    `user ${userId} is not an active member of convention ${conventionId}`,
  );
}

export function assertActiveMember(membership, conventionId, userId) {
  if (membership?.status !== 'active') throw createNotMemberRefusal(conventionId, userId);
}

/** Returns the active membership of `userId`, or throws a refusal. */
export async function requireMember(firestore, reader, conventionId, userId) {
  const reference = getMembershipReference(firestore, conventionId, userId);
  const membership = await readRecord(reader, reference);
  assertActiveMember(membership, conventionId, userId);
  return membership;
}

/** Returns the active organizer membership of `userId`, or throws a refusal. */
export async function requireOrganizer(firestore, reader, conventionId, userId) {
  const membership = await requireMember(firestore, reader, conventionId, userId);
  if (membership.role !== 'organizer') {
    throw createRefusal(
      'permission-denied',
      'not-organizer',
      `user ${userId} is not an organizer of convention ${conventionId}`,
    );
  }
  return membership;
}

/** Returns the profile of `userId`. Refuses when it is missing or its deletion has started. */
export async function requireProfile(firestore, reader, userId) {
  const [profile, deletionMarker] = await reader.getAll(
    firestore.doc(`users/${userId}`),
    firestore.doc(`deletedUsers/${userId}`),
  );
  if (deletionMarker.exists) {
    throw createRefusal('permission-denied', 'account-deleted', `user ${userId} is deleted`);
  }
  if (!profile.exists) {
    throw createRefusal('failed-precondition', 'profile-missing', `users/${userId} does not exist`);
  }
  return toRecord(profile);
}
