import keyBy from 'lodash/keyBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { getConventionInterval } from '../../domain/time.js';
import { requireProfile } from '../shared/access.js';
import { readRecordsById } from '../shared/bulkReads.js';
import { toRecords } from '../shared/records.js';
import { getTableParams } from '../tables/tableDocument.js';

async function listConventionGames(firestore, convention, userId, now) {
  const [signupSnapshot, hostedSnapshot] = await Promise.all([
    firestore
      .collection('signups')
      .where('conventionId', '==', convention.id)
      .where('userId', '==', userId)
      .where('kind', '==', 'seated')
      .get(),
    firestore
      .collection('tables')
      .where('conventionId', '==', convention.id)
      .where('hostId', '==', userId)
      .get(),
  ]);
  const seatedTableIds = toRecords(signupSnapshot).map(({ tableId }) => tableId);
  const seatedTables = await readRecordsById(firestore, 'tables', seatedTableIds);
  const tables = uniqBy([...seatedTables, ...toRecords(hostedSnapshot)], 'id').filter(
    ({ status, startAt }) => status !== 'cancelled' && startAt > now,
  );
  const roomIds = tables.map(({ roomId }) => roomId);
  const roomsById = keyBy(await readRecordsById(firestore, 'rooms', roomIds), 'id');
  return tables.map((table) => ({
    conventionId: convention.id,
    tableId: table.id,
    ...getTableParams(table, roomsById[table.roomId], convention),
  }));
}

/**
 * Returns the games that `userId` is seated at or hosts and that have not started, in all of the
 * user's conventions, with the reminder setting. The phone's background task has time for one request.
 */
export async function listUpcomingGames({ firestore, getNow }, userId) {
  const now = getNow();
  const [profile, membershipSnapshot] = await Promise.all([
    requireProfile(firestore, firestore, userId),
    firestore
      .collection('memberships')
      .where('userId', '==', userId)
      .where('status', '==', 'active')
      .get(),
  ]);
  const conventionIds = toRecords(membershipSnapshot).map(({ conventionId }) => conventionId);
  const conventions = await readRecordsById(firestore, 'conventions', conventionIds);
  const games = await Promise.all(
    conventions
      .filter((convention) => getConventionInterval(convention).endAt > now)
      .map((convention) => listConventionGames(firestore, convention, userId, now)),
  );
  return { games: games.flat(), remindersEnabled: profile.remindersEnabled ?? true };
}
