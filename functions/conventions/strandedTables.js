import { Timestamp } from 'firebase-admin/firestore';
import { getConventionInterval } from '../../domain/time.js';
import { countDocuments } from '../shared/bulkReads.js';
import { createRefusal } from '../shared/refusal.js';
import { queryUncancelledTables } from '../tables/tableQueries.js';

// A cancelled table can be neither moved nor deleted, so it never blocks a change.

function assertNoTables(tableCount, reason, change) {
  if (tableCount > 0) {
    throw createRefusal('failed-precondition', reason, `${change} strands ${tableCount} tables`, {
      tableCount,
    });
  }
}

export async function assertRoomUnused(firestore, transaction, room) {
  const query = queryUncancelledTables(firestore, room.conventionId).where('roomId', '==', room.id);
  const tableCount = await countDocuments(query, transaction);
  assertNoTables(tableCount, 'room-has-tables', `deleting room ${room.id}`);
}

/** Refuses when the dates or the time zone of `updated` do not suit the tables of `current`. */
export async function assertTablesFit(firestore, transaction, current, updated) {
  const tables = queryUncancelledTables(firestore, current.id);
  if (updated.timezone !== current.timezone) {
    const tableCount = await countDocuments(tables, transaction);
    assertNoTables(tableCount, 'timezone-has-tables', `timezone ${updated.timezone}`);
  } else if (updated.startDate > current.startDate || updated.endDate < current.endDate) {
    const { startAt, endAt } = getConventionInterval(updated);
    // A table is shorter than a convention day, so none is in both counts.
    const [earlyCount, lateCount] = await Promise.all([
      countDocuments(tables.where('startAt', '<', Timestamp.fromMillis(startAt)), transaction),
      countDocuments(tables.where('endAt', '>', Timestamp.fromMillis(endAt)), transaction),
    ]);
    assertNoTables(
      earlyCount + lateCount,
      'dates-exclude-tables',
      `startDate ${updated.startDate} with endDate ${updated.endDate}`,
    );
  }
}
