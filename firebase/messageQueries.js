import {
  collection,
  doc,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  startAfter,
  Timestamp,
  where,
} from 'firebase/firestore';
import { getConventionKey } from '../domain/cacheKeys';
import { MESSAGE_PAGE_SIZE } from '../domain/messages';
import { defineCollectionQuery, defineDocumentQuery } from './liveQuery';
import { toRecord } from './records';

// `thread` is `{ conventionId, threadId }`. A null `threadId` is the convention's main channel.

function queryThread(firestore, { conventionId, threadId }, ...constraints) {
  return query(
    collection(firestore, 'messages'),
    where('conventionId', '==', conventionId),
    where('threadId', '==', threadId),
    ...constraints,
  );
}

function queryMessagePage(firestore, thread) {
  return queryThread(firestore, thread, orderBy('sentAt', 'desc'), limit(MESSAGE_PAGE_SIZE));
}

export function getNewestMessagesQuery(thread) {
  const key = getConventionKey(thread.conventionId, `threads/${thread.threadId ?? 'main'}`);
  return defineCollectionQuery(key, (firestore) => queryMessagePage(firestore, thread));
}

export function getMessageQuery(conventionId, messageId) {
  const path = `messages/${messageId}`;
  return defineDocumentQuery(getConventionKey(conventionId, path), path);
}

/** Returns the page of messages that precedes the message `beforeMessageId`. */
export async function fetchOlderMessages(firestore, thread, beforeMessageId) {
  // A snapshot is an exact cursor, also among messages that share one `sentAt`.
  const cursor = await getDocFromServer(doc(firestore, 'messages', beforeMessageId));
  const page = await getDocsFromServer(
    query(queryMessagePage(firestore, thread), startAfter(cursor)),
  );
  return page.docs.map(toRecord);
}

/** Calls `onChange` with all messages of `thread` that were sent or changed after `changedAfter`. */
export function subscribeToMessageChanges(firestore, thread, changedAfter, { onChange, onError }) {
  // Rounding down can repeat a change, whereas rounding up could skip one.
  const cursor = Timestamp.fromMillis(Math.floor(changedAfter));
  return onSnapshot(
    queryThread(firestore, thread, where('updatedAt', '>', cursor)),
    ({ docs }) => onChange(docs.map(toRecord)),
    onError,
  );
}
