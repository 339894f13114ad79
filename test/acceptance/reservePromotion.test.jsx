import { screen } from '@testing-library/react-native';
import { pressButton } from '../support/buttons';
import { backEnd } from '../support/phone';
import { openAppWithPush } from '../support/pushPhone';

test('the reserve becomes seated and receives a push when a seated player leaves', async () => {
  const convention = await backEnd.createConvention();
  const seatedPlayer = await backEnd.createMember(convention);
  const reservePlayer = await backEnd.createMember(convention, { pushNewTables: false });
  const table = await backEnd.createTable(convention, {
    seats: 1,
    players: [seatedPlayer, reservePlayer],
  });
  const phone = await openAppWithPush({
    user: reservePlayer,
    path: `/conventions/${convention.id}/schedule`,
  });
  await screen.findByText('Reserve #1');

  await seatedPlayer.callFunction('leaveTable', { tableId: table.id });

  await pressButton(/You got a seat at Catan/);
  expect(await screen.findByText('You have a seat.')).toBeOnTheScreen();
  const { receivedPushes } = phone.services.pushService.state;
  expect(receivedPushes.filter(({ data }) => data.type === 'promoted')).toHaveLength(1);
});
