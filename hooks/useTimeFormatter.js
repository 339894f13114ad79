import { useCalendars } from 'expo-localization';
import { useConvention } from '../context/ConventionContext';
import { getConventionInterval } from '../domain/time';
import { createTimeFormatter } from '../domain/timeFormat';
import { toTimeSettings } from '../services/timeSettings';

/** Returns the phone's `{ timezone, uses24HourClock }`. */
export function usePhoneTimeSettings() {
  return toTimeSettings(useCalendars());
}

/** Returns the formatter for `timezone` that follows the phone's 12- or 24-hour setting. */
function useZonedTimeFormatter(timezone) {
  const { uses24HourClock } = usePhoneTimeSettings();
  return createTimeFormatter({ timezone, uses24HourClock });
}

export function usePhoneTimeFormatter() {
  return useZonedTimeFormatter(usePhoneTimeSettings().timezone);
}

/** Returns the formatter for the open convention's zone. */
export function useTimeFormatter() {
  return useZonedTimeFormatter(useConvention().convention.timezone);
}

/** Returns "Helsinki time" when the phone's clock differs from the open convention's, else null. */
export function useZoneLabel() {
  const { convention } = useConvention();
  const { timezone } = usePhoneTimeSettings();
  const { startAt, endAt } = getConventionInterval(convention);
  const { formatZoneLabel } = useTimeFormatter();
  return formatZoneLabel(startAt, timezone) ?? formatZoneLabel(endAt, timezone);
}
