import { readRecord } from '../shared/access.js';
import { createRefusal } from '../shared/refusal.js';

export function getPostReference(firestore, postId) {
  return firestore.doc(`lfgPosts/${postId}`);
}

/** Returns the post with `postId`, or throws a refusal. */
export async function requirePost(firestore, transaction, postId) {
  const post = await readRecord(transaction, getPostReference(firestore, postId));
  if (!post) throw createRefusal('not-found', 'post-not-found', `post ${postId} does not exist`);
  return post;
}

export function assertPostAuthor(post, userId) {
  if (post.userId !== userId) {
    throw createRefusal(
      'permission-denied',
      'not-author',
      `user ${userId} is not the author of post ${post.id}`,
    );
  }
}
