import { buildSchedule } from '../../domain/schedule.js';
import { buildTable, mapTablesById } from '../support/tableRows.js';

function buildTwoHourTable(id, startHour, fields) {
  return buildTable(id, { time: `${startHour}:00`, durationMin: 120, ...fields });
}

/** `kindByTableId` holds the user's signups. */
function getSchedule(tables, kindByTableId) {
  const signups = Object.entries(kindByTableId).map(([tableId, kind]) => ({ tableId, kind }));
  return buildSchedule('sam', signups, mapTablesById(tables));
}

function getOverlapFlags(...parameters) {
  return getSchedule(...parameters).map((entry) => entry.hasOverlap);
}

test('lists seated, reserve and hosted tables in time order', () => {
  const tables = [
    buildTwoHourTable('a', 18),
    buildTwoHourTable('b', 10, { hostId: 'sam' }),
    buildTwoHourTable('c', 14),
    buildTwoHourTable('d', 12),
  ];

  const entries = getSchedule(tables, { a: 'seated', c: 'reserve' });

  expect(entries.map(({ role }) => role)).toEqual(['host', 'reserve', 'seated']);
});

test('counts a hosted table for overlaps', () => {
  const tables = [buildTwoHourTable('a', 14, { hostId: 'sam' }), buildTwoHourTable('b', 15)];

  expect(getOverlapFlags(tables, { b: 'seated' })).toEqual([true, true]);
});

test('finds no overlap between back-to-back games', () => {
  const tables = [buildTwoHourTable('a', 14), buildTwoHourTable('b', 16)];

  expect(getOverlapFlags(tables, { a: 'seated', b: 'seated' })).toEqual([false, false]);
});

test('finds no overlap with a reserve entry', () => {
  const tables = [buildTwoHourTable('a', 14), buildTwoHourTable('b', 15)];

  expect(getOverlapFlags(tables, { a: 'seated', b: 'reserve' })).toEqual([false, false]);
});

test('keeps a cancelled table, without an overlap', () => {
  const tables = [buildTwoHourTable('a', 14), buildTwoHourTable('b', 15, { status: 'cancelled' })];

  expect(getOverlapFlags(tables, { a: 'seated', b: 'seated' })).toEqual([false, false]);
});
