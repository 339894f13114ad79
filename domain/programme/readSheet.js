import isEqual from 'lodash/isEqual.js';
import mapValues from 'lodash/mapValues.js';
import maxBy from 'lodash/maxBy.js';
import Papa from 'papaparse';
import { LIMITS } from '../limits.js';
import { assertValidHeader, findColumnIndexes } from './columns.js';
import { ProgrammeError } from './ProgrammeError.js';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_LINE_COUNT = 30;
const MAX_HEADER_LINE_COUNT = 30;

function cleanCell(cell) {
  const text = cell.replace(/[\u200b\ufeff]/g, '').trim();
  // Papa Parse keeps the quotes of a field that has a space between the delimiter and its quote.
  const hasStrayQuotes = /^\s+".*"\s*$/s.test(cell);
  return (hasStrayQuotes ? text.slice(1, -1).replaceAll('""', '"') : text).normalize();
}

/** A quoted cell can contain line breaks. */
function countLines(rawCells) {
  return rawCells.join('').split('\n').length;
}

/**
 * Finds the delimiter and the header line: the pair that names the most columns. Papa Parse's own
 * detection counts fields, which a title above the header defeats.
 */
function findHeader(lines) {
  const candidates = lines.slice(0, HEADER_SEARCH_LINE_COUNT).flatMap((_, lineIndex) => {
    const text = lines.slice(lineIndex, lineIndex + MAX_HEADER_LINE_COUNT).join('\n');
    return DELIMITERS.map((delimiter) => {
      const [rawCells = []] = Papa.parse(text, { delimiter, newline: '\n', preview: 1 }).data;
      const headings = rawCells.map(cleanCell);
      const bodyLineIndex = lineIndex + countLines(rawCells);
      return { bodyLineIndex, delimiter, headings, indexByColumn: findColumnIndexes(headings) };
    });
  });
  return maxBy(candidates, ({ indexByColumn }) => Object.keys(indexByColumn).length);
}

/** Returns the non-blank records of `text` as `{ lineNumber, cells }`. */
function readRecords(text, delimiter, firstLineNumber) {
  const { data, errors } = Papa.parse(text, { delimiter, newline: '\n' });
  const records = [];
  let lineNumber = firstLineNumber;
  for (const [rowIndex, rawCells] of data.entries()) {
    // After a malformed quote the parser cannot tell where the following rows start.
    if (rowIndex === errors[0]?.row) {
      const message = `line ${lineNumber} has a malformed quoted field`;
      throw new ProgrammeError('programme-quote', message, { lineNumber });
    }
    const cells = rawCells.map(cleanCell);
    if (cells.some(Boolean)) records.push({ lineNumber, cells });
    lineNumber += countLines(rawCells);
  }
  return records;
}

/**
 * Splits CSV `text` into `{ records, durationHeading, ignoredHeadings }`. A record is
 * `{ lineNumber, values, hasExtraCells }`, and `values` has a string for each column in the file.
 */
export function readSheet(text) {
  if (text.includes('\ufffd') || text.includes('\0')) {
    throw new ProgrammeError('programme-encoding', 'file is not UTF-8 text');
  }
  const lines = text.split(/\r\n?|\n/);
  const { bodyLineIndex, delimiter, headings, indexByColumn } = findHeader(lines);
  assertValidHeader(headings, indexByColumn);

  const body = lines.slice(bodyLineIndex).join('\n');
  const records = readRecords(body, delimiter, bodyLineIndex + 1).filter(
    ({ cells }) => !isEqual(cells, headings),
  );
  if (records.length === 0) throw new ProgrammeError('programme-empty', 'file has no data rows');
  if (records.length > LIMITS.importRowCount) {
    const message = `file has ${records.length} rows, the limit is ${LIMITS.importRowCount}`;
    throw new ProgrammeError('programme-too-many-rows', message, { rowCount: records.length });
  }

  const usedIndexes = Object.values(indexByColumn);
  return {
    records: records.map(({ lineNumber, cells }) => ({
      lineNumber,
      values: mapValues(indexByColumn, (index) => cells[index] ?? ''),
      hasExtraCells: cells.slice(headings.length).some(Boolean),
    })),
    durationHeading: headings[indexByColumn.Duration] ?? '',
    ignoredHeadings: headings.filter((heading, index) => heading && !usedIndexes.includes(index)),
  };
}
