import { FieldValue } from 'firebase-admin/firestore';
import { deleteDocuments } from '../shared/bulkWrites.js';
import { updateMatchingDocuments } from '../shared/transaction.js';

/** The collections whose documents are deleted with the user that their `userId` names. */
const OWNED_COLLECTIONS = [
  'lfgPosts',
  'threadParticipants',
  'reports',
  'notifications',
  'reminderRefreshes',
  'deviceTokens',
  'rateLimits',
  'memberCleanups',
  'memberships',
];

/** The fields that name a user in a document that outlives the user. */
const USER_REFERENCES = [
  { collection: 'conventions', field: 'creatorId' },
  { collection: 'deletedConventions', field: 'deleterId' },
  { collection: 'notifications', field: 'params.actorId' },
  { collection: 'broadcasts', field: 'senderId' },
];

function anonymizeMessages(firestore, userId, eraseMessages) {
  return updateMatchingDocuments(
    firestore,
    firestore.collection('messages').where('userId', '==', userId),
    {
      userId: null,
      updatedAt: FieldValue.serverTimestamp(),
      ...(eraseMessages && { text: '', deleted: true }),
    },
  );
}

/** Removes `userId` from every collection except tables, signups and its profile. Idempotent. */
export async function eraseUserData({ firestore }, userId, { eraseMessages }) {
  await anonymizeMessages(firestore, userId, eraseMessages);
  await Promise.all([
    ...USER_REFERENCES.map(({ collection, field }) =>
      updateMatchingDocuments(
        firestore,
        firestore.collection(collection).where(field, '==', userId),
        { [field]: null },
      ),
    ),
    updateMatchingDocuments(
      firestore,
      firestore.collection('users').where('blockedUserIds', 'array-contains', userId),
      {
        blockedUserIds: FieldValue.arrayRemove(userId),
      },
    ),
  ]);
  await Promise.all([
    ...OWNED_COLLECTIONS.map((collection) =>
      deleteDocuments(firestore.collection(collection).where('userId', '==', userId)),
    ),
    deleteDocuments(firestore.collection('reports').where('targetId', '==', userId)),
  ]);
}
