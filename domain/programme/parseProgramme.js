import { addDays, getConventionInterval } from '../time.js';
import { parseDates } from './dates.js';
import { parseRow } from './parseRow.js';
import { ProgrammeError } from './ProgrammeError.js';
import { readSheet } from './readSheet.js';
import { getRowIdentity } from './rowIdentity.js';

/**
 * Parses the CSV `text` of a programme into `{ rows, rejectedRows, ignoredHeadings }`. A rejected
 * row is `{ lineNumber, gameTitle, reason, details }`. Without `startDate` and `endDate`, any date
 * is accepted. Throws a `ProgrammeError` when the file as a whole cannot be read.
 */
export function parseProgramme(text, { timezone, startDate, endDate }) {
  const { records, durationHeading, ignoredHeadings } = readSheet(text);
  // The last convention day runs into the next calendar date.
  const dateRange = startDate ? { firstDate: startDate, lastDate: addDays(endDate, 1) } : null;
  const context = {
    timezone,
    durationHeading,
    conventionInterval: dateRange && getConventionInterval({ startDate, endDate, timezone }),
    datesByText: parseDates(
      records.map(({ values }) => values.Date),
      dateRange,
    ),
  };

  const rows = [];
  const rejectedRows = [];
  const countByIdentity = new Map();

  function countOccurrence(row) {
    const identity = getRowIdentity(row);
    const occurrenceIndex = countByIdentity.get(identity) ?? 0;
    if (row.externalId && occurrenceIndex > 0) {
      const details = { value: row.externalId };
      throw new ProgrammeError('row-id-repeated', `Id "${row.externalId}" is repeated`, details);
    }
    countByIdentity.set(identity, occurrenceIndex + 1);
    return occurrenceIndex;
  }

  for (const record of records) {
    const { lineNumber, values } = record;
    try {
      const row = parseRow(record, context);
      rows.push({ ...row, lineNumber, occurrenceIndex: countOccurrence(row) });
    } catch (error) {
      if (!(error instanceof ProgrammeError)) throw error;
      const { reason, details } = error;
      rejectedRows.push({ lineNumber, gameTitle: values.Game, reason, details });
    }
  }
  return { rows, rejectedRows, ignoredHeadings };
}
