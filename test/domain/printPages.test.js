import times from 'lodash/times.js';
import { renderSVG } from 'uqr';
import { PALETTE } from '../../constants/palette.mjs';
import { renderPoster } from '../../domain/print/poster.js';
import { renderRoomSheets } from '../../domain/print/roomSheets.js';
import { createTimeFormatter } from '../../domain/timeFormat.js';

const MARKUP = '<img src=x> "Q&A"';
const ESCAPED_MARKUP = '&lt;img src=x&gt; &quot;Q&amp;A&quot;';
const CONVENTION = {
  id: 'con',
  name: 'Harbor Con',
  startDate: '2027-03-12',
  endDate: '2027-03-14',
  joinCode: 'K7P2QX',
};
const TABLE = {
  id: 'catan',
  gameTitle: 'Catan',
  startAt: Date.parse('2027-03-13T14:00+02:00'),
  durationMin: 90,
  seats: 4,
  hostName: 'Maya',
  seatedNames: ['Tomasz'],
  reserveNames: [],
};

jest.mock('uqr', () => ({ renderSVG: jest.fn((link) => `<svg>${link}</svg>`) }));

function renderSheet(tableFields, { roomName = 'Library', convention = CONVENTION } = {}) {
  const content = {
    convention,
    day: '2027-03-13',
    sheets: [{ roomName, tables: [{ ...TABLE, ...tableFields }] }],
    timeFormatter: createTimeFormatter({ timezone: 'Europe/Helsinki', uses24HourClock: true }),
    now: TABLE.startAt,
  };
  return renderRoomSheets(content, PALETTE.light);
}

test('the poster’s QR code is the invitation link', () => {
  renderPoster(CONVENTION, PALETTE.light);

  expect(renderSVG).toHaveBeenLastCalledWith('tablecall://join/K7P2QX', expect.anything());
});

test('the poster keeps the convention’s name as text', () => {
  const html = renderPoster({ ...CONVENTION, name: MARKUP }, PALETTE.light);

  expect(html).toContain(ESCAPED_MARKUP);
  expect(html).not.toContain('<img');
});

test('a sheet keeps every name and title as text', () => {
  const html = renderSheet(
    { gameTitle: MARKUP, hostName: MARKUP, seatedNames: [MARKUP], reserveNames: [MARKUP] },
    { roomName: MARKUP, convention: { ...CONVENTION, name: MARKUP } },
  );

  expect(html).toContain(ESCAPED_MARKUP);
  expect(html).not.toContain('<img');
});

test('a sheet links to each table and does not carry the join code', () => {
  const html = renderSheet();

  expect(html).toContain('<svg>tablecall://conventions/con/table/catan</svg>');
  expect(html).not.toContain('K7P2QX');
});

test('a sheet shows a table’s time in the convention’s zone', () => {
  expect(renderSheet()).toContain('14:00–15:30');
});

test('a sheet has a line for every seat, taken or free', () => {
  expect(renderSheet({ seats: 20 }).match(/<li>/g)).toHaveLength(20);
});

test('a sheet counts the reserve beyond the first ten names', () => {
  expect(renderSheet({ reserveNames: times(13, String) })).toContain(' and 3 more');
});
