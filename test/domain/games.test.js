import {
  formatPlayerRange,
  getWeightLabel,
  isCacheFresh,
  suggestTableFields,
} from '../../domain/games.js';

test('a cached entry becomes stale after 7 days', () => {
  const sevenDaysMs = 7 * 24 * 3_600_000;

  expect(isCacheFresh({ fetchedAt: 0 }, sevenDaysMs - 1)).toBe(true);
  expect(isCacheFresh({ fetchedAt: 0 }, sevenDaysMs)).toBe(false);
});

test.each([
  [1, 'Light'],
  [2.28, 'Medium light'],
  [3.87, 'Medium heavy'],
  [5, 'Heavy'],
])('labels weight %d as %s', (weight, expectedLabel) => {
  expect(getWeightLabel(weight)).toBe(expectedLabel);
});

test.each([
  [3, 4, '3–4 players'],
  [2, 2, '2 players'],
  [1, 1, '1 player'],
  [null, 6, '6 players'],
  [null, null, null],
])('formats %p to %p players as %p', (minPlayers, maxPlayers, expectedText) => {
  expect(formatPlayerRange({ minPlayers, maxPlayers })).toBe(expectedText);
});

describe('suggestTableFields', () => {
  test('suggests the largest player count and rounds the playing time up', () => {
    expect(suggestTableFields({ maxPlayers: 5, playingTimeMin: 115 })).toEqual({
      seats: 5,
      durationMin: 120,
    });
  });

  test('stays within the limits of a table', () => {
    expect(suggestTableFields({ maxPlayers: 99, playingTimeMin: 1200 })).toEqual({
      seats: 20,
      durationMin: 600,
    });
  });

  test('suggests nothing for unknown values', () => {
    expect(suggestTableFields({ maxPlayers: null, playingTimeMin: null })).toEqual({});
  });
});
