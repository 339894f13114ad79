import { formatTimezoneDetail, searchTimezones } from '../../domain/timezones.js';

test.each([
  ['new york', 'America/New_York'],
  ['São P', 'America/Sao_Paulo'],
  ['Europe/Helsinki', 'Europe/Helsinki'],
  ['utc', 'UTC'],
])('finds %j', (searchText, expectedTimezone) => {
  expect(searchTimezones(searchText)).toEqual([expectedTimezone]);
});

test('lists cities that start with the text before other matches', () => {
  expect(searchTimezones('rig')).toEqual(['Europe/Riga', 'America/Marigot']);
});

test.each(['EST', 'Australia/ACT', 'Etc/GMT+2'])('omits the alias %s', (alias) => {
  expect(searchTimezones('')).not.toContain(alias);
});

test('shows the offset that applies at the given instant', () => {
  expect(formatTimezoneDetail('Europe/Helsinki', Date.parse('2027-07-01'))).toBe(
    'Europe · UTC+03:00',
  );
});
