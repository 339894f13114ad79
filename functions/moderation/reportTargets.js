import { getPostTitle, isPostActive } from '../../domain/posts.js';
import { isTableActive } from '../../domain/tableState.js';
import { getMembershipReference } from '../shared/access.js';

const COLLECTION_NAMES = { message: 'messages', post: 'lfgPosts', table: 'tables' };

export function getTargetReference(firestore, { conventionId, targetKind, targetId }) {
  return targetKind === 'member'
    ? getMembershipReference(firestore, conventionId, targetId)
    : firestore.doc(`${COLLECTION_NAMES[targetKind]}/${targetId}`);
}

/** Returns what an organizer needs to judge `target`, or null when nothing is left to act on. */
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
    case 'member':
      return target.status === 'removed'
        ? null
        : { authorId: target.userId, title: target.displayName, text: null };
  }
}
