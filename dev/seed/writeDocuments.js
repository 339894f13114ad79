import chunk from 'lodash/chunk.js';
import { toDocument } from '../../functions/shared/records.js';

const BATCH_SIZE = 500;

/** Writes `entries`, each `[path, fields]`, in batches. */
export async function writeDocuments(firestore, entries) {
  for (const batchEntries of chunk(entries, BATCH_SIZE)) {
    const batch = firestore.batch();
    for (const [path, fields] of batchEntries) batch.set(firestore.doc(path), toDocument(fields));
    await batch.commit();
  }
}
