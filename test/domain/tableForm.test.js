import {
  doesEditUnseatPlayers,
  getChangedFields,
  getNewTableValues,
  getNoSignupReason,
  getTableValues,
} from '../../domain/tableForm.js';
import { buildTable, CONVENTION, getInstant, ROOMS } from '../support/tableRows.js';

function getValues(options) {
  const now = getInstant('13:20');
  return getNewTableValues({ convention: CONVENTION, rooms: ROOMS, now, ...options });
}

describe('getNewTableValues', () => {
  test('starts today on the first quarter hour that is at least 15 minutes away', () => {
    expect(getValues().startAt).toBe(getInstant('13:45'));
  });

  test('starts in the morning of a later day', () => {
    expect(getValues({ day: '2027-03-14' }).startAt).toBe(getInstant('10:00', '2027-03-14'));
  });

  test.each(['2027-03-11', '2027-04-01', 'not-a-date'])('ignores the requested day %s', (day) => {
    expect(getValues({ day }).startAt).toBe(getInstant('13:45'));
  });

  test('leaves the room empty when there are several', () => {
    expect(getValues().roomId).toBeNull();
  });

  test('chooses the only room', () => {
    expect(getValues({ rooms: [ROOMS[1]] }).roomId).toBe('library');
  });

  test('does not copy a room that has been deleted', () => {
    const sourceTable = buildTable('Azul', { roomId: 'deleted' });

    expect(getValues({ sourceTable })).toMatchObject({ gameTitle: 'Azul', roomId: null });
  });

  test('does not start in the past for a post whose window has begun', () => {
    const post = { gameTitle: null, fromAt: getInstant('12:00'), playersWanted: 2, note: null };

    expect(getValues({ post })).toMatchObject({ startAt: getInstant('13:45'), seats: 3 });
  });
});

describe('getChangedFields', () => {
  const initialValues = getTableValues(buildTable('Coup', { gameBggId: 1653 }));

  test('returns only the changed fields', () => {
    expect(getChangedFields(initialValues, { ...initialValues, seats: 5 })).toEqual({ seats: 5 });
  });

  test('returns a game’s id and title together', () => {
    expect(getChangedFields(initialValues, { ...initialValues, gameBggId: 131357 })).toEqual({
      gameBggId: 131357,
      gameTitle: 'Coup',
    });
  });
});

test.each([
  [{ seats: 3 }, false],
  [{ seats: 2 }, true],
  [{ hostPlays: true }, false],
  [{ seats: 3, hostPlays: true }, true],
])('with 3 of 4 seats taken, the edit %j unseats a player: %s', (changes, expectedResult) => {
  const storedTable = buildTable('Azul', { seats: 4, seatedCount: 3, hostPlays: false });

  expect(doesEditUnseatPlayers(storedTable, { ...storedTable, ...changes })).toBe(expectedResult);
});

test.each([
  { opens: '09:00', closes: '20:00', start: '14:00', expectedReason: null },
  { opens: '13:00', closes: '20:00', start: '14:00', expectedReason: null },
  { opens: '09:00', closes: '13:00', start: '14:00', expectedReason: null },
  { opens: '09:00', closes: '12:00', start: '14:00', expectedReason: 'signup-closed' },
  { opens: '14:00', closes: '20:00', start: '14:00', expectedReason: 'signup-not-open' },
  { opens: '09:00', closes: '20:00', start: '12:00', expectedReason: 'table-started' },
])(
  'at 12:00, a window of $opens–$closes and a start at $start give $expectedReason',
  ({ opens, closes, start, expectedReason }) => {
    const convention = { signupOpensAt: getInstant(opens), signupClosesAt: getInstant(closes) };

    expect(getNoSignupReason(convention, getInstant(start), getInstant('12:00'))).toBe(
      expectedReason,
    );
  },
);
