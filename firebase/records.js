import { collection, doc, Timestamp } from 'firebase/firestore';
import mapValues from 'lodash/mapValues';

/** Returns the fields of `snapshot` with its `id` and instants in epoch milliseconds, or null. */
export function toRecord(snapshot) {
  if (!snapshot.exists()) return null;
  const fields = mapValues(snapshot.data({ serverTimestamps: 'estimate' }), (value) =>
    value instanceof Timestamp ? value.toMillis() : value,
  );
  return { ...fields, id: snapshot.id };
}

/** Returns 20 random letters and digits, without a request. */
export function createClientId(firestore) {
  return doc(collection(firestore, 'clientIds')).id;
}
