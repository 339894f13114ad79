import { getCalendarDate } from '../../domain/time';
import { formatWeekday } from '../../domain/timeFormat';

/** Returns the weekday of `instant`, or "" when its calendar date is `day`, which may be null. */
export function formatWeekdayMarker(instant, day, timezone) {
  const date = getCalendarDate(instant, timezone);
  return date === day ? '' : formatWeekday(date);
}
