import { screen, within } from '@testing-library/react-native';
import { backEnd, openApp } from '../support/phone';

test('shows the overlap badge on both of two overlapping seated entries', async () => {
  const convention = await backEnd.createConvention();
  const player = await backEnd.createMember(convention);
  for (const [gameTitle, time, durationMin] of [
    ['Catan', '14:00', 90],
    ['Wingspan', '15:00', 60],
    ['Azul', '16:00', 45],
  ]) {
    const startAt = convention.getInstant(time);
    await backEnd.createTable(convention, { gameTitle, startAt, durationMin, players: [player] });
  }

  await openApp({ user: player, path: `/conventions/${convention.id}/schedule` });

  const catan = await screen.findByRole('button', { name: /^Catan, 14:00–15:30/ });
  const wingspan = await screen.findByRole('button', { name: /^Wingspan, 15:00–16:00/ });
  const azul = await screen.findByRole('button', { name: /^Azul, 16:00–16:45/ });
  expect(within(catan).getByText('Overlap')).toBeOnTheScreen();
  expect(within(wingspan).getByText('Overlap')).toBeOnTheScreen();
  expect(within(azul).queryByText('Overlap')).not.toBeOnTheScreen();
});
