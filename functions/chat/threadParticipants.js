import { getMembershipReference } from '../shared/access.js';
import { toRecord, toRecords } from '../shared/records.js';

// One document for each person who has written in a thread, so that finding the recipients of a
// notification does not read the thread's messages.

export async function readParticipantIds(firestore, transaction, threadId) {
  const query = firestore.collection('threadParticipants').where('threadId', '==', threadId);
  return toRecords(await transaction.get(query)).map(({ userId }) => userId);
}

export function addParticipant(firestore, transaction, { conventionId, threadId, userId }) {
  transaction.create(firestore.doc(`threadParticipants/${threadId}_${userId}`), {
    conventionId,
    threadId,
    userId,
  });
}

/** Returns the `candidateIds` that are active members and have not blocked `actorId`. */
export async function readRecipientIds(
  firestore,
  transaction,
  { conventionId, candidateIds, actorId },
) {
  const userIds = [...new Set(candidateIds)].filter((userId) => userId && userId !== actorId);
  if (userIds.length === 0) return [];

  const [memberships, profiles] = await Promise.all([
    transaction.getAll(...userIds.map((id) => getMembershipReference(firestore, conventionId, id))),
    transaction.getAll(...userIds.map((id) => firestore.doc(`users/${id}`))),
  ]);
  return userIds.filter(
    (_, index) =>
      toRecord(memberships[index])?.status === 'active' &&
      !toRecord(profiles[index])?.blockedUserIds?.includes(actorId),
  );
}
