import { Timestamp } from 'firebase-admin/firestore';
import { updateMatchingDocuments } from '../shared/transaction.js';

/**
 * Marks the tables that have ended. It leaves `updatedAt` alone: phones derive this status from the
 * clock, and a new `updatedAt` would make every phone read every table again.
 */
export function finishTables({ firestore, getNow }) {
  const endedTables = firestore
    .collection('tables')
    .where('status', 'in', ['open', 'full'])
    .where('endAt', '<=', Timestamp.fromMillis(getNow()));
  return updateMatchingDocuments(firestore, endedTables, { status: 'finished' });
}
