// Each parser returns null for text that it cannot read with certainty.

const TIME_PATTERN = /^(\d{1,2})(?:[:.h]?(\d{2})(?:[:.]00)?)?\s*(?:([ap])\.?\s?m\.?)?$/i;
const CLOCK_DURATION_PATTERN = /^(\d{1,2}):([0-5]\d)(?::00)?$/;
const HOURS_PATTERN = /^(\d+(?:[.,](?:0+|25|50?|75))?)\s*(?:h|hrs?|hours?)\.?$/i;
const HOURS_AND_MINUTES_PATTERN =
  /^(\d+)\s*(?:h|hrs?|hours?)\s*([0-5]?\d)\s*(?:m|mins?|minutes?)?$/i;

/** Reads "4", "4.0" and "4,00". Three zeros could be a thousands group, so they are not read. */
function parseInteger(text) {
  const match = /^\+?(\d+)(?:[.,]00?)?$/.exec(text);
  return match ? Number(match[1]) : null;
}

export function parseSeats(text) {
  return parseInteger(text.replace(/\s*(players?|seats?)$/i, ''));
}

/** Reads a number, or the address of a game's page. */
export function parseBggId(text) {
  return parseInteger(/boardgamegeek\.com\/boardgame\w*\/(\d+)/.exec(text)?.[1] ?? text);
}

/** Returns the minutes after midnight of "14:30", "14.30", "1430", "2:30 PM" or "2 pm". */
export function parseTime(text) {
  const [, hourText, minuteText, meridiem] = TIME_PATTERN.exec(text) ?? [];
  // A bare "2" could be morning or afternoon.
  if (!minuteText && !meridiem) return null;
  const hours = Number(hourText);
  const minutes = Number(minuteText ?? 0);
  if (minutes > 59) return null;
  if (!meridiem) return hours * 60 + minutes <= 24 * 60 ? hours * 60 + minutes : null;
  if (hours < 1 || hours > 12) return null;
  return ((hours % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0)) * 60 + minutes;
}

/**
 * Returns the minutes of "90", "90 min", "1:30", "1 h 30" or "1.5 hours". A number without a unit
 * is in minutes, unless the column's `heading` says hours.
 */
export function parseDuration(text, heading) {
  const parts = CLOCK_DURATION_PATTERN.exec(text) ?? HOURS_AND_MINUTES_PATTERN.exec(text);
  if (parts) return Number(parts[1]) * 60 + Number(parts[2]);

  const isInHours = /hour|\bh(rs?)?\b/i.test(heading) && /^[\d.,]+$/.test(text);
  const hours = HOURS_PATTERN.exec(isInHours ? `${text} h` : text);
  if (hours) return Number(hours[1].replace(',', '.')) * 60;
  return parseInteger(text.replace(/\s*(m|mins?|minutes?)\.?$/i, ''));
}
