import { parseProgramme } from '../../domain/programme/parseProgramme.js';

const CONVENTION = { startDate: '2027-03-05', endDate: '2027-03-07', timezone: 'Europe/Helsinki' };
const HEADER = 'Game,Room,Date,Start,Duration,Seats';
const ROW = 'Catan,Main Hall,2027-03-05,14:30,90,4';
const EXPECTED_ROW = {
  gameTitle: 'Catan',
  roomName: 'Main Hall',
  startAt: Date.parse('2027-03-05T14:30+02:00'),
  durationMin: 90,
  seats: 4,
};

function parseLines(lines, convention = CONVENTION) {
  return parseProgramme(lines.join('\n'), convention);
}

test.each([
  ['a clean file', `${HEADER}\n${ROW}\n`],
  ['semicolons', `${HEADER}\n${ROW}`.replaceAll(',', ';')],
  ['tabs', `${HEADER}\n${ROW}`.replaceAll(',', '\t')],
  ['a byte order mark', `\ufeff${HEADER}\n${ROW}`],
  ['Windows line endings', `${HEADER}\r\n${ROW}\r\n`],
  ['another header case', `${HEADER.toUpperCase()}\n${ROW}`],
  [
    'another column order',
    'Seats,Start,Date,Duration,Room,Game\n4,14:30,2027-03-05,90,Main Hall,Catan',
  ],
  ['blank rows', `\n${HEADER}\n\n,,,,,\n${ROW}\n,,,,,\n`],
  ['a title above the header', `Harbor Con; games, rooms\n\n${HEADER}\n${ROW}`],
  ['a repeated header', `${HEADER}\n${ROW}\n${HEADER}`],
  ['spaces before quotes', `${HEADER}\nCatan, "Main Hall", 2027-03-05, 14:30, 90, 4`],
  ['an End column', 'Game,Room,Date,Start,End,Seats\nCatan,Main Hall,2027-03-05,14:30,16:00,4'],
  [
    'hours in the heading',
    `${HEADER.replace('Duration', 'Duration (hours)')}\n${ROW.replace('90', '1.5')}`,
  ],
  [
    'a heading of two lines',
    `${HEADER.replace('Duration', '"Duration\n(hours)"')}\n${ROW.replace('90', '1.5')}`,
  ],
  ['an unclosed quote in the title', `"Harbor Con\n${HEADER}\n${ROW}`],
  ['Max players beside Players', `Players,${HEADER.replace('Seats', 'Max players')}\n2,${ROW}`],
])('reads %s', (_, text) => {
  expect(parseProgramme(text, CONVENTION)).toMatchObject({
    rows: [EXPECTED_ROW],
    rejectedRows: [],
  });
});

test.each([
  ['programme-columns-missing', ['Game,Room,Date,Start', 'Catan,Hall,2027-03-05,14:30']],
  ['programme-column-repeated', [`${HEADER},Seats`, `${ROW},5`]],
  ['programme-timezone', [HEADER.replace('Start', 'Start (UTC)'), ROW]],
  ['programme-timezone', [HEADER.replace('Start', 'Start [CEST]'), ROW]],
  ['programme-empty', [HEADER]],
  ['programme-encoding', [HEADER, ROW.replace('Catan', 'K\ufffdnige')]],
  ['programme-quote', [HEADER, `"${ROW}`, ROW]],
  ['programme-too-many-rows', [HEADER, ...Array(10_001).fill(ROW)]],
])('refuses a file with the reason %s', (reason, lines) => {
  expect(() => parseLines(lines)).toThrow(expect.objectContaining({ reason }));
});

test('numbers a row by its line, after a title and a note of two lines', () => {
  const { rejectedRows } = parseLines(['Title', `${HEADER},Note`, `${ROW},"a\nb"`, '', 'Azul']);

  expect(rejectedRows).toMatchObject([{ lineNumber: 6, gameTitle: 'Azul' }]);
});

test('numbers a row by its line, after a heading of two lines', () => {
  expect(parseLines([`${HEADER},"Host\nname"`, ROW]).rows).toMatchObject([{ lineNumber: 3 }]);
});

test('names the columns that it does not use', () => {
  expect(parseLines([`${HEADER},Host`, `${ROW},Maya`]).ignoredHeadings).toEqual(['Host']);
});

test('numbers identical rows by their occurrence', () => {
  const { rows } = parseLines([HEADER, ROW, ROW]);

  expect(rows.map((row) => row.occurrenceIndex)).toEqual([0, 1]);
});

test('rejects the second row with the same Id', () => {
  const { rejectedRows } = parseLines([`Id,${HEADER}`, `A1,${ROW}`, `A1,${ROW}`]);

  expect(rejectedRows).toMatchObject([{ lineNumber: 3, reason: 'row-id-repeated' }]);
});

test('rejects a row that an unquoted comma has split', () => {
  const { rejectedRows } = parseLines([`${HEADER},Note`, `${ROW},Bring a pen, please`]);

  expect(rejectedRows).toMatchObject([{ reason: 'row-extra-cells' }]);
});

test('applies one day-or-month order to the whole file', () => {
  const dates = ['05/03/2027', '06/03/2027', '03/07/2027'];

  const { rejectedRows } = parseLines([
    HEADER,
    ...dates.map((date) => ROW.replace('2027-03-05', date)),
  ]);

  expect(rejectedRows).toMatchObject([{ lineNumber: 4, reason: 'row-outside-convention' }]);
});

test('refuses an ambiguous date when no convention dates settle it', () => {
  const lines = [HEADER, ROW.replace('2027-03-05', '05/03/2027')];

  expect(() => parseLines(lines, { timezone: 'UTC' })).toThrow(
    expect.objectContaining({ reason: 'programme-date-order' }),
  );
});
