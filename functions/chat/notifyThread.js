import { FieldValue } from 'firebase-admin/firestore';
import { getPostTitle } from '../../domain/posts.js';
import { addNotification } from '../notifications/addNotification.js';
import { getPostReference } from '../posts/postAccess.js';
import { getMembershipReference, readRecord } from '../shared/access.js';
import { toRecords } from '../shared/records.js';
import { runTransaction } from '../shared/transaction.js';
import { addParticipant, readParticipantIds, readRecipientIds } from './threadParticipants.js';

/** Returns who follows the thread without having written in it, and the notification's params. */
async function readThread(firestore, transaction, { conventionId, threadId }, author) {
  const post = await readRecord(transaction, getPostReference(firestore, threadId));
  if (post?.conventionId === conventionId) {
    return {
      ownerId: post.userId,
      playerIds: [],
      params: { threadKind: 'post', title: getPostTitle(post), isFromHost: false },
    };
  }

  // The table and its signups are read outside the transaction, so that chat never delays a sign-up.
  const table = await readRecord(firestore, firestore.doc(`tables/${threadId}`));
  if (table?.conventionId !== conventionId) return null;

  const isFromHost = table.hostId ? table.hostId === author.userId : author.role === 'organizer';
  const signups = isFromHost
    ? toRecords(await firestore.collection('signups').where('tableId', '==', threadId).get())
    : [];
  return {
    ownerId: table.hostId,
    playerIds: signups.map(({ userId }) => userId),
    params: { threadKind: 'table', title: table.gameTitle, isFromHost },
  };
}

function getNotificationId(messageId, userId) {
  return `${messageId}_${userId}`;
}

async function readUnnotifiedIds(firestore, transaction, messageId, userIds) {
  if (userIds.length === 0) return [];
  const notifications = await transaction.getAll(
    ...userIds.map((id) => firestore.doc(`notifications/${getNotificationId(messageId, id)}`)),
  );
  return userIds.filter((_, index) => !notifications[index].exists);
}

/**
 * Notifies the thread's owner and everyone who has written in it; a host's message also reaches
 * the table's players. It reads the message again, because a trigger can run late and twice.
 */
export async function notifyThread({ firestore }, messageId) {
  await runTransaction(firestore, async (transaction) => {
    const message = await readRecord(transaction, firestore.doc(`messages/${messageId}`));
    if (!message?.userId || message.deleted) return;
    const { conventionId, threadId, userId: actorId } = message;

    const authorReference = getMembershipReference(firestore, conventionId, actorId);
    const author = await readRecord(transaction, authorReference);
    if (author?.status !== 'active') return;
    const thread = await readThread(firestore, transaction, message, author);
    if (!thread) return;

    const participantIds = await readParticipantIds(firestore, transaction, threadId);
    const recipientIds = await readRecipientIds(firestore, transaction, {
      conventionId,
      candidateIds: [thread.ownerId, ...thread.playerIds, ...participantIds],
      actorId,
    });
    const unnotifiedIds = await readUnnotifiedIds(firestore, transaction, messageId, recipientIds);

    const isPostThread = thread.params.threadKind === 'post';
    if (actorId !== thread.ownerId && !participantIds.includes(actorId)) {
      addParticipant(firestore, transaction, message);
      if (isPostThread) {
        transaction.update(getPostReference(firestore, threadId), {
          responderCount: FieldValue.increment(1),
        });
      }
    }
    for (const userId of unnotifiedIds) {
      addNotification(firestore, transaction, {
        notificationId: getNotificationId(messageId, userId),
        userId,
        conventionId,
        type: 'thread-message',
        tableId: isPostThread ? null : threadId,
        threadId,
        params: { ...thread.params, messageId, actorId },
      });
    }
  });
}
