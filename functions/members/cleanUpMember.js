import { releaseUserTables } from '../seats/releaseUserTables.js';
import { toRecords } from '../shared/records.js';
import { getCleanupReference } from './memberships.js';

/** Frees the seats, cancels the tables and closes the posts of an inactive member. Idempotent. */
export async function cleanUpMember(dependencies, { conventionId, userId, actorId }) {
  const { firestore } = dependencies;
  await releaseUserTables(dependencies, { conventionId, userId, actorId });

  const activePosts = await firestore
    .collection('lfgPosts')
    .where('conventionId', '==', conventionId)
    .where('userId', '==', userId)
    .where('status', '==', 'active')
    .get();
  const batch = firestore.batch();
  activePosts.docs.forEach((post) => batch.update(post.ref, { status: 'closed' }));
  batch.delete(getCleanupReference(firestore, conventionId, userId));
  await batch.commit();
}

/** Finishes the clean-ups that were interrupted. A member who has left cannot repeat the call. */
export async function resumeMemberCleanups(dependencies) {
  const cleanups = toRecords(await dependencies.firestore.collection('memberCleanups').get());
  for (const { conventionId, userId } of cleanups) {
    await cleanUpMember(dependencies, { conventionId, userId, actorId: userId });
  }
}
