import sortBy from 'lodash/sortBy.js';
import { foldText } from './text.js';
import { listTimezones, toZonedMoment } from './time.js';

// The database also holds abbreviations and aliases, such as "EST", "Australia/ACT" and "Etc/GMT+2".
const SELECTABLE_PATTERN =
  /^(UTC$|(Africa|America|Antarctica|Arctic|Asia|Atlantic|Australia|Europe|Indian|Pacific)\/[A-Z][a-z])/;

/** Returns "New York" for "America/New_York". */
export function getTimezoneCity(timezone) {
  return timezone.split('/').at(-1).replaceAll('_', ' ');
}

/** Formats `timezone` with its offset at `instant`, as "America · UTC-05:00". */
export function formatTimezoneDetail(timezone, instant) {
  const offset = toZonedMoment(instant, timezone).format('[UTC]Z');
  return timezone.includes('/') ? `${timezone.split('/')[0]} · ${offset}` : offset;
}

/** Returns the zones whose name contains `searchText`; cities that start with it come first. */
export function searchTimezones(searchText) {
  const term = foldText(searchText.replaceAll('_', ' '));
  const matches = listTimezones().filter(
    (timezone) =>
      SELECTABLE_PATTERN.test(timezone) &&
      timezone.replaceAll('_', ' ').toLowerCase().includes(term),
  );
  return sortBy(matches, [
    (timezone) => !getTimezoneCity(timezone).toLowerCase().startsWith(term),
    getTimezoneCity,
  ]);
}
