import { getSignupId } from '../../domain/ids.js';
import { canSeeContactNote } from '../../domain/tableAccess.js';
import { createTableNotFoundRefusal } from '../seats/tableDraft.js';
import { readRecord, requireMember } from '../shared/access.js';
import { toRecord } from '../shared/records.js';
import { createRefusal } from '../shared/refusal.js';

export async function getContactNote({ firestore }, viewerId, { tableId, userId }) {
  const snapshots = await firestore.getAll(
    firestore.doc(`tables/${tableId}`),
    firestore.doc(`signups/${getSignupId(tableId, viewerId)}`),
    firestore.doc(`signups/${getSignupId(tableId, userId)}`),
  );
  const [table, ...signups] = snapshots.map(toRecord);
  if (!table) throw createTableNotFoundRefusal(tableId);

  const membership = await requireMember(firestore, firestore, table.conventionId, viewerId);
  if (!canSeeContactNote({ membership, table, signups: signups.filter(Boolean), userId })) {
    throw createRefusal(
      'permission-denied',
      'contact-note-hidden',
      `user ${viewerId} cannot see the contact note of user ${userId} at table ${tableId}`,
    );
  }
  const profile = await readRecord(firestore, firestore.doc(`users/${userId}`));
  return { contactNote: profile?.contactNote ?? null };
}
