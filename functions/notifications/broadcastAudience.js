import { FieldPath } from 'firebase-admin/firestore';

const PAGE_SIZE = 500;

/**
 * Yields the active members of `conventionId` after the membership id `cursor`, a page at a time,
 * as `{ userIds, cursor }`. Memory use does not grow with the number of members.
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

/** Returns those of `userIds`, which is not empty, whose `pushNewTables` setting is on. */
export async function filterNewTableSubscribers(firestore, userIds) {
  const profiles = await firestore.getAll(
    ...userIds.map((userId) => firestore.doc(`users/${userId}`)),
    { fieldMask: ['pushNewTables'] },
  );
  return profiles.filter((profile) => profile.get('pushNewTables')).map(({ id }) => id);
}
