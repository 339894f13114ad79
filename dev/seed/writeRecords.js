import chunk from 'lodash/chunk.js';
import { toDocument } from '../../functions/shared/records.js';

const BATCH_SIZE = 500;

export async function writeRecords(firestore, recordsByCollection) {
  const documents = Object.entries(recordsByCollection).flatMap(([collectionName, records]) =>
    records.map(({ id, ...fields }) => [firestore.collection(collectionName).doc(id), fields]),
  );
  for (const batchDocuments of chunk(documents, BATCH_SIZE)) {
    const batch = firestore.batch();
    batchDocuments.forEach(([reference, fields]) => batch.set(reference, toDocument(fields)));
    await batch.commit();
  }
}
