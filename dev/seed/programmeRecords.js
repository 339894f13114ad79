import maxBy from 'lodash/maxBy.js';
import minBy from 'lodash/minBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { LIMITS } from '../../domain/limits.js';
import { parseProgramme } from '../../domain/programme/parseProgramme.js';
import { getTableEndAt } from '../../domain/tableState.js';
import { foldText } from '../../domain/text.js';
import {
  addDays,
  getCalendarInstant,
  getConventionDay,
  getDayDifference,
} from '../../domain/time.js';
import { CommandError } from '../cli/CommandError.js';
import { createConventionRecords, createUserRecords } from './conventionRecords.js';
import { createTableRecords } from './tableRecords.js';

// Shifts by dates, not milliseconds, so that wall-clock times survive a daylight-saving change.
function shiftRowsToToday(rows, { today, timezone }) {
  const firstDay = getConventionDay(minBy(rows, 'startAt').startAt, timezone);
  const dayCount = getDayDifference(firstDay, today);
  return rows.map((row) => ({
    ...row,
    startAt: getCalendarInstant(addDays(row.date, dayCount), row.minuteOfDay, timezone),
  }));
}

function assertAtMost(subject, count, maxCount) {
  if (count <= maxCount) return;
  throw new CommandError(`the programme has ${count} ${subject}; the limit is ${maxCount}.`);
}

/** Returns `{ records, rejectedRows }` for a convention that runs the CSV `text` from today. */
export function createProgrammeRecords(context, text) {
  const { ids, today, timezone } = context;
  const programme = parseProgramme(text, { timezone });
  if (programme.rows.length === 0) throw new CommandError('the programme has no valid row.');
  const rows = shiftRowsToToday(programme.rows, context);

  const endDate = getConventionDay(getTableEndAt(maxBy(rows, getTableEndAt)) - 1, timezone);
  const roomNames = uniqBy(
    rows.map(({ roomName }) => roomName),
    foldText,
  );
  assertAtMost('days', getDayDifference(today, endDate) + 1, LIMITS.conventionDayCount);
  assertAtMost('rooms', roomNames.length, LIMITS.roomCount);

  const convention = createConventionRecords(
    context,
    { id: ids.conventionId, name: 'Imported programme', startDate: today, endDate },
    Object.fromEntries(roomNames.map((roomName) => [foldText(roomName), roomName])),
  );
  const tables = rows.map((row) => {
    const definition = { ...row, room: foldText(row.roomName), host: null, playerKeys: [] };
    return createTableRecords(context, row.lineNumber, definition, null).table;
  });
  return {
    records: { users: createUserRecords(context), ...convention, tables },
    rejectedRows: programme.rejectedRows,
  };
}
