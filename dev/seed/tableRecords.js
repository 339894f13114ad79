import { getSignupId } from '../../domain/ids.js';
import { tableFieldsSchema } from '../../domain/schemas/table.js';
import { assignSeats } from '../../domain/seating.js';
import { getTableStatus } from '../../domain/tableState.js';
import { addDays, DAY_MS, getConventionInstant, MINUTE_MS } from '../../domain/time.js';
import { buildTableDocument } from '../../functions/tables/tableDocument.js';

function getStartAt({ today, timezone, currentHalfHourAt }, start) {
  if (typeof start === 'number') return currentHalfHourAt + start * MINUTE_MS;
  const [dayOffset, time] = start;
  const [hour, minute] = time.split(':').map(Number);
  return getConventionInstant(addDays(today, dayOffset), hour * 60 + minute, timezone);
}

function createSignups({ ids, now }, tableId, { playerKeys, guestNames = [] }) {
  const players = playerKeys
    .map(ids.getUserId)
    .map((userId) => ({ id: getSignupId(tableId, userId), userId, guestName: null }));
  const guests = guestNames.map((guestName) => ({
    id: getSignupId(tableId, `guest_${ids.getUserId(guestName)}`),
    userId: null,
    guestName,
  }));
  return [...players, ...guests].map((signup, index) => ({
    ...signup,
    tableId,
    conventionId: ids.conventionId,
    sequenceNumber: index + 1,
    createdAt: now - 3 * DAY_MS + index * MINUTE_MS,
  }));
}

/** Returns `{ table, signups }` for an entry of DEMO_TABLES, or a row with its own `startAt`. */
export function createTableRecords(context, key, definition, game) {
  const { ids, now } = context;
  const { host, room, start, hostPlays = host !== null, removedKeys = [] } = definition;
  const id = ids.getTableId(key);
  const fields = tableFieldsSchema.parse({
    ...definition,
    roomId: ids.getRoomId(room),
    gameBggId: definition.gameBggId ?? game?.bggId,
    startAt: definition.startAt ?? getStartAt(context, start),
    hostPlays,
  });
  const { signups, ...seating } = assignSeats(fields, createSignups(context, id, definition));
  const status = definition.isCancelled ? 'cancelled' : seating.status;
  const document = buildTableDocument({
    conventionId: ids.conventionId,
    hostId: host && ids.getUserId(host),
    creatorId: ids.getUserId(host ?? 'olivia'),
    fields,
    game,
  });
  const table = {
    ...document,
    ...fields,
    ...seating,
    id,
    status: getTableStatus({ ...fields, status }, now),
    removedUserIds: removedKeys.map(ids.getUserId),
  };
  return { table, signups };
}
