import { FieldPath } from 'firebase-admin/firestore';
import { readRecordsById } from '../shared/bulkReads.js';

const PAGE_SIZE = 500;

/**
 * Yields the active members of `conventionId` after the membership id `initialCursor`, a page at a
 * time, as `{ userIds, cursor }`. Memory use does not grow with the number of members.
 */
export async function* iterateMemberPages(firestore, conventionId, initialCursor) {
  const query = firestore
    .collection('memberships')
    .where('conventionId', '==', conventionId)
    .where('status', '==', 'active')
    .orderBy(FieldPath.documentId())
    .select('userId')
    .limit(PAGE_SIZE);
  let cursor = initialCursor;
  while (true) {
    const { docs } = await (cursor ? query.startAfter(cursor) : query).get();
    if (docs.length === 0) return;
    cursor = docs.at(-1).id;
    yield { userIds: docs.map((snapshot) => snapshot.get('userId')), cursor };
  }
}

export async function filterNewTableSubscribers(firestore, userIds) {
  const profiles = await readRecordsById(firestore, 'users', userIds);
  return profiles.filter(({ pushNewTables }) => pushNewTables).map(({ id }) => id);
}
