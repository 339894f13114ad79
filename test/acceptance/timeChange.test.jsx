import { screen } from '@testing-library/react-native';
import { pressButton } from '../support/buttons';
import { selectTime } from '../support/fields';
import { backEnd, openApp } from '../support/phone';
import { openAppWithPush } from '../support/pushPhone';

test('a seated player gets a "my games" push and the new time when the host moves the table', async () => {
  const convention = await backEnd.createConvention();
  const player = await backEnd.createMember(convention, { pushNewTables: false });
  const table = await backEnd.createTable(convention, { players: [player] });
  const conventionPath = `/conventions/${convention.id}`;
  const playerPhone = await openAppWithPush({ user: player, path: `${conventionPath}/schedule` });
  await screen.findByText('14:00');
  await playerPhone.closeApp();

  const hostPhone = await openApp({
    user: table.host,
    path: `${conventionPath}/table/${table.id}`,
  });
  await pressButton('Edit table');
  await selectTime('Starts', 16 * 60);
  await pressButton(/^Save/);
  await screen.findByRole('button', { name: 'Edit table' });
  await hostPhone.closeApp();

  await playerPhone.openApp({ path: `${conventionPath}/schedule` });
  expect(await screen.findByText('Catan moved to 16:00')).toBeOnTheScreen();
  expect(await screen.findByText('16:00')).toBeOnTheScreen();
  expect(screen.queryByText('14:00')).not.toBeOnTheScreen();
});
