import { listGamesByReserve, listSeatsPerHour, summarizeSeats } from '../../domain/overview.js';

function buildTable(fields) {
  return {
    gameBggId: null,
    gameTitle: 'Azul',
    thumbUrl: null,
    seats: 4,
    seatedCount: 0,
    reserveCount: 0,
    ...fields,
  };
}

describe('summarizeSeats', () => {
  test('sums seats, seated players and reserves', () => {
    const tables = [buildTable({ seatedCount: 4, reserveCount: 2 }), buildTable({ seats: 6 })];

    expect(summarizeSeats(tables)).toEqual({ seatCount: 10, seatedCount: 4, reserveCount: 2 });
  });
});

describe('listGamesByReserve', () => {
  test('returns the longest reserve lists first, up to maxCount', () => {
    const tables = [
      buildTable({ gameTitle: 'Azul', reserveCount: 1 }),
      buildTable({ gameTitle: 'Brass', reserveCount: 5 }),
      buildTable({ gameTitle: 'Catan', reserveCount: 3 }),
    ];

    expect(listGamesByReserve(tables, 2).map((game) => game.gameTitle)).toEqual(['Brass', 'Catan']);
  });

  test('sums the tables of one title, ignoring case and accents', () => {
    const tables = [
      buildTable({ gameTitle: 'Orléans', reserveCount: 2 }),
      buildTable({ gameTitle: 'orleans', reserveCount: 1 }),
    ];

    expect(listGamesByReserve(tables, 5)).toMatchObject([{ tableCount: 2, reserveCount: 3 }]);
  });

  test('separates linked games that share a title', () => {
    const tables = [1, 2].map((gameBggId) => buildTable({ gameBggId, reserveCount: 1 }));

    expect(listGamesByReserve(tables, 5)).toHaveLength(2);
  });

  test('omits games with an empty reserve', () => {
    expect(listGamesByReserve([buildTable()], 5)).toEqual([]);
  });
});

describe('listSeatsPerHour', () => {
  test('counts each table in the hour of its start, and keeps the hours between', () => {
    const tables = [
      buildTable({ startAt: Date.parse('2027-03-13T10:00+05:30'), seatedCount: 1 }),
      buildTable({ startAt: Date.parse('2027-03-13T10:59+05:30'), seatedCount: 4 }),
      buildTable({ startAt: Date.parse('2027-03-13T12:30+05:30') }),
    ];

    expect(listSeatsPerHour(tables, '2027-03-13', 'Asia/Kolkata')).toEqual([
      { startAt: Date.parse('2027-03-13T10:00+05:30'), seatCount: 8, freeSeatCount: 3 },
      { startAt: Date.parse('2027-03-13T11:00+05:30'), seatCount: 0, freeSeatCount: 0 },
      { startAt: Date.parse('2027-03-13T12:00+05:30'), seatCount: 4, freeSeatCount: 4 },
    ]);
  });

  test('assigns a table after midnight to the convention day before', () => {
    const tables = [buildTable({ startAt: Date.parse('2027-03-14T00:30+02:00') })];

    expect(listSeatsPerHour(tables, '2027-03-13', 'Europe/Helsinki')).toHaveLength(1);
    expect(listSeatsPerHour(tables, '2027-03-14', 'Europe/Helsinki')).toEqual([]);
  });

  test('has no entry for the hour that a daylight-saving change skips', () => {
    const tables = ['2027-03-28T02:00+02:00', '2027-03-28T04:00+03:00'].map((time) =>
      buildTable({ startAt: Date.parse(time) }),
    );

    expect(listSeatsPerHour(tables, '2027-03-27', 'Europe/Helsinki')).toHaveLength(2);
  });
});
