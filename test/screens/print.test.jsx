import { screen, waitFor } from '@testing-library/react-native';
import { printAsync } from 'expo-print';
import { pressButton } from '../support/buttons';
import { selectOption } from '../support/fields';
import { backEnd, openApp } from '../support/phone';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));

let convention;

beforeEach(async () => {
  printAsync.mockReset();
  convention = await backEnd.createConvention();
});

function openPrintScreen() {
  return openApp({ user: convention.organizer, path: `/conventions/${convention.id}/admin/print` });
}

async function printRoomSheet(roomName) {
  await openPrintScreen();
  await selectOption('Room', roomName);
  await pressButton('Print room sheets');
}

test('an organizer prints the sheet of a room with its players', async () => {
  const player = await backEnd.createMember(convention, { displayName: 'Tomasz' });
  await backEnd.createTable(convention, { players: [player] });

  await printRoomSheet('Room A');

  await waitFor(() => expect(printAsync).toHaveBeenCalledTimes(1));
  expect(printAsync.mock.lastCall[0].html).toContain('Tomasz');
});

test('an organizer is told when a room has no tables to print', async () => {
  await backEnd.createTable(convention);

  await printRoomSheet('Library');

  expect(await screen.findByText(/There are no tables to print/)).toBeOnTheScreen();
});

test('an organizer prints the poster', async () => {
  await openPrintScreen();

  await pressButton('Print poster');

  await waitFor(() => expect(printAsync).toHaveBeenCalledTimes(1));
  expect(printAsync.mock.lastCall[0].html).toContain('You’re invited to');
});

test('an organizer is told when printing fails', async () => {
  printAsync.mockRejectedValue(new Error('no paper'));
  await openPrintScreen();

  await pressButton('Print poster');

  expect(await screen.findByText(/We couldn’t print that/)).toBeOnTheScreen();
});
