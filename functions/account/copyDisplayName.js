import { getMemberNameFields } from '../../domain/memberNames.js';
import { readRecord } from '../shared/access.js';
import { runTransaction } from '../shared/transaction.js';

/** Copies the stored name, not an event's, because triggers repeat and arrive in any order. */
export function copyDisplayName({ firestore }, userId) {
  return runTransaction(firestore, async (transaction) => {
    const profile = await readRecord(transaction, firestore.doc(`users/${userId}`));
    if (!profile) return;
    const { displayName } = profile;
    const memberships = await transaction.get(
      firestore.collection('memberships').where('userId', '==', userId),
    );
    for (const membership of memberships.docs) {
      if (membership.get('displayName') === displayName) continue;
      transaction.update(membership.ref, getMemberNameFields(displayName));
    }
  });
}
