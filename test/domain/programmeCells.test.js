import Papa from 'papaparse';
import { parseProgramme } from '../../domain/programme/parseProgramme.js';

const CONVENTION = { startDate: '2027-03-05', endDate: '2027-03-07', timezone: 'Europe/Helsinki' };
const CLOCK_CHANGE_CONVENTION = { ...CONVENTION, startDate: '2027-03-27', endDate: '2027-03-28' };
const CELLS = {
  Game: 'Catan',
  Room: 'Hall',
  Date: '2027-03-06',
  Start: '14:30',
  Duration: '90',
  Seats: '4',
};

/** Returns the accepted or rejected row of a file whose one row has `cells` changed. */
function parseCells(cells, convention = CONVENTION) {
  const { rows, rejectedRows } = parseProgramme(Papa.unparse([{ ...CELLS, ...cells }]), convention);
  return rows[0] ?? rejectedRows[0];
}

test.each([
  '6.3.2027',
  '06/03/2027',
  '3/6/2027',
  '3/6/27',
  '2027/03/06',
  '20270306',
  '6 March 2027',
  'March 6th, 2027',
  '06-Mar-27',
  'Sat 6 March',
  '6th of March',
  '6.3.',
  '2027-03-06 00:00:00',
  '46452',
])('reads the date %s', (date) => {
  expect(parseCells({ Date: date }).date).toBe('2027-03-06');
});

test('gives a date without a year the year that fits a convention over New Year', () => {
  const convention = { ...CONVENTION, startDate: '2027-12-30', endDate: '2028-01-02' };

  expect(parseCells({ Date: '1 Jan' }, convention).date).toBe('2028-01-01');
});

test.each([
  ['2:30 PM', '14:30'],
  ['2:30\u202fp.m.', '14:30'],
  ['2pm', '14:00'],
  ['12:00 PM', '12:00'],
  ['12:30 AM', '00:30'],
  ['14.30', '14:30'],
  ['14:30:00', '14:30'],
  ['930', '09:30'],
])('reads the start %s as %s on its calendar date', (text, expectedTime) => {
  expect(parseCells({ Start: text }).startAt).toBe(Date.parse(`2027-03-06T${expectedTime}+02:00`));
});

test.each(['90 min', '90.0', '1:30', '01:30:00', '1 h 30', '1h30m', '1.5 hours', '1,5 h'])(
  'reads the duration %s as 90 minutes',
  (text) => {
    expect(parseCells({ Duration: text }).durationMin).toBe(90);
  },
);

test('reads a Start of 24:00 as midnight on the next date', () => {
  expect(parseCells({ Start: '24:00' })).toMatchObject({ date: '2027-03-07', minuteOfDay: 0 });
});

test('reads an End before the Start as the next date', () => {
  expect(parseCells({ Start: '23:00', Duration: '', End: '01:00' }).durationMin).toBe(120);
});

test('counts elapsed minutes to an End after a daylight-saving change', () => {
  const cells = { Date: '2027-03-28', Start: '02:00', Duration: '', End: '05:00' };

  expect(parseCells(cells, CLOCK_CHANGE_CONVENTION).durationMin).toBe(120);
});

test('rejects a start that a daylight-saving change skips', () => {
  const cells = { Date: '2027-03-28', Start: '03:30' };

  expect(parseCells(cells, CLOCK_CHANGE_CONVENTION).reason).toBe('row-time-skipped');
});

test('reads a BoardGameGeek id from the address of the game', () => {
  const cells = { 'BGG ID': 'https://boardgamegeek.com/boardgame/13/catan' };

  expect(parseCells(cells).gameBggId).toBe(13);
});

test.each([
  [{ Game: '' }, 'row-value-missing', 'Game'],
  [{ Date: '31/02/2027' }, 'row-value-unreadable', 'Date'],
  [{ Date: 'Saturday' }, 'row-value-unreadable', 'Date'],
  [{ Date: 'Fri 6 March' }, 'row-value-unreadable', 'Date'],
  [{ Start: '2' }, 'row-value-unreadable', 'Start'],
  [{ Start: '14.3' }, 'row-value-unreadable', 'Start'],
  [{ Start: '14:30 PM' }, 'row-value-unreadable', 'Start'],
  [{ Duration: '2.30 h' }, 'row-value-unreadable', 'Duration'],
  [{ Seats: '3-4' }, 'row-value-unreadable', 'Seats'],
  [{ Seats: '21' }, 'row-value-out-of-range', 'Seats'],
  [{ Duration: '601' }, 'row-value-out-of-range', 'Duration'],
  [{ End: '17:00' }, 'row-end-conflict', 'End'],
  [{ Date: '2027-03-05', Start: '00:30' }, 'row-outside-convention', 'Date'],
])('rejects %j with %s', (cells, reason, column) => {
  expect(parseCells(cells)).toMatchObject({ lineNumber: 2, reason, details: { column } });
});
