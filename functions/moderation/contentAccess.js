import { requireMember } from '../shared/access.js';
import { createRefusal } from '../shared/refusal.js';

/** Refuses unless `userId` is an organizer or the author of `content`, a message or a post. */
export async function requireAuthorOrOrganizer(firestore, transaction, content, userId) {
  const membership = await requireMember(firestore, transaction, content.conventionId, userId);
  if (content.userId !== userId && membership.role !== 'organizer') {
    throw createRefusal(
      'permission-denied',
      'not-author',
      `user ${userId} is neither the author of ${content.id} nor an organizer`,
    );
  }
}
