import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { pressButton } from '../support/buttons';
import { backEnd, openApp } from '../support/phone';

jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((directory, name) => ({
    uri: `${directory}/${name}`,
    create: jest.fn(),
    write: jest.fn(),
  })),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

/** Seats a player at Catan (14:00–15:30) and Root (17:00–18:30). */
async function createSchedule() {
  const convention = await backEnd.createConvention();
  const player = await backEnd.createMember(convention);
  const startAt = convention.getInstant('17:00');
  await backEnd.createTable(convention, { players: [player] });
  await backEnd.createTable(convention, { gameTitle: 'Root', startAt, players: [player] });
  return { convention, player };
}

function openSchedule({ convention, player }, time = '13:20') {
  const path = `/conventions/${convention.id}/schedule`;
  return openApp({ user: player, path, now: convention.getInstant(time) });
}

test('leads from an empty schedule to the tables', async () => {
  const convention = await backEnd.createConvention();
  await openSchedule({ convention, player: convention.organizer });
  await screen.findByText('No games yet — browse tables.');

  await pressButton('Browse tables');

  expect(await screen.findByText('No tables yet')).toBeOnTheScreen();
});

test('counts down to the next game', async () => {
  await openSchedule(await createSchedule());

  expect(await screen.findByText('Next up, in 40 min')).toBeOnTheScreen();
  expect(screen.getByText('Catan · Room A')).toBeOnTheScreen();
});

test('stays readable after a restart without a connection', async () => {
  const schedule = await createSchedule();
  const phone = await openSchedule(schedule);
  await screen.findByRole('button', { name: /^Root/ });
  await phone.closeApp();
  phone.setNetworkMode('offline');

  await phone.openApp({ path: `/conventions/${schedule.convention.id}/schedule` });

  expect(await screen.findByRole('button', { name: /^Root.*Seated$/ })).toBeOnTheScreen();
});

test('keeps games that have ended one tap away', async () => {
  await openSchedule(await createSchedule(), '16:00');

  await pressButton('Show 1 earlier game');

  expect(await screen.findByRole('button', { name: /^Catan.*Finished$/ })).toBeOnTheScreen();
});

test('opens the tables that fit a gap, replacing an earlier search, each time it is tapped', async () => {
  const schedule = await createSchedule();
  const startAt = schedule.convention.getInstant('15:30');
  await backEnd.createTable(schedule.convention, { gameTitle: 'Azul', startAt });
  await openSchedule(schedule);
  await pressButton('Free for 1 h 30, 1 table fits');
  fireEvent.changeText(await screen.findByLabelText('Search games'), 'catan');
  await screen.findByText('No tables match');
  fireEvent.press(screen.getByRole('tab', { name: 'My Schedule' }));

  await pressButton('Free for 1 h 30, 1 table fits');

  expect(await screen.findByTestId('table-row')).toHaveAccessibleName(/^Azul/);
});

test('shares the schedule as a calendar file', async () => {
  await openSchedule(await createSchedule());

  await pressButton('Export to calendar');

  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const file = File.mock.results.at(-1).value;
  expect(file.write).toHaveBeenCalledWith(expect.stringContaining('SUMMARY:Root'));
  expect(shareAsync).toHaveBeenLastCalledWith(
    file.uri,
    expect.objectContaining({ mimeType: 'text/calendar' }),
  );
});

test('says so when the export fails', async () => {
  shareAsync.mockRejectedValueOnce(new Error('No activity handles text/calendar'));
  await openSchedule(await createSchedule());

  await pressButton('Export to calendar');

  expect(await screen.findByText('Couldn’t export your schedule. Try again.')).toBeOnTheScreen();
});
