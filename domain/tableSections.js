import sortedLastIndexBy from 'lodash/sortedLastIndexBy.js';
import { HOUR_MS } from './time.js';

const STARTING_SOON_MS = HOUR_MS;

/** Splits `records`, which are in time order, into those that start by `instant` and the rest. */
function splitRecordsAt(records, instant) {
  const index = sortedLastIndexBy(records, { startAt: instant }, 'startAt');
  return [records.slice(0, index), records.slice(index)];
}

function listTables(records) {
  return records.map((record) => record.table);
}

/** Returns the tables of `records` by their `field`, with the keys of `leadingKeys` first. */
function groupTablesBy(records, field, leadingKeys = []) {
  const tablesByKey = new Map(leadingKeys.map((key) => [key, []]));
  // An indexed loop, for the reason given at `filterTables`.
  for (let index = 0; index < records.length; index += 1) {
    const record = records[index];
    const tables = tablesByKey.get(record[field]);
    if (tables) tables.push(record.table);
    else tablesByKey.set(record[field], [record.table]);
  }
  return tablesByKey;
}

/** Returns a section per room in the order of `rooms`. Tables that have started come last in it. */
function groupByRoom(records, { rooms, now }) {
  const [startedRecords, upcomingRecords] = splitRecordsAt(records, now);
  const roomIds = rooms.map((room) => room.id);
  const tablesByRoomId = groupTablesBy(upcomingRecords.concat(startedRecords), 'roomId', roomIds);
  return Array.from(tablesByRoomId, ([roomId, tables]) => ({
    header: { id: `room-${roomId}`, sectionKind: 'room', roomId },
    tables,
  }));
}

/** Returns the sections "soon", one per later start hour, "playing" and "finished". */
function groupByTime(records, { now }) {
  const [startedRecords, upcomingRecords] = splitRecordsAt(records, now);
  const [soonRecords, laterRecords] = splitRecordsAt(upcomingRecords, now + STARTING_SOON_MS);
  const playingRecords = startedRecords.filter((record) => record.endAt > now);
  const finishedRecords = startedRecords.filter((record) => record.endAt <= now);
  return [
    { header: { id: 'soon', sectionKind: 'soon' }, tables: listTables(soonRecords) },
    ...Array.from(groupTablesBy(laterRecords, 'hourStartAt'), ([startAt, tables]) => ({
      header: { id: `hour-${startAt}`, sectionKind: 'hour', startAt },
      tables,
    })),
    { header: { id: 'playing', sectionKind: 'playing' }, tables: listTables(playingRecords) },
    { header: { id: 'finished', sectionKind: 'finished' }, tables: listTables(finishedRecords) },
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
    .flatMap(({ header, tables }) => [[{ ...header, tableCount: tables.length }], tables]);
  return [].concat(...sectionItems);
}
