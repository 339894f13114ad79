import { useCalendars } from 'expo-localization';
import { useConvention } from '../context/ConventionContext';
import { getConventionInterval } from '../domain/time';
import { createTimeFormatter } from '../domain/timeFormat';
import { toTimeSettings } from '../services/timeSettings';

/** Returns the phone's `{ timezone, uses24HourClock }`. */
export function usePhoneTimeSettings() {
  return toTimeSettings(useCalendars());
}

/**
 * Returns the formatter for the open convention's zone, or for the phone's outside a convention.
 * It follows the phone's 12- or 24-hour setting.
 */
export function useTimeFormatter() {
  const phoneSettings = usePhoneTimeSettings();
  const timezone = useConvention()?.convention.timezone ?? phoneSettings.timezone;
  return createTimeFormatter({ timezone, uses24HourClock: phoneSettings.uses24HourClock });
}

/** Returns "Helsinki time" when the phone's clock differs from the open convention's, else null. */
export function useZoneLabel() {
  const { convention } = useConvention();
  const { timezone } = usePhoneTimeSettings();
  const { startAt, endAt } = getConventionInterval(convention);
  const { formatZoneLabel } = useTimeFormatter();
  return formatZoneLabel(startAt, timezone) ?? formatZoneLabel(endAt, timezone);
}
