import countBy from 'lodash/countBy.js';
import range from 'lodash/range.js';
import { createDemoRecords } from '../../dev/seed/demoRecords.js';
import { createProgrammeRecords } from '../../dev/seed/programmeRecords.js';
import { createSeedContext } from '../../dev/seed/seedContext.js';
import { isTableWithinInterval } from '../../domain/tableState.js';
import { getConventionInterval, HOUR_MS } from '../../domain/time.js';

const timezone = 'Europe/Helsinki';
// The clocks go forward during this day.
const MIDNIGHT = Date.parse('2027-03-28T00:00+02:00');

describe.each(range(0, 24, 0.5))('the demo, seeded %d hours after midnight', (hourCount) => {
  const context = createSeedContext({ now: MIDNIGHT + hourCount * HOUR_MS, timezone });
  const { conventions, tables } = createDemoRecords(context);

  test('has tables in every state', () => {
    const statuses = Object.keys(countBy(tables, 'status')).sort();

    expect(statuses).toEqual(['cancelled', 'finished', 'full', 'open']);
  });

  test('has no table outside the convention', () => {
    const interval = getConventionInterval(conventions[0]);

    expect(tables.filter((table) => !isTableWithinInterval(table, interval))).toEqual([]);
  });
});

describe('a programme seed', () => {
  const context = createSeedContext({ now: Date.parse('2027-01-15T12:00+02:00'), timezone });
  const HEADER = 'Game,Room,Date,Start,Duration,Seats';

  function seedRows(...rows) {
    return createProgrammeRecords(context, [HEADER, ...rows].join('\n'));
  }

  test('starts today and keeps the wall-clock times', () => {
    const { records } = seedRows(
      'Azul,Hall,2026-07-24,18:00,60,4',
      'Root,Hall,2026-07-26,00:30,90,4',
    );

    expect(records.conventions[0]).toMatchObject({
      startDate: '2027-01-15',
      endDate: '2027-01-16',
    });
    expect(records.tables).toMatchObject([
      { startAt: Date.parse('2027-01-15T18:00+02:00'), hostId: null },
      { startAt: Date.parse('2027-01-17T00:30+02:00'), hostId: null },
    ]);
  });

  test('reports a row outside the limits', () => {
    const { rejectedRows } = seedRows(
      'Azul,Hall,2026-07-24,18:00,60,4',
      'Quiz,Hall,2026-07-24,19:00,60,21',
    );

    expect(rejectedRows).toMatchObject([{ lineNumber: 3, reason: 'row-value-out-of-range' }]);
  });

  test('is refused when it spans more days than a convention can', () => {
    const rows = ['Azul,Hall,2026-07-01,18:00,60,4', 'Root,Hall,2026-07-15,18:00,60,4'];

    expect(() => seedRows(...rows)).toThrow('the programme has 15 days; the limit is 14.');
  });
});
