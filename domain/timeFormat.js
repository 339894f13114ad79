import {
  getCalendarDate,
  getConventionDay,
  getDayDifference,
  getMinuteOfDay,
  HOUR_MS,
  MINUTE_MS,
  toDateMoment,
  toZonedMoment,
} from './time.js';
import { getTimezoneCity } from './timezones.js';

const RELATIVE_DAY_NAMES = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };
const MAX_COUNTDOWN_MS = 3 * HOUR_MS;

/** Formats `date` as "Sat 13 March". */
export function formatDate(date) {
  return toDateMoment(date).format('ddd D MMMM');
}

/** Formats `date` as "Sat". */
export function formatWeekday(date) {
  return toDateMoment(date).format('ddd');
}

/** Formats a range as "Fri 12 – Sun 14 March". */
export function formatDateRange(startDate, endDate) {
  if (startDate === endDate) return formatDate(startDate);
  const start = toDateMoment(startDate);
  const isSameMonth = start.isSame(toDateMoment(endDate), 'month');
  return `${isSameMonth ? start.format('ddd D') : formatDate(startDate)} – ${formatDate(endDate)}`;
}

/** Formats `durationMin` as "45 min", "2 h" or "1 h 30". */
export function formatDuration(durationMin) {
  const hours = Math.floor(durationMin / 60);
  const minutes = durationMin % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${String(minutes).padStart(2, '0')}`;
}

/** Returns "in 40 min" when `startAt` is within MAX_COUNTDOWN_MS after `now`, otherwise null. */
export function formatCountdown(startAt, now) {
  const remainingMs = startAt - now;
  const isNear = remainingMs > 0 && remainingMs <= MAX_COUNTDOWN_MS;
  return isNear ? `in ${formatDuration(remainingMs / MINUTE_MS)}` : null;
}

/** Creates the formatter for every instant that is shown in `timezone`. */
export function createTimeFormatter({ timezone, uses24HourClock }) {
  const timePattern = uses24HourClock ? 'HH:mm' : 'h:mm A';

  function formatMinuteOfDay(minuteOfDay) {
    return toZonedMoment(0, 'UTC').add(minuteOfDay, 'minutes').format(timePattern);
  }

  function formatTime(instant) {
    return formatMinuteOfDay(getMinuteOfDay(instant, timezone));
  }

  /** Returns "+1" when `endAt` is on the calendar date after `startAt`, otherwise "". */
  function formatDateOffset(startAt, endAt) {
    const dayCount = getDayDifference(
      getCalendarDate(startAt, timezone),
      getCalendarDate(endAt, timezone),
    );
    return dayCount > 0 ? `+${dayCount}` : '';
  }

  /** Formats an interval as "14:00–15:30" or "22:30–00:30 +1". */
  function formatTimeRange(startAt, endAt) {
    return `${formatTime(startAt)}–${formatTime(endAt)} ${formatDateOffset(startAt, endAt)}`.trim();
  }

  /** Formats the convention day of `instant` as "Today", "Tomorrow" or "Sat 13 March". */
  function formatDay(instant, now) {
    const day = getConventionDay(instant, timezone);
    const dayCount = getDayDifference(getConventionDay(now, timezone), day);
    return RELATIVE_DAY_NAMES[dayCount] ?? formatDate(day);
  }

  /**
   * Formats the day to show beside the time of `startAt`. After midnight that is "Tonight" or the
   * calendar date, because the convention day's date would be read as 24 hours earlier.
   */
  function formatStartDay(startAt, now) {
    const day = getConventionDay(startAt, timezone);
    const date = getCalendarDate(startAt, timezone);
    if (date === day) return formatDay(startAt, now);
    return day === getConventionDay(now, timezone) ? 'Tonight' : formatDate(date);
  }

  /** Formats `instant` with its calendar date, as "Sat 13 March, 14:00". */
  function formatDateTime(instant) {
    return `${formatDate(getCalendarDate(instant, timezone))}, ${formatTime(instant)}`;
  }

  /** Returns "Helsinki time" when `phoneTimezone` has another offset at `instant`, else null. */
  function formatZoneLabel(instant, phoneTimezone) {
    const phoneUtcOffsetMin = toZonedMoment(instant, phoneTimezone).utcOffset();
    if (toZonedMoment(instant, timezone).utcOffset() === phoneUtcOffsetMin) return null;
    return `${getTimezoneCity(timezone)} time`;
  }

  return {
    formatMinuteOfDay,
    formatTime,
    formatDateOffset,
    formatTimeRange,
    formatDay,
    formatStartDay,
    formatDateTime,
    formatZoneLabel,
  };
}
