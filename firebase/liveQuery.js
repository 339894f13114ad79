import { doc, onSnapshot } from 'firebase/firestore';
import { toRecord } from './records';

// A live query is `{ key, subscribe(firestore, { onData, onError }) }`. `key` identifies its data
// in memory and in the cache, so it includes every parameter of the query.

function subscribeToServerSnapshots(target, convertSnapshot, { onData, onError }) {
  // Offline, the SDK emits an empty `fromCache` snapshot, which must not replace cached data.
  return onSnapshot(
    target,
    { includeMetadataChanges: true },
    (snapshot) => {
      if (!snapshot.metadata.fromCache) onData(convertSnapshot(snapshot));
    },
    onError,
  );
}

/** Its data is the record at `path`, or null when the document does not exist. */
export function defineDocumentQuery(key, path) {
  return {
    key,
    subscribe: (firestore, observer) =>
      subscribeToServerSnapshots(doc(firestore, path), toRecord, observer),
  };
}

/** Its data is the array of records that `createQuery(firestore)` matches. */
export function defineCollectionQuery(key, createQuery) {
  return {
    key,
    subscribe: (firestore, observer) =>
      subscribeToServerSnapshots(
        createQuery(firestore),
        ({ docs }) => docs.map(toRecord),
        observer,
      ),
  };
}
