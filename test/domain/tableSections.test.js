import { getTableIndexer } from '../../domain/tableIndex.js';
import { listTableItems } from '../../domain/tableSections.js';
import { buildTable, CONVENTION, getInstant, mapTablesById, ROOMS } from '../support/tableRows.js';

function listItems(tables, grouping, timezone = CONVENTION.timezone) {
  const records = getTableIndexer(timezone)(mapTablesById(tables));
  return listTableItems(records, { grouping, rooms: ROOMS, now: getInstant('13:45') });
}

function listLabels(tables, grouping) {
  return listItems(tables, grouping).map((item) =>
    item.sectionKind ? `${item.roomId ?? item.sectionKind} (${item.tableCount})` : item.gameTitle,
  );
}

test('groups tables in the order of the rooms', () => {
  const tables = [
    buildTable('Azul', { roomId: 'library' }),
    buildTable('Catan'),
    buildTable('Root'),
  ];

  expect(listLabels(tables, 'room')).toEqual(['hall (2)', 'Catan', 'Root', 'library (1)', 'Azul']);
});

test('lists a room’s started tables after those that can still be joined', () => {
  const tables = [buildTable('Started', { time: '13:00' }), buildTable('Upcoming')];

  expect(listLabels(tables, 'room')).toEqual(['hall (2)', 'Upcoming', 'Started']);
});

test('keeps a table whose room was deleted', () => {
  expect(listLabels([buildTable('Catan', { roomId: 'deleted' })], 'room')).toEqual([
    'deleted (1)',
    'Catan',
  ]);
});

test('lists tables that start soon first, then each hour, then those that have started', () => {
  const tables = ['12:00', '13:45', '14:45', '14:46', '15:00', '15:30'].map((time) =>
    buildTable(time, { time }),
  );

  expect(listLabels(tables, 'time').join(' ')).toBe(
    'soon (1) 14:45 hour (1) 14:46 hour (2) 15:00 15:30 playing (1) 13:45 finished (1) 12:00',
  );
});

test('starts an hour section on the wall-clock hour in a half-hour zone', () => {
  const table = buildTable('Catan', { startAt: Date.parse('2027-03-13T14:45+05:30') });

  expect(listItems([table], 'time', 'Asia/Kolkata')[0].startAt).toBe(
    Date.parse('2027-03-13T14:00+05:30'),
  );
});
