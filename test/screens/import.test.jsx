import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { pressButton } from '../support/buttons';
import { backEnd, openApp } from '../support/phone';

async function chooseFile(convention, lines, byteCount = 100) {
  const file = { name: 'programme.csv', byteCount, readText: async () => lines.join('\n') };
  const phone = await openApp({
    user: convention.organizer,
    path: `/conventions/${convention.id}/admin/import`,
    services: { pickTextFile: async () => file },
  });
  await pressButton('Choose a CSV file');
  return phone;
}

function listProgrammeLines({ startDate }) {
  return [
    'Game;Room;Date;Start;Duration;Seats',
    `Catan;Room A;${startDate};2:30 PM;90;4`,
    `Azul;Attic;${startDate};16:00;45;4`,
    `Werewolf;Attic;${startDate};20:00;60;30`,
  ];
}

test('previews the new tables and rooms', async () => {
  const convention = await backEnd.createConvention();

  await chooseFile(convention, listProgrammeLines(convention));

  expect(await screen.findByText('2 new tables')).toBeOnTheScreen();
  expect(screen.getByText('1 new room')).toBeOnTheScreen();
});

test('previews a rejected row with its line and cause', async () => {
  const convention = await backEnd.createConvention();

  await chooseFile(convention, listProgrammeLines(convention));

  expect(await screen.findByText('Line 4')).toBeOnTheScreen();
  expect(screen.getByText('It has 30 seats. A table can have 1 to 20.')).toBeOnTheScreen();
});

test('returns to the file choice from a file with nothing to import', async () => {
  const convention = await backEnd.createConvention();
  const lines = listProgrammeLines(convention);
  await chooseFile(convention, [lines[0], lines.at(-1)]);
  await screen.findByText('This file has nothing new to import.');

  await pressButton('Done');

  expect(await screen.findByRole('button', { name: 'Choose a CSV file' })).toBeOnTheScreen();
});

test('stays on a running import when the user goes back', async () => {
  const convention = await backEnd.createConvention();
  const phone = await chooseFile(convention, listProgrammeLines(convention));
  await screen.findByText('2 new tables');
  phone.setNetworkMode('stalled');
  await pressButton('Import 2 tables');
  await screen.findByRole('progressbar', { name: 'Importing' });

  act(() => router.back());

  expect(screen.getByRole('header', { name: 'Preview' })).toBeOnTheScreen();
});

test('undoes an import from the list of earlier imports', async () => {
  const convention = await backEnd.createConvention();
  await chooseFile(convention, listProgrammeLines(convention));
  await pressButton('Import 2 tables');
  await screen.findByText('2 tables added.');
  await pressButton('Done');

  await pressButton('Undo import');
  await pressButton('Withdraw 2 tables');

  expect(await screen.findByText('2 tables withdrawn.')).toBeOnTheScreen();
});

test('refuses a file over 5 MB', async () => {
  const convention = await backEnd.createConvention();

  await chooseFile(convention, [], 6_000_000);

  expect(await screen.findByText(/larger than 5 MB/)).toBeOnTheScreen();
});
