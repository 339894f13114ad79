import { Timestamp } from 'firebase-admin/firestore';
import mapValues from 'lodash/mapValues.js';

// A record is a document as domain/ uses it: it has an `id`, and instants are epoch milliseconds.

/** Returns the record of `snapshot`, or null when the document does not exist. */
export function toRecord(snapshot) {
  if (!snapshot.exists) return null;
  const fields = mapValues(snapshot.data(), (value) =>
    value instanceof Timestamp ? value.toMillis() : value,
  );
  return { ...fields, id: snapshot.id };
}

export function toRecords(querySnapshot) {
  return querySnapshot.docs.map(toRecord);
}

/** Prepares `fields` for a write: each number whose key ends in "At" becomes a Timestamp. */
export function toDocument(fields) {
  return mapValues(fields, (value, key) =>
    key.endsWith('At') && typeof value === 'number' ? Timestamp.fromMillis(value) : value,
  );
}
