import { screen } from '@testing-library/react-native';
import { pressButton } from '../support/buttons';
import { backEnd } from '../support/phone';
import { expectPlayers, openTableDetail, pressEnabledButton } from '../support/tableScreens';

test('the fourth player at a 4-seat table whose host plays is first in reserve', async () => {
  const convention = await backEnd.createConvention();
  const players = await backEnd.createMembers(convention, 3);
  const table = await backEnd.createTable(convention, { seats: 4, hostPlays: true, players });
  const user = await backEnd.createMember(convention);
  await openTableDetail(user, table);

  await pressEnabledButton('Join reserve');
  await pressButton('Join the reserve');

  expect(await screen.findByText('You’re #1 in reserve.')).toBeOnTheScreen();
  expect(screen.getByText('Full')).toBeOnTheScreen();
  await expectPlayers('seated-players', ['Maya', 'Player 1', 'Player 2', 'Player 3']);
  await expectPlayers('reserve-players', ['Sam']);
});
