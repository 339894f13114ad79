import { FieldValue } from 'firebase-admin/firestore';
import { getTableGameFields } from '../../domain/games.js';
import { assignSeats } from '../../domain/seating.js';
import { getTableEndAt } from '../../domain/tableState.js';
import { toDocument } from '../shared/records.js';

/**
 * Returns the document of a new table without signups. `fields` is the output of
 * `tableFieldsSchema`; `game` supplies `thumbUrl` and `weight` when they are known.
 */
export function buildTableDocument({
  conventionId,
  hostId,
  creatorId,
  importId = null,
  fields,
  game,
}) {
  const { seatedCount, reserveCount, status } = assignSeats(fields, []);
  return toDocument({
    ...fields,
    conventionId,
    hostId,
    creatorId,
    importId,
    endAt: getTableEndAt(fields),
    ...getTableGameFields(game),
    seatedCount,
    reserveCount,
    status,
    removedUserIds: [],
    withdrawn: false,
    updatedAt: FieldValue.serverTimestamp(),
  });
}

/** Returns the `params` that describe `table` in every notification about it. */
export function getTableParams({ gameTitle, startAt, durationMin }, room, { timezone }) {
  return { gameTitle, startAt, durationMin, roomName: room?.name ?? null, timezone };
}
