import { findNextEntry, listScheduleItems } from '../../domain/scheduleTimeline.js';
import { createTimeFormatter } from '../../domain/timeFormat.js';
import { buildEntry, buildTable, CONVENTION, getInstant } from '../support/tableRows.js';

const { timezone } = CONVENTION;
const { formatTime } = createTimeFormatter({ timezone, uses24HourClock: true });

function listGaps(entries, { tables = [], now = getInstant('09:00') } = {}) {
  return listScheduleItems(entries, { tables, timezone, now })
    .filter((item) => item.type === 'gap')
    .map(
      ({ position, gap, tableCount }) =>
        `${position} ${formatTime(gap.startAt)}-${formatTime(gap.endAt)}: ${tableCount}`,
    );
}

describe('listScheduleItems', () => {
  const catan = buildEntry('Catan', { time: '14:00' });
  const root = buildEntry('Root', { time: '17:00' });

  test('lists a game after midnight under the evening before', () => {
    const entries = [
      buildEntry('Late', { time: '00:30' }),
      buildEntry('Next', { day: '2027-03-13' }),
    ];

    const items = listScheduleItems(entries, { tables: [], timezone, now: 0 });

    expect(items.map((item) => item.day ?? item.id)).toEqual([
      '2027-03-12',
      'Late',
      '2027-03-13',
      'Next',
    ]);
  });

  test('counts the open tables that fit between two games', () => {
    const tables = [
      buildTable('Fits', { time: '15:00', durationMin: 120 }),
      buildTable('Full', { time: '15:00', status: 'full' }),
      buildTable('Too long', { time: '16:30' }),
    ];

    expect(listGaps([catan, root], { tables })).toEqual(['between 15:00-17:00: 1']);
  });

  test('offers the time before and after a day’s games when a table fits it', () => {
    const tables = [
      buildTable('Morning', { time: '10:00' }),
      buildTable('Night', { time: '23:30' }),
    ];

    expect(listGaps([catan], { tables })).toEqual([
      'before 09:00-14:00: 1',
      'after 15:00-05:00: 1',
    ]);
  });

  test('shortens a gap that has begun', () => {
    expect(listGaps([catan, root], { now: getInstant('16:20') })).toEqual([
      'between 16:20-17:00: 0',
    ]);
  });

  test('omits a gap that is shorter than any table', () => {
    expect(listGaps([catan, buildEntry('Azul', { time: '15:14' })])).toEqual([]);
  });

  test('shows no gap while a longer game still runs', () => {
    const longGame = buildEntry('Long', { time: '13:00', durationMin: 300 });

    expect(listGaps([longGame, catan, root])).toEqual([]);
  });

  test('treats the time of a cancelled game as free', () => {
    const cancelled = buildEntry('Azul', { time: '15:30', status: 'cancelled' });

    expect(listGaps([catan, cancelled, root])).toEqual(['between 15:00-17:00: 0']);
  });
});

describe('findNextEntry', () => {
  const playing = buildEntry('Playing', { time: '13:30' });
  const reserve = buildEntry('Reserve', { time: '15:00', role: 'reserve' });
  const hosted = buildEntry('Hosted', { time: '16:00', role: 'host' });

  test('returns the next game that the user is sure to attend', () => {
    expect(findNextEntry([playing, reserve, hosted], getInstant('14:00'))).toBe(hosted);
  });

  test('returns the game in progress when none follows', () => {
    expect(findNextEntry([playing, reserve], getInstant('14:00'))).toBe(playing);
  });

  test('returns null after the last game', () => {
    expect(findNextEntry([playing], getInstant('14:30'))).toBeNull();
  });
});
