import { getPostTitle, isPostActive } from '../../domain/posts.js';
import { isTableActive } from '../../domain/tableState.js';

const COLLECTION_NAMES = { message: 'messages', post: 'lfgPosts', table: 'tables' };

export function getTargetReference(firestore, { targetKind, targetId }) {
  return firestore.doc(`${COLLECTION_NAMES[targetKind]}/${targetId}`);
}

/** Returns what an organizer needs to judge `target`, or null when members no longer see it. */
export function summarizeTarget(targetKind, target, now) {
  if (!target) return null;
  switch (targetKind) {
    case 'message':
      return target.deleted ? null : { authorId: target.userId, title: null, text: target.text };
    case 'post':
      return isPostActive(target, now)
        ? { authorId: target.userId, title: getPostTitle(target), text: target.note }
        : null;
    case 'table':
      return isTableActive(target, now) && !target.withdrawn
        ? { authorId: target.hostId, title: target.gameTitle, text: target.note }
        : null;
  }
}
