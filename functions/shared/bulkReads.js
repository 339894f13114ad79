import chunk from 'lodash/chunk.js';
import uniq from 'lodash/uniq.js';
import { toRecord, toRecords } from './records.js';

// Firestore allows 30 values in an `in` filter.
const MAX_IN_FILTER_LENGTH = 30;

/** Returns the number of results of `query`. With a `transaction`, the count locks them. */
export async function countDocuments(query, transaction) {
  const snapshot = await (transaction ? transaction.get(query.count()) : query.count().get());
  return snapshot.data().count;
}

/** Returns the records of `collectionName` that exist among `ids`, once each. */
export async function readRecordsById(firestore, collectionName, ids) {
  if (ids.length === 0) return [];
  const references = uniq(ids).map((id) => firestore.collection(collectionName).doc(id));
  const snapshots = await firestore.getAll(...references);
  return snapshots.map(toRecord).filter(Boolean);
}

/** Returns the records of `collectionName` whose `field` is one of `values`. */
export async function readRecordsByField(firestore, collectionName, field, values) {
  const snapshots = await Promise.all(
    chunk(values, MAX_IN_FILTER_LENGTH).map((valueChunk) =>
      firestore.collection(collectionName).where(field, 'in', valueChunk).get(),
    ),
  );
  return snapshots.flatMap(toRecords);
}
