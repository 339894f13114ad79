import uniq from 'lodash/uniq.js';
import moment from 'moment';
import { addDays } from '../time.js';
import { ProgrammeError } from './ProgrammeError.js';

const SPREADSHEET_EPOCH = '1899-12-30';
const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/i;

// Formats apply after `normalizeDate`, which separates the parts with single spaces.
const UNAMBIGUOUS_FORMATS = [
  'YYYY M D',
  'YYYYMMDD',
  'D MMM YYYY',
  'D MMM YY',
  'MMM D YYYY',
  'MMM D YY',
  'YYYY MMM D',
];
const DAY_FIRST_FORMATS = [...UNAMBIGUOUS_FORMATS, 'D M YYYY', 'D M YY'];
const MONTH_FIRST_FORMATS = [...UNAMBIGUOUS_FORMATS, 'M D YYYY', 'M D YY'];

function normalizeDate(text) {
  return text
    .toLowerCase()
    .replace(/[t\s](0?0:00(:00(\.0+)?)?z?|12:00(:00)?\sam)$/, '')
    .replace(WEEKDAY_PATTERN, '')
    .replace(/(\d)(st|nd|rd|th)\b( of\b)?/, '$1')
    .replace(/\b(jan|feb|mar|apr|jun|jul|aug|sep|oct|nov|dec)[a-z]+/, '$1')
    .replace(/[\s,./\u2010-\u2015-]+/g, ' ')
    .replace(/\b0(\d)\b/g, '$1')
    .trim();
}

function isInRange(date, range) {
  return date !== null && (!range || (date >= range.firstDate && date <= range.lastDate));
}

/** In "Fri 6 March", either part can be the mistake when the two disagree. */
function matchesStatedWeekday(date, text) {
  const weekday = WEEKDAY_PATTERN.exec(text)?.[1];
  return !weekday || weekday.toLowerCase() === date.format('ddd').toLowerCase();
}

function parseDate(text, formats, range) {
  if (/^[45]\d{4}$/.test(text)) return addDays(SPREADSHEET_EPOCH, Number(text));

  const normalizedText = normalizeDate(text);
  // A date without a year takes the convention's, which can be either of two.
  const isYearMissing = range && normalizedText.split(' ').length === 2;
  const texts = isYearMissing
    ? [range.firstDate, range.lastDate].map((date) => `${normalizedText} ${date.slice(0, 4)}`)
    : [normalizedText];
  const dates = texts
    .map((candidate) => moment.utc(candidate, formats, true))
    .filter((date) => date.isValid() && matchesStatedWeekday(date, text))
    .map((date) => date.format('YYYY-MM-DD'));
  return dates.find((date) => isInRange(date, range)) ?? dates[0] ?? null;
}

/**
 * Returns a Map from each of `texts` to its `YYYY-MM-DD` date, or to null. One day-or-month order
 * applies to the whole file: the one that puts more dates in `range`, `{ firstDate, lastDate }`,
 * or that gives more valid dates when `range` is null.
 */
export function parseDates(texts, range) {
  const distinctTexts = uniq(texts);
  const [dayFirst, monthFirst] = [DAY_FIRST_FORMATS, MONTH_FIRST_FORMATS].map((formats) => {
    const dates = new Map(distinctTexts.map((text) => [text, parseDate(text, formats, range)]));
    return { dates, matchCount: texts.filter((text) => isInRange(dates.get(text), range)).length };
  });

  if (dayFirst.matchCount === monthFirst.matchCount) {
    const value = distinctTexts.find((text) => {
      const dates = [dayFirst.dates.get(text), monthFirst.dates.get(text)];
      return dates[0] !== dates[1] && dates.some((date) => isInRange(date, range));
    });
    if (value) {
      const message = `date "${value}" can be read day first or month first`;
      throw new ProgrammeError('programme-date-order', message, { value });
    }
  }
  return monthFirst.matchCount > dayFirst.matchCount ? monthFirst.dates : dayFirst.dates;
}
