import { buildSchedule } from '../../domain/schedule.js';
import { HOUR_MS } from '../../domain/time.js';

function createTable(id, startHour, fields) {
  return { id, startAt: startHour * HOUR_MS, durationMin: 120, status: 'open', ...fields };
}

/** `kindByTableId` holds the user's signups. */
function getSchedule(tables, kindByTableId) {
  const signups = Object.entries(kindByTableId).map(([tableId, kind]) => ({ tableId, kind }));
  return buildSchedule('sam', signups, new Map(tables.map((table) => [table.id, table])));
}

function getOverlapFlags(...parameters) {
  return getSchedule(...parameters).map((entry) => entry.hasOverlap);
}

test('lists seated, reserve and hosted tables in time order', () => {
  const tables = [
    createTable('a', 18),
    createTable('b', 10, { hostId: 'sam' }),
    createTable('c', 14),
    createTable('d', 12),
  ];

  const entries = getSchedule(tables, { a: 'seated', c: 'reserve' });

  expect(entries.map(({ role }) => role)).toEqual(['host', 'reserve', 'seated']);
});

test('counts a hosted table for overlaps', () => {
  const tables = [createTable('a', 14, { hostId: 'sam' }), createTable('b', 15)];

  expect(getOverlapFlags(tables, { b: 'seated' })).toEqual([true, true]);
});

test('finds no overlap between back-to-back games', () => {
  const tables = [createTable('a', 14), createTable('b', 16)];

  expect(getOverlapFlags(tables, { a: 'seated', b: 'seated' })).toEqual([false, false]);
});

test('finds no overlap with a reserve place', () => {
  const tables = [createTable('a', 14), createTable('b', 15)];

  expect(getOverlapFlags(tables, { a: 'seated', b: 'reserve' })).toEqual([false, false]);
});

test('keeps a cancelled table, without an overlap', () => {
  const tables = [createTable('a', 14), createTable('b', 15, { status: 'cancelled' })];

  expect(getOverlapFlags(tables, { a: 'seated', b: 'seated' })).toEqual([false, false]);
});
