import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range.js';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** A convention day runs from 05:00 to 05:00 on the next calendar date. */
export const DAY_START_MINUTE = 5 * 60;

const DATE_FORMAT = 'YYYY-MM-DD';

export function isTimezone(name) {
  return moment.tz.zone(name) !== null;
}

export function listTimezones() {
  return moment.tz.names();
}

export function toZonedMoment(instant, timezone) {
  return moment.tz(instant, timezone);
}

export function toDateMoment(date) {
  return moment.utc(date, DATE_FORMAT, true);
}

export function floorToMinute(instant) {
  return Math.floor(instant / MINUTE_MS) * MINUTE_MS;
}

export function addDays(date, dayCount) {
  return toDateMoment(date).add(dayCount, 'days').format(DATE_FORMAT);
}

/** Returns the number of days from `startDate` to `endDate`; 0 when they are equal. */
export function getDayDifference(startDate, endDate) {
  return toDateMoment(endDate).diff(toDateMoment(startDate), 'days');
}

export function getCalendarDate(instant, timezone) {
  return toZonedMoment(instant, timezone).format(DATE_FORMAT);
}

/** Returns the wall-clock time of `instant` in `timezone` as minutes after midnight. */
export function getMinuteOfDay(instant, timezone) {
  const zonedMoment = toZonedMoment(instant, timezone);
  return zonedMoment.hours() * 60 + zonedMoment.minutes();
}

export function getConventionDay(instant, timezone) {
  const date = getCalendarDate(instant, timezone);
  return getMinuteOfDay(instant, timezone) < DAY_START_MINUTE ? addDays(date, -1) : date;
}

/**
 * Converts a calendar `date` and wall-clock `minuteOfDay` to an instant. A time that a
 * daylight-saving change skips moves forward; a repeated time resolves to its first occurrence.
 */
export function getCalendarInstant(date, minuteOfDay, timezone) {
  const wallClockTime = toDateMoment(date).add(minuteOfDay, 'minutes').format('YYYY-MM-DDTHH:mm');
  return moment.tz(wallClockTime, timezone).valueOf();
}

/** Like `getCalendarInstant`, but a `minuteOfDay` before 05:00 falls on the date after `day`. */
export function getConventionInstant(day, minuteOfDay, timezone) {
  const date = minuteOfDay < DAY_START_MINUTE ? addDays(day, 1) : day;
  return getCalendarInstant(date, minuteOfDay, timezone);
}

/** Returns the half-open interval `[startAt, endAt)` of one convention day. */
export function getDayInterval(day, timezone) {
  return getConventionInterval({ startDate: day, endDate: day, timezone });
}

/** Returns the half-open interval `[startAt, endAt)` that covers every convention day. */
export function getConventionInterval({ startDate, endDate, timezone }) {
  return {
    startAt: getCalendarInstant(startDate, DAY_START_MINUTE, timezone),
    endAt: getCalendarInstant(addDays(endDate, 1), DAY_START_MINUTE, timezone),
  };
}

export function listConventionDays({ startDate, endDate }) {
  const dayCount = getDayDifference(startDate, endDate) + 1;
  return Array.from({ length: dayCount }, (_, dayIndex) => addDays(startDate, dayIndex));
}

/** Returns the convention day that contains `now`, or the nearest one outside the convention. */
export function getNearestConventionDay({ startDate, endDate, timezone }, now) {
  const today = getConventionDay(now, timezone);
  if (today < startDate) return startDate;
  return today > endDate ? endDate : today;
}
