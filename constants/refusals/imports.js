import { LIMITS } from '../../domain/limits';
import { formatCount } from '../../domain/text';

const ROW_LIMIT = LIMITS.importRowCount.toLocaleString('en');

const EXAMPLES_BY_COLUMN = {
  Date: 'a date like 2027-03-13',
  Start: 'a time like 14:30 or 2:30\u00a0PM',
  End: 'a time like 14:30 or 2:30\u00a0PM',
  Duration: 'minutes, like 90',
  Seats: 'one whole number, like 4',
  'BoardGameGeek id': 'the game’s number, like 13',
};

function describeRange({ column, value }) {
  const { seats, durationMin, nameLength, noteLength } = LIMITS;
  switch (column) {
    case 'Seats':
      return `It has ${value} seats. A table can have ${seats.min} to ${seats.max}.`;
    case 'Duration':
      return `It lasts ${formatCount(value, 'minute')}. A game can last ${durationMin.min} to ${durationMin.max} minutes.`;
    case 'Note':
      return `Note is longer than ${noteLength} characters.`;
    case 'Game':
    case 'Room':
    case 'Id':
      return `${column} is longer than ${nameLength} characters.`;
    default:
      return `${column} isn’t valid. Use ${EXAMPLES_BY_COLUMN[column]}.`;
  }
}

export const REFUSAL_MESSAGES = {
  'file-unavailable': 'We couldn’t open that file. Save it to your phone and choose it again.',
  'programme-too-large': `This file is larger than ${LIMITS.importByteCount / 1024 / 1024} MB. Split it and import each part.`,
  'programme-too-many-rows': `This file has more than ${ROW_LIMIT} rows, the most that a convention can hold.`,
  'programme-encoding':
    'This file isn’t UTF-8 text. In your spreadsheet, save it as “CSV UTF-8” and choose it again.',
  'programme-empty': 'This file has headings but no tables under them.',
  'programme-columns-missing': ({ columns }) =>
    `This file is missing ${formatCount(columns.length, 'column')}: ${columns.join(', ')}.`,
  'programme-column-repeated': ({ column }) =>
    `Two columns are headed “${column}”. Remove or rename one of them.`,
  'programme-timezone': ({ heading }) =>
    `The heading “${heading}” names a time zone. Give the times in the convention’s own zone, and take the zone out of the heading.`,
  'programme-quote': ({ lineNumber }) =>
    `Line ${lineNumber} has a quotation mark (") that isn’t closed or is out of place.`,
  'programme-date-order': ({ value }) =>
    `“${value}” could have the day or the month first. Write the dates like 2027-03-13.`,
  'row-value-missing': ({ column }) => `${column} is empty.`,
  'row-value-unreadable': ({ column, value }) =>
    `${column} is “${value}”. Use ${EXAMPLES_BY_COLUMN[column]}.`,
  'row-value-out-of-range': describeRange,
  'row-time-skipped': ({ column, value }) =>
    `${column} is ${value}, which the clocks skip that night.`,
  'row-end-conflict': ({ value }) => `End is ${value}, which doesn’t match Start and Duration.`,
  'row-outside-convention': ({ value }) =>
    `It starts ${value} and doesn’t fit in the convention’s days, which run from 05:00 to 05:00.`,
  'row-extra-cells':
    'It has more cells than there are headings. Put quotation marks around text that has a comma.',
  'row-id-repeated': ({ value }) => `An earlier row already has the Id “${value}”.`,
  'import-outside-convention': 'The convention’s dates have changed. Choose the file again.',
};

export const FIELD_MESSAGES = {};
