import { LIMITS } from '../../domain/limits.js';
import { isPostActive } from '../../domain/posts.js';
import { requireAuthorOrOrganizer } from '../moderation/contentAccess.js';
import { requirePostingAllowed } from '../moderation/postingPause.js';
import { readRecord, requireMember } from '../shared/access.js';
import { toDocument, toRecords } from '../shared/records.js';
import { createRefusal } from '../shared/refusal.js';
import { runTransaction } from '../shared/transaction.js';
import { assertPostAuthor, getPostReference, requirePost } from './postAccess.js';

function assertWindowNotPassed({ toAt }, now) {
  if (toAt <= now) {
    throw createRefusal(
      'failed-precondition',
      'post-window-passed',
      `toAt must be after ${now}, received ${toAt}`,
      { field: 'toAt' },
    );
  }
}

async function requireBelowPostLimit(firestore, transaction, { conventionId, userId, now }) {
  const query = firestore
    .collection('lfgPosts')
    .where('conventionId', '==', conventionId)
    .where('userId', '==', userId)
    .where('status', '==', 'active');
  const posts = toRecords(await transaction.get(query));
  if (posts.filter((post) => isPostActive(post, now)).length >= LIMITS.activePostCount) {
    throw createRefusal(
      'resource-exhausted',
      'post-limit-reached',
      `user ${userId} has reached the limit of ${LIMITS.activePostCount} active posts in convention ${conventionId}`,
    );
  }
}

export async function createLfgPost(
  { firestore, getNow },
  userId,
  { postId, conventionId, ...fields },
) {
  const reference = getPostReference(firestore, postId);

  await runTransaction(firestore, async (transaction) => {
    const membership = await requireMember(firestore, transaction, conventionId, userId);
    const [existingPost, table] = await Promise.all([
      readRecord(transaction, reference),
      readRecord(transaction, firestore.doc(`tables/${postId}`)),
    ]);
    if (existingPost?.userId === userId && existingPost.conventionId === conventionId) return;
    // Posts and tables share one namespace of thread ids.
    if (existingPost || table) {
      throw createRefusal('already-exists', 'post-id-taken', `postId ${postId} is already in use`);
    }

    const now = getNow();
    await requirePostingAllowed(firestore, transaction, membership);
    assertWindowNotPassed(fields, now);
    await requireBelowPostLimit(firestore, transaction, { conventionId, userId, now });

    transaction.create(
      reference,
      toDocument({
        ...fields,
        conventionId,
        userId,
        status: 'active',
        responderCount: 0,
        tableId: null,
        createdAt: now,
      }),
    );
  });
  return { postId };
}

export async function updateLfgPost({ firestore, getNow }, userId, { postId, ...fields }) {
  await runTransaction(firestore, async (transaction) => {
    const post = await requirePost(firestore, transaction, postId);
    const membership = await requireMember(firestore, transaction, post.conventionId, userId);
    assertPostAuthor(post, userId);
    await requirePostingAllowed(firestore, transaction, membership);

    const now = getNow();
    if (!isPostActive(post, now)) {
      throw createRefusal('failed-precondition', 'post-inactive', `post ${postId} is not active`);
    }
    assertWindowNotPassed(fields, now);

    transaction.update(getPostReference(firestore, postId), toDocument(fields));
  });
}

export async function closeLfgPost({ firestore }, userId, { postId }) {
  await runTransaction(firestore, async (transaction) => {
    const post = await requirePost(firestore, transaction, postId);
    await requireAuthorOrOrganizer(firestore, transaction, post, userId);
    if (post.status !== 'active') return;

    transaction.update(getPostReference(firestore, postId), { status: 'closed' });
  });
}
