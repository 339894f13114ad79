import { toDocument } from '../../functions/shared/records.js';

/** Writes `messageCount` messages as the app does, and returns their ids. */
export async function createMessages(
  backEnd,
  convention,
  author,
  { messageCount = 1, threadId = null } = {},
) {
  const batch = backEnd.firestore.batch();
  const messageIds = Array.from({ length: messageCount }, backEnd.createId);
  const fields = {
    conventionId: convention.id,
    threadId,
    userId: author.userId,
    text: 'Hello',
    deleted: false,
    sentAt: Date.now(),
    updatedAt: Date.now(),
  };
  for (const messageId of messageIds) {
    batch.create(backEnd.firestore.doc(`messages/${messageId}`), toDocument(fields));
  }
  await batch.commit();
  return messageIds;
}

export async function createPost(backEnd, convention, author) {
  const { postId } = await author.callFunction('createLfgPost', {
    postId: backEnd.createId(),
    conventionId: convention.id,
    fromAt: convention.getInstant('10:00'),
    toAt: convention.getInstant('12:00'),
    playersWanted: 2,
  });
  return postId;
}

/** Returns the paths of all documents whose id or fields contain one of `texts`, in any case. */
export async function findDocumentPaths({ firestore }, texts) {
  const collections = await firestore.listCollections();
  const snapshots = await Promise.all(collections.map((collection) => collection.get()));
  return snapshots
    .flatMap(({ docs }) => docs)
    .filter((document) => {
      const content = JSON.stringify([document.id, document.data()]).toLowerCase();
      return texts.some((text) => content.includes(text.toLowerCase()));
    })
    .map((document) => document.ref.path);
}
