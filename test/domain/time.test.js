import {
  getConventionDay,
  getConventionInstant,
  getDayInterval,
  getNearestConventionDay,
  HOUR_MS,
  MINUTE_MS,
} from '../../domain/time.js';
import {
  createTimeFormatter,
  formatCountdown,
  formatDateRange,
  formatDuration,
} from '../../domain/timeFormat.js';

const timezone = 'Europe/Helsinki';
const formatter = createTimeFormatter({ timezone, uses24HourClock: true });

describe('convention days', () => {
  test.each([
    ['00:30', '2027-03-14T00:30+02:00', '2027-03-13'],
    ['04:59', '2027-03-14T04:59+02:00', '2027-03-13'],
    ['05:00', '2027-03-14T05:00+02:00', '2027-03-14'],
  ])('assigns %s to the right day', (_, time, expectedDay) => {
    expect(getConventionDay(Date.parse(time), timezone)).toBe(expectedDay);
  });

  test('puts a time before 05:00 on the next calendar date', () => {
    expect(getConventionInstant('2027-03-13', 30, timezone)).toBe(
      Date.parse('2027-03-14T00:30+02:00'),
    );
  });

  test.each([
    ['2027-03-27', 23],
    ['2027-10-30', 25],
  ])('gives %s, when the clocks change, %i hours', (day, expectedHourCount) => {
    const { startAt, endAt } = getDayInterval(day, timezone);

    expect((endAt - startAt) / HOUR_MS).toBe(expectedHourCount);
  });

  test.each([
    ['2027-03-01T12:00Z', '2027-03-12'],
    ['2027-03-13T12:00Z', '2027-03-13'],
    ['2027-04-01T12:00Z', '2027-03-14'],
  ])('finds the nearest day at %s', (now, expectedDay) => {
    const convention = { startDate: '2027-03-12', endDate: '2027-03-14', timezone };

    expect(getNearestConventionDay(convention, Date.parse(now))).toBe(expectedDay);
  });
});

describe('formatting', () => {
  test('marks an end on the next date', () => {
    const startAt = Date.parse('2027-03-13T22:30+02:00');

    expect(formatter.formatTimeRange(startAt, startAt + 2 * HOUR_MS)).toBe('22:30–00:30 +1');
  });

  test('shows wall-clock times across a daylight-saving change', () => {
    const startAt = Date.parse('2027-03-28T02:00+02:00');

    expect(formatter.formatTimeRange(startAt, startAt + 2 * HOUR_MS)).toBe('02:00–05:00');
  });

  test('follows a 12-hour setting', () => {
    const { formatTime } = createTimeFormatter({ timezone, uses24HourClock: false });

    expect(formatTime(Date.parse('2027-03-13T14:30+02:00'))).toBe('2:30 PM');
  });

  test('calls a table after midnight today while the evening continues', () => {
    const now = Date.parse('2027-03-13T23:00+02:00');

    expect(formatter.formatDay(now + 2 * HOUR_MS, now)).toBe('Today');
  });

  test.each([
    ['2027-03-13T23:59+02:00', 'Today'],
    ['2027-03-14T00:30+02:00', 'Tonight'],
    ['2027-03-14T05:00+02:00', 'Tomorrow'],
    ['2027-03-15T00:30+02:00', 'Mon 15 March'],
  ])('on Saturday 13 March, names the day of a start at %s "%s"', (start, expectedText) => {
    const now = Date.parse('2027-03-13T14:00+02:00');

    expect(formatter.formatStartDay(Date.parse(start), now)).toBe(expectedText);
  });

  test.each([
    [0, null],
    [40, 'in 40 min'],
    [180, 'in 3 h'],
    [181, null],
  ])('formats the countdown to a start in %i minutes as %s', (remainingMin, expectedText) => {
    expect(formatCountdown(remainingMin * MINUTE_MS, 0)).toBe(expectedText);
  });

  test.each([
    ['America/New_York', 'Helsinki time'],
    ['Europe/Tallinn', null],
  ])('labels the zone for a phone in %s as %s', (phoneTimezone, expectedLabel) => {
    expect(formatter.formatZoneLabel(Date.parse('2027-03-13'), phoneTimezone)).toBe(expectedLabel);
  });

  test.each([
    ['2027-03-12', '2027-03-12', 'Fri 12 March'],
    ['2027-03-12', '2027-03-14', 'Fri 12 – Sun 14 March'],
    ['2027-04-30', '2027-05-02', 'Fri 30 April – Sun 2 May'],
  ])('formats the dates %s to %s', (startDate, endDate, expectedText) => {
    expect(formatDateRange(startDate, endDate)).toBe(expectedText);
  });

  test.each([
    [45, '45 min'],
    [120, '2 h'],
    [65, '1 h 05'],
  ])('formats %i minutes as %s', (durationMin, expectedText) => {
    expect(formatDuration(durationMin)).toBe(expectedText);
  });
});
