import { screen, within } from '@testing-library/react-native';
import { pressButton } from '../support/buttons';
import { selectOption, selectTime } from '../support/fields';
import { backEnd, openApp } from '../support/phone';
import { searchGame } from '../support/tableScreens';

test('a table for a searched game is listed with its cover and weight', async () => {
  const convention = await backEnd.createConvention();
  const host = await backEnd.createMember(convention);
  await openApp({ user: host, path: `/conventions/${convention.id}/tables` });

  await pressButton('New table');
  await searchGame('Catan');
  await pressButton('Catan, 1995');
  await screen.findByText('3–4 players · Weight 2.3');
  await selectOption('Room', 'Room A');
  await selectTime('Starts', 14 * 60);
  await pressButton('Open table · 14:00–15:30');
  await screen.findByText('Weight 2.3 / 5');
  await pressButton('Back');

  const row = await screen.findByTestId('table-row');
  expect(within(row).getByText('2.3')).toBeOnTheScreen();
  expect(row).toHaveTextContent(/14:00–15:30 · Room A/);
  expect(within(row).getByTestId('cover-image')).toBeOnTheScreen();
  expect(await backEnd.listRecords('tables', { conventionId: convention.id })).toMatchObject([
    { gameBggId: 13, roomId: convention.rooms[0].id, durationMin: 90, seats: 4, weight: 2.28 },
  ]);
});
