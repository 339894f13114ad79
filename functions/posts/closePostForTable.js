import { readParticipantIds, readRecipientIds } from '../chat/threadParticipants.js';
import { addNotification } from '../notifications/addNotification.js';
import { createRefusal } from '../shared/refusal.js';
import { assertPostAuthor, getPostReference, requirePost } from './postAccess.js';

/**
 * Does the reads for `closePostForTable`, which must precede every write of `transaction`.
 * Refuses unless `userId` wrote the post in `conventionId`.
 */
export async function readPostForTable(firestore, transaction, { postId, conventionId, userId }) {
  const post = await requirePost(firestore, transaction, postId);
  assertPostAuthor(post, userId);
  if (post.conventionId !== conventionId) {
    throw createRefusal(
      'not-found',
      'post-not-found',
      `post ${postId} does not belong to convention ${conventionId}`,
    );
  }

  const responderIds = await readRecipientIds(firestore, transaction, {
    conventionId,
    candidateIds: await readParticipantIds(firestore, transaction, postId),
    actorId: userId,
  });
  return { post, responderIds };
}

/** Closes the post, links it to `tableId`, and notifies its responders with the table's `params`. */
export function closePostForTable(
  firestore,
  transaction,
  { post, responderIds },
  { tableId, params },
) {
  transaction.update(getPostReference(firestore, post.id), { status: 'closed', tableId });
  for (const userId of responderIds) {
    addNotification(firestore, transaction, {
      userId,
      conventionId: post.conventionId,
      type: 'post-table-opened',
      tableId,
      params,
    });
  }
}
