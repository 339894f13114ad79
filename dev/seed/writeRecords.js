import chunk from 'lodash/chunk.js';
import { toDocument } from '../../functions/shared/records.js';

const BATCH_SIZE = 500;

async function commitInBatches(firestore, recordsByCollection, addWrite) {
  const documents = Object.entries(recordsByCollection).flatMap(([collectionName, records]) =>
    records.map(({ id, ...fields }) => [firestore.collection(collectionName).doc(id), fields]),
  );
  for (const batchDocuments of chunk(documents, BATCH_SIZE)) {
    const batch = firestore.batch();
    batchDocuments.forEach(([reference, fields]) => addWrite(batch, reference, fields));
    await batch.commit();
  }
}

export function writeRecords(firestore, recordsByCollection) {
  return commitInBatches(firestore, recordsByCollection, (batch, reference, fields) =>
    batch.set(reference, toDocument(fields)),
  );
}

export function deleteRecords(firestore, recordsByCollection) {
  return commitInBatches(firestore, recordsByCollection, (batch, reference) =>
    batch.delete(reference),
  );
}
