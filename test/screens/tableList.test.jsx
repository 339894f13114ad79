import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as tableIndex from '../../domain/tableIndex';
import * as timeFormatterHooks from '../../hooks/useTimeFormatter';
import { pressButton } from '../support/buttons';
import { selectOption } from '../support/fields';
import { backEnd, openApp } from '../support/phone';

/** Creates Catan (14:00, the player's seat), Orléans (15:00) and Azul (17:00, Library). */
async function createProgramme() {
  const convention = await backEnd.createConvention();
  const player = await backEnd.createMember(convention);
  const { getInstant, rooms, organizer: host } = convention;
  await backEnd.createTable(convention, { host, players: [player] });
  const orleans = await backEnd.createTable(convention, {
    host,
    gameTitle: 'Orléans',
    startAt: getInstant('15:00'),
  });
  await backEnd.createTable(convention, {
    host,
    gameTitle: 'Azul',
    startAt: getInstant('17:00'),
    roomId: rooms[1].id,
  });
  return { convention, player, orleans };
}

async function openTables({ convention, player }, now) {
  const phone = await openApp({ user: player, path: `/conventions/${convention.id}/tables`, now });
  await screen.findByText('Azul');
  return phone;
}

function expectTitles(expectedTitles) {
  return waitFor(() => {
    const titles = screen
      .getAllByTestId('table-row')
      .map((row) => row.props.accessibilityLabel.split(',')[0]);
    expect(titles.sort()).toEqual(expectedTitles);
  });
}

test('shows a table’s time, room, seats and the user’s own status', async () => {
  await openTables(await createProgramme());

  expect(
    await screen.findByRole('button', {
      name: 'Catan, 14:00–15:30, Room A, You’re in, 1 of 4 seats taken',
    }),
  ).toBeOnTheScreen();
});

test('narrows the list and its count as the user types', async () => {
  await openTables(await createProgramme());

  fireEvent.changeText(screen.getByLabelText('Search games'), 'ORLEANS');

  await expectTitles(['Orléans']);
  expect(screen.getByText('1 table found')).toBeOnTheScreen();
});

test('does not index the tables again on a keystroke', async () => {
  const getTableIndexer = jest.spyOn(tableIndex, 'getTableIndexer');
  await openTables(await createProgramme());
  const initialCallCount = getTableIndexer.mock.calls.length;

  fireEvent.changeText(screen.getByLabelText('Search games'), 'azul');

  await expectTitles(['Azul']);
  expect(initialCallCount).toBeGreaterThan(0);
  expect(getTableIndexer).toHaveBeenCalledTimes(initialCallCount);
  getTableIndexer.mockRestore();
});

test('offers the other days when a search matches only there', async () => {
  const programme = await createProgramme();
  const startAt = programme.convention.getInstant('14:00', 1);
  await backEnd.createTable(programme.convention, { gameTitle: 'Root', startAt });
  await openTables(programme);

  fireEvent.changeText(screen.getByLabelText('Search games'), 'root');
  await pressButton('Show 1 table on other days');

  await expectTitles(['Root']);
});

test('filters by room in the sheet, with a live count', async () => {
  await openTables(await createProgramme());

  await pressButton('Filters');
  await selectOption('Room', 'Library');
  await pressButton('Show 1 table');

  await expectTitles(['Azul']);
});

test('leaves only the tables that fit the user’s schedule', async () => {
  await openTables(await createProgramme());

  await pressButton('Fits my schedule');

  await expectTitles(['Azul']);
});

test('groups by time with a section for tables that start soon', async () => {
  const programme = await createProgramme();
  await openTables(programme, programme.convention.getInstant('13:45'));

  fireEvent.press(screen.getByRole('radio', { name: 'By time' }));

  expect(await screen.findByRole('header', { name: 'Starting soon' })).toBeOnTheScreen();
  expect(await screen.findByRole('header', { name: '17:00' })).toBeOnTheScreen();
});

test('moves a table out of the way when it finishes', async () => {
  const programme = await createProgramme();
  const phone = await openTables(programme, programme.convention.getInstant('15:29'));

  phone.clock.setNow(programme.convention.getInstant('15:30'));

  await expectTitles(['Azul', 'Orléans']);
  expect(screen.getByRole('button', { name: 'Show 1 finished or cancelled' })).toBeOnTheScreen();
});

test('renders only the changed row again when a seat is taken', async () => {
  const programme = await createProgramme();
  const otherPlayer = await backEnd.createMember(programme.convention);
  await openTables(programme, programme.convention.getInstant('09:00'));
  await screen.findByText('You’re in');
  // Every render of a row or a section header calls this hook once.
  const useTimeFormatter = jest.spyOn(timeFormatterHooks, 'useTimeFormatter');

  await otherPlayer.callFunction('signUpForTable', { tableId: programme.orleans.id });

  await screen.findByRole('button', { name: /^Orléans.*1 of 4 seats taken/ });
  expect(useTimeFormatter).toHaveBeenCalledTimes(1);
  useTimeFormatter.mockRestore();
});
