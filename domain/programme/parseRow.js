import { importRowSchema } from '../schemas/import.js';
import { isTableWithinInterval } from '../tableState.js';
import { getCalendarDate, getCalendarInstant, getMinuteOfDay, MINUTE_MS } from '../time.js';
import { parseBggId, parseDuration, parseSeats, parseTime } from './cellValues.js';
import { ProgrammeError } from './ProgrammeError.js';

const MINUTES_PER_DAY = 24 * 60;

const COLUMN_BY_FIELD = {
  gameTitle: 'Game',
  roomName: 'Room',
  startAt: 'Date',
  durationMin: 'Duration',
  seats: 'Seats',
  externalId: 'Id',
  note: 'Note',
  gameBggId: 'BoardGameGeek id',
};

function createCellError(reason, column, value) {
  return new ProgrammeError(reason, `${column} is invalid (${reason}): "${value}"`, {
    column,
    value,
  });
}

function collapseSpaces(text) {
  return text.replace(/\s+/g, ' ');
}

function readCell(values, column, parseText) {
  const text = values[column];
  if (!text) throw createCellError('row-value-missing', column, '');
  const value = parseText(text);
  if (value === null) throw createCellError('row-value-unreadable', column, text);
  return value;
}

/** `minuteOfDay` can reach into the next date. */
function getExistingInstant(date, minuteOfDay, timezone, column, text) {
  const instant = getCalendarInstant(date, minuteOfDay, timezone);
  if (getMinuteOfDay(instant, timezone) !== minuteOfDay % MINUTES_PER_DAY) {
    throw createCellError('row-time-skipped', column, text);
  }
  return instant;
}

function readDuration(values, { date, minuteOfDay, startAt }, { timezone, durationHeading }) {
  const hasEnd = Boolean(values.End) || !('Duration' in values);
  const statedDurationMin =
    values.Duration || !hasEnd
      ? readCell(values, 'Duration', (text) => parseDuration(text, durationHeading))
      : null;
  if (!hasEnd) return statedDurationMin;

  const endTime = readCell(values, 'End', parseTime);
  const endMinute = endTime < minuteOfDay ? endTime + MINUTES_PER_DAY : endTime;
  const endAt = getExistingInstant(date, endMinute, timezone, 'End', values.End);
  const durationMin = (endAt - startAt) / MINUTE_MS;
  if (statedDurationMin !== null && statedDurationMin !== durationMin) {
    throw createCellError('row-end-conflict', 'End', values.End);
  }
  return durationMin;
}

/** An optional column that the file lacks stays absent, so that an update leaves its field alone. */
function readOptionalFields(values) {
  const fields = { externalId: values.Id || null };
  if ('Note' in values) fields.note = values.Note;
  if ('BoardGameGeek id' in values) {
    const isBlank = values['BoardGameGeek id'] === '';
    fields.gameBggId = isBlank ? null : readCell(values, 'BoardGameGeek id', parseBggId);
  }
  return fields;
}

/** Returns the row of one record of `readSheet`, or throws a `ProgrammeError` with the cause. */
export function parseRow({ values, hasExtraCells }, context) {
  const { datesByText, timezone, conventionInterval } = context;
  if (hasExtraCells) {
    throw new ProgrammeError('row-extra-cells', 'row has more cells than headings');
  }

  const gameTitle = readCell(values, 'Game', collapseSpaces);
  const roomName = readCell(values, 'Room', collapseSpaces);
  const date = readCell(values, 'Date', (text) => datesByText.get(text));
  const minuteOfDay = readCell(values, 'Start', parseTime);
  const startAt = getExistingInstant(date, minuteOfDay, timezone, 'Start', values.Start);
  const fields = {
    gameTitle,
    roomName,
    startAt,
    durationMin: readDuration(values, { date, minuteOfDay, startAt }, context),
    seats: readCell(values, 'Seats', parseSeats),
    ...readOptionalFields(values),
  };

  const result = importRowSchema.safeParse(fields);
  if (!result.success) {
    const [field] = result.error.issues[0].path;
    throw createCellError('row-value-out-of-range', COLUMN_BY_FIELD[field], fields[field]);
  }
  if (conventionInterval && !isTableWithinInterval(fields, conventionInterval)) {
    throw createCellError('row-outside-convention', 'Date', `${values.Date} ${values.Start}`);
  }
  // A Start of 24:00 is 00:00 on the next date.
  return {
    ...result.data,
    date: getCalendarDate(startAt, timezone),
    minuteOfDay: minuteOfDay % MINUTES_PER_DAY,
  };
}
