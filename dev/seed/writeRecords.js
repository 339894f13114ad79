import { writeDocuments } from './writeDocuments.js';

export function writeRecords(firestore, recordsByCollection) {
  const entries = Object.entries(recordsByCollection).flatMap(([collectionName, records]) =>
    records.map(({ id, ...fields }) => [`${collectionName}/${id}`, fields]),
  );
  return writeDocuments(firestore, entries);
}
