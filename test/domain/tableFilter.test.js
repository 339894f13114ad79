import fc from 'fast-check';
import sortBy from 'lodash/sortBy.js';
import { DEFAULT_TABLE_FILTER, filterTables } from '../../domain/tableFilter.js';
import { getTableIndexer } from '../../domain/tableIndex.js';
import { doTablesOverlap } from '../../domain/tableState.js';
import { MINUTE_MS } from '../../domain/time.js';
import {
  buildEntry,
  buildTable,
  CONVENTION,
  getInstant,
  mapTablesById,
} from '../support/tableRows.js';

function applyFilter(tables, changes, { now = getInstant('09:00'), scheduleEntries = [] } = {}) {
  const records = getTableIndexer(CONVENTION.timezone)(mapTablesById(tables));
  const filter = { ...DEFAULT_TABLE_FILTER, ...changes };
  return filterTables(records, filter, { convention: CONVENTION, scheduleEntries, now });
}

function listTitles(tables, changes, context) {
  return applyFilter(tables, changes, context).records.map(({ table }) => table.gameTitle);
}

test('orders tables by start, then by title', () => {
  const tables = [
    buildTable('Catan Junior'),
    buildTable('Catan'),
    buildTable('Root', { time: '13:00' }),
  ];

  expect(listTitles(tables, {})).toEqual(['Root', 'Catan', 'Catan Junior']);
});

test('matches part of a title, ignoring case, accents and outer spaces', () => {
  const tables = [buildTable('Orléans'), buildTable('Catan')];

  expect(listTitles(tables, { searchText: ' LEAN ' })).toEqual(['Orléans']);
});

test('counts a table after midnight as part of the evening before', () => {
  const tables = [
    buildTable('Late', { time: '04:59' }),
    buildTable('Early', { time: '05:00', day: '2027-03-13' }),
  ];

  expect(listTitles(tables, { day: '2027-03-12' })).toEqual(['Late']);
});

test('keeps only the chosen room', () => {
  const tables = [buildTable('Catan'), buildTable('Azul', { roomId: 'library' })];

  expect(listTitles(tables, { roomId: 'library' })).toEqual(['Azul']);
});

test('applies inclusive start bounds across midnight', () => {
  const tables = ['21:59', '22:00', '01:00', '01:01'].map((time) => buildTable(time, { time }));

  expect(listTitles(tables, { earliestStartMinute: 22 * 60, latestStartMinute: 60 })).toEqual([
    '22:00',
    '01:00',
  ]);
});

test('applies start bounds by the wall clock on a daylight-saving night', () => {
  const tables = ['02:30', '04:30'].map((time) => buildTable(time, { time, day: '2027-03-27' }));

  expect(listTitles(tables, { earliestStartMinute: 4 * 60 })).toEqual(['04:30']);
});

test('requires the chosen number of free seats', () => {
  const tables = [buildTable('One', { seatedCount: 3 }), buildTable('Two', { seatedCount: 2 })];

  expect(listTitles(tables, { minFreeSeatCount: 2 })).toEqual(['Two']);
});

describe('weight', () => {
  const tables = [
    buildTable('Heavy', { weight: 3.9 }),
    buildTable('Light', { weight: 2 }),
    buildTable('Unknown'),
  ];

  test('keeps a table without a weight in the full range', () => {
    expect(listTitles(tables, {})).toContain('Unknown');
  });

  test('keeps only known weights inside a narrowed range', () => {
    expect(listTitles(tables, { maxWeight: 2 })).toEqual(['Light']);
  });
});

describe('finished and cancelled tables', () => {
  const tables = [
    buildTable('Finished', { time: '13:00' }),
    buildTable('Playing', { time: '13:30' }),
    buildTable('Cancelled', { time: '15:00', status: 'cancelled' }),
  ];
  const now = getInstant('14:00');

  test('are hidden and counted', () => {
    expect(applyFilter(tables, {}, { now })).toMatchObject({
      records: [{ table: { gameTitle: 'Playing' } }],
      inactiveCount: 2,
    });
  });

  test('are shown on request', () => {
    expect(listTitles(tables, { includesInactive: true }, { now })).toHaveLength(3);
  });

  test('are shown for a day that is over', () => {
    const nextMorning = getInstant('05:00', '2027-03-13');

    expect(listTitles(tables, { day: '2027-03-12' }, { now: nextMorning })).toHaveLength(3);
  });
});

describe('fits my schedule', () => {
  test('ignores reserve entries and cancelled games', () => {
    const scheduleEntries = [
      buildEntry('Root', { role: 'reserve' }),
      buildEntry('Azul', { status: 'cancelled' }),
    ];

    expect(listTitles([buildTable('Catan')], { fitsSchedule: true }, { scheduleEntries })).toEqual([
      'Catan',
    ]);
  });

  test('keeps exactly the tables that overlap no seat', () => {
    const intervals = fc.array(
      fc.record({
        startAt: fc.nat(24).map((slot) => getInstant('10:00') + slot * 30 * MINUTE_MS),
        durationMin: fc.constantFrom(30, 60, 240),
      }),
    );
    const property = fc.property(intervals, intervals, (tableIntervals, seatIntervals) => {
      const tables = tableIntervals.map((fields, index) => buildTable(`Table ${index}`, fields));
      const scheduleEntries = sortBy(seatIntervals, 'startAt').map((fields) =>
        buildEntry('Seat', fields),
      );
      const expectedTitles = tables
        .filter((table) => !scheduleEntries.some((entry) => doTablesOverlap(entry.table, table)))
        .map((table) => table.gameTitle);

      expect(listTitles(tables, { fitsSchedule: true }, { scheduleEntries }).sort()).toEqual(
        expectedTitles.sort(),
      );
    });

    fc.assert(property, { seed: 1 });
  });
});

test('keeps only open tables that lie within a gap and have not started', () => {
  const tables = [
    buildTable('Fits', { time: '15:00' }),
    buildTable('Started', { time: '14:00' }),
    buildTable('Too long', { time: '15:01' }),
    buildTable('Full', { time: '15:00', status: 'full' }),
  ];
  const gap = { startAt: getInstant('14:00'), endAt: getInstant('16:00') };

  expect(listTitles(tables, { gap }, { now: getInstant('14:00') })).toEqual(['Fits']);
});
