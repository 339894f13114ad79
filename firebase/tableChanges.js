import { collection, onSnapshot, query, Timestamp, where } from 'firebase/firestore';
import { toRecord } from './records';

function isAfterCursor(timestamp, cursor) {
  if (!cursor || timestamp.seconds > cursor.seconds) return true;
  return timestamp.seconds === cursor.seconds && timestamp.nanoseconds > cursor.nanoseconds;
}

/**
 * Listens to the tables of `conventionId` whose `updatedAt` is after `startCursor`, or to all of
 * them when it is null. Each server snapshot calls `onChanges(changedTables, cursor)`. A cursor is
 * `{ seconds, nanoseconds }`: milliseconds would round down and match a whole import batch again.
 */
export function subscribeToTableChanges(
  firestore,
  conventionId,
  startCursor,
  { onChanges, onError },
) {
  const constraints = [where('conventionId', '==', conventionId)];
  if (startCursor) {
    const { seconds, nanoseconds } = startCursor;
    constraints.push(where('updatedAt', '>', new Timestamp(seconds, nanoseconds)));
  }

  let cursor = startCursor;
  // The SDK reports each change once, possibly in a `fromCache` snapshot that may be incomplete.
  const unconfirmedDocuments = new Map();

  function handleSnapshot(snapshot) {
    for (const { type, doc } of snapshot.docChanges()) {
      if (type !== 'removed') unconfirmedDocuments.set(doc.id, doc);
    }
    if (snapshot.metadata.fromCache) return;

    const documents = [...unconfirmedDocuments.values()];
    unconfirmedDocuments.clear();
    for (const document of documents) {
      const updatedAt = document.get('updatedAt');
      if (isAfterCursor(updatedAt, cursor)) {
        cursor = { seconds: updatedAt.seconds, nanoseconds: updatedAt.nanoseconds };
      }
    }
    onChanges(documents.map(toRecord), cursor);
  }

  const tablesQuery = query(collection(firestore, 'tables'), ...constraints);
  return onSnapshot(tablesQuery, { includeMetadataChanges: true }, handleSnapshot, onError);
}
