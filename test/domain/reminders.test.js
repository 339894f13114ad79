import times from 'lodash/times.js';
import { buildReminders } from '../../domain/reminders.js';
import { HOUR_MS, MINUTE_MS } from '../../domain/time.js';

const NOW = Date.parse('2027-03-13T12:00+02:00');
const TIME_SETTINGS = { uses24HourClock: true, timezone: 'Europe/Helsinki' };

function createGame(tableId, startAt) {
  const location = { roomName: 'Library', timezone: 'Europe/Helsinki' };
  return {
    conventionId: 'con',
    tableId,
    gameTitle: 'Catan',
    startAt,
    durationMin: 90,
    ...location,
  };
}

test('a reminder fires 15 minutes before its game and opens the table', () => {
  const startAt = NOW + 2 * HOUR_MS;

  expect(buildReminders([createGame('catan', startAt)], TIME_SETTINGS, NOW)).toEqual([
    {
      id: 'catan',
      fireAt: startAt - 15 * MINUTE_MS,
      title: 'Catan starts soon',
      body: 'Sat 13 March, 14:00–15:30 · Library',
      data: { type: 'reminder', tableId: 'catan', path: '/conventions/con/table/catan' },
    },
  ]);
});

test('a reminder whose time has come is not scheduled again', () => {
  const games = [createGame('catan', NOW + 15 * MINUTE_MS)];

  expect(buildReminders(games, TIME_SETTINGS, NOW)).toEqual([]);
});

test('keeps the 64 earliest reminders', () => {
  const games = times(70, (index) => createGame(`${index}`, NOW + (index + 1) * HOUR_MS)).reverse();

  const reminders = buildReminders(games, TIME_SETTINGS, NOW);

  expect(reminders.map(({ id }) => id)).toEqual(times(64, String));
});
