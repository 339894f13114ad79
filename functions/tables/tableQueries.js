/** The tables that count towards the limits: all but those of an undone import. */
export function queryConventionTables(firestore, conventionId) {
  return firestore
    .collection('tables')
    .where('conventionId', '==', conventionId)
    .where('withdrawn', '==', false);
}

export function queryImportedTables(firestore, { conventionId, importId }) {
  return queryConventionTables(firestore, conventionId).where('importId', '==', importId);
}

export function queryUncancelledTables(firestore, conventionId) {
  return firestore
    .collection('tables')
    .where('conventionId', '==', conventionId)
    .where('status', 'in', ['open', 'full', 'finished']);
}
