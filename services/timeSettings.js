import { getCalendars } from 'expo-localization';
import { isTimezone } from '../domain/time';

/** Converts the calendars of expo-localization to `{ timezone, uses24HourClock }`. */
export function toTimeSettings([{ timeZone, uses24hourClock }]) {
  return {
    timezone: timeZone && isTimezone(timeZone) ? timeZone : 'UTC',
    uses24HourClock: uses24hourClock ?? true,
  };
}

export function getPhoneTimeSettings() {
  return toTimeSettings(getCalendars());
}
