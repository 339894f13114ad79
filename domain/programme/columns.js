import { foldText } from '../text.js';
import { ProgrammeError } from './ProgrammeError.js';

// Each column's accepted headings, without case, spaces, punctuation or a remark in brackets.
const HEADINGS_BY_COLUMN = {
  Game: ['game', 'title', 'gametitle', 'gamename'],
  Room: ['room', 'roomname', 'location'],
  Date: ['date', 'day', 'startdate'],
  Start: ['start', 'starts', 'starttime', 'time'],
  Duration: ['duration', 'durationmin', 'durationminutes', 'durationhours', 'length', 'minutes'],
  End: ['end', 'ends', 'endtime'],
  Seats: ['seats', 'maxplayers', 'players'],
  Id: ['id', 'tableid'],
  Note: ['note', 'notes'],
  'BoardGameGeek id': ['boardgamegeekid', 'boardgamegeek', 'bggid', 'bgg'],
};

// "UTC", "GMT+2", or an abbreviation in brackets such as "(CEST)".
const TIMEZONE_PATTERN = /\b(UTC|GMT)\b|[([][A-Z]{1,3}T[)\]]/;

function normalizeHeading(heading) {
  return foldText(heading).replace(/\(.*\)|\[.*\]|[^a-z]/g, '');
}

/**
 * Maps the `headings` of a candidate header row to columns. When several headings fit one column,
 * the one listed first in `HEADINGS_BY_COLUMN` wins: "Date" over "Day".
 */
export function findColumnIndexes(headings) {
  const normalizedHeadings = headings.map(normalizeHeading);
  const indexByColumn = {};
  for (const [column, acceptedHeadings] of Object.entries(HEADINGS_BY_COLUMN)) {
    const match = acceptedHeadings.find((heading) => normalizedHeadings.includes(heading));
    if (match) indexByColumn[column] = normalizedHeadings.indexOf(match);
  }
  return indexByColumn;
}

/** Throws unless `headings` name every required column, each column once, and no time zone. */
export function assertValidHeader(headings, indexByColumn) {
  const missingColumns = ['Game', 'Room', 'Date', 'Start', 'Seats'].filter(
    (column) => !(column in indexByColumn),
  );
  if (!('Duration' in indexByColumn || 'End' in indexByColumn)) {
    missingColumns.push('Duration or End');
  }
  if (missingColumns.length > 0) {
    throw new ProgrammeError(
      'programme-columns-missing',
      `header lacks the columns ${missingColumns.join(', ')}`,
      { columns: missingColumns },
    );
  }

  const normalizedHeadings = headings.map(normalizeHeading);
  for (const [column, index] of Object.entries(indexByColumn)) {
    if (normalizedHeadings.lastIndexOf(normalizedHeadings[index]) !== index) {
      const message = `header has the column ${column} more than once`;
      throw new ProgrammeError('programme-column-repeated', message, { column });
    }
    if (TIMEZONE_PATTERN.test(headings[index])) {
      const details = { heading: headings[index] };
      const message = `heading "${details.heading}" names a time zone`;
      throw new ProgrammeError('programme-timezone', message, details);
    }
  }
}
