import { MINUTE_MS } from './time.js';

const STARTING_SOON_MS = 30 * MINUTE_MS;

function appendTable(tablesByKey, key, table) {
  const tables = tablesByKey.get(key);
  if (tables) tables.push(table);
  else tablesByKey.set(key, [table]);
}

/** Returns a section per room in the order of `rooms`. Tables that have started come last in it. */
function groupByRoom(records, { rooms, now }) {
  const tablesByRoomId = new Map(rooms.map((room) => [room.id, []]));
  for (const { table, startAt } of records) {
    if (startAt > now) appendTable(tablesByRoomId, table.roomId, table);
  }
  for (const { table, startAt } of records) {
    if (startAt > now) break;
    appendTable(tablesByRoomId, table.roomId, table);
  }
  return Array.from(tablesByRoomId, ([roomId, tables]) => ({
    header: { id: `room-${roomId}`, sectionKind: 'room', roomId },
    tables,
  }));
}

/** Returns the sections "soon", one per later start hour, "playing" and "finished". */
function groupByTime(records, { now }) {
  const soonTables = [];
  const playingTables = [];
  const finishedTables = [];
  const tablesByHour = new Map();
  const soonEndAt = now + STARTING_SOON_MS;
  for (const { table, startAt, endAt, hourStartAt } of records) {
    if (startAt > soonEndAt) appendTable(tablesByHour, hourStartAt, table);
    else if (startAt > now) soonTables.push(table);
    else if (endAt > now) playingTables.push(table);
    else finishedTables.push(table);
  }
  return [
    { header: { id: 'soon', sectionKind: 'soon' }, tables: soonTables },
    ...Array.from(tablesByHour, ([startAt, tables]) => ({
      header: { id: `hour-${startAt}`, sectionKind: 'hour', startAt },
      tables,
    })),
    { header: { id: 'playing', sectionKind: 'playing' }, tables: playingTables },
    { header: { id: 'finished', sectionKind: 'finished' }, tables: finishedTables },
  ];
}

/**
 * Returns the items of the table list for `records` in time order: the table objects themselves,
 * each section preceded by a header `{ id, sectionKind, tableCount }`. `grouping` is "room" or
 * "time".
 */
export function listTableItems(records, { grouping, rooms, now }) {
  const groupRecords = grouping === 'room' ? groupByRoom : groupByTime;
  const sectionItems = groupRecords(records, { rooms, now })
    .filter(({ tables }) => tables.length > 0)
    .flatMap(({ header, tables }) => [{ ...header, tableCount: tables.length }, tables]);
  return [].concat(...sectionItems);
}
