import { screen } from '@testing-library/react-native';
import { useCalendars } from 'expo-localization';
import { formatWeekday } from '../../domain/timeFormat';
import { addDays } from '../../domain/time';
import { backEnd, openApp } from '../support/phone';

/** Opens `tabName` of a Helsinki convention on a phone in Los Angeles, at 21:00 Helsinki time. */
async function openLateGames(tabName, { uses24hourClock }) {
  useCalendars.mockReturnValue([{ timeZone: 'America/Los_Angeles', uses24hourClock }]);
  const convention = await backEnd.createConvention({ timezone: 'Europe/Helsinki' });
  const user = convention.organizer;
  const { getInstant } = convention;
  await backEnd.createTable(convention, { host: user, startAt: getInstant('23:00') });
  await backEnd.createTable(convention, {
    host: user,
    gameTitle: 'Azul',
    startAt: getInstant('00:30'),
  });
  await openApp({
    user,
    path: `/conventions/${convention.id}/${tabName}`,
    now: getInstant('21:00'),
  });
  return convention;
}

test('lists today’s tables across midnight in the convention’s zone', async () => {
  const convention = await openLateGames('tables', { uses24hourClock: true });

  expect(await screen.findByText('23:00–00:30 +1')).toBeOnTheScreen();
  const nextWeekday = formatWeekday(addDays(convention.startDate, 1));
  expect(await screen.findByText(`${nextWeekday} 00:30–02:00`)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Today' })).toBeSelected();
  expect(screen.getByText('Helsinki time')).toBeOnTheScreen();
});

test('shows the schedule in the convention’s zone with the phone’s 12-hour clock', async () => {
  const convention = await openLateGames('schedule', { uses24hourClock: false });

  expect(await screen.findByLabelText(/^Catan, 11:00 PM–12:30 AM \+1/)).toBeOnTheScreen();
  const nextWeekday = formatWeekday(addDays(convention.startDate, 1));
  const azulLabel = new RegExp(`^Azul, ${nextWeekday} 12:30 AM–2:00 AM,`);
  expect(await screen.findByLabelText(azulLabel)).toBeOnTheScreen();
  expect(screen.getByText(/Helsinki time$/)).toBeOnTheScreen();
});
