import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { floorToMinute, MINUTE_MS } from '../../domain/time';
import { pressButton } from '../support/buttons';
import { selectOption, selectTime } from '../support/fields';
import { backEnd, openApp } from '../support/phone';
import {
  expectPlayers,
  openNewTableForm,
  openTableDetail,
  searchGame,
} from '../support/tableScreens';
import { waitUntil } from '../support/waitUntil';

let convention;
let host;

beforeEach(async () => {
  convention = await backEnd.createConvention();
  host = await backEnd.createMember(convention, { displayName: 'Maya' });
});

function listTables() {
  return backEnd.listRecords('tables', { conventionId: convention.id });
}

async function fillRequiredFields() {
  await searchGame('Lighthouse');
  await pressButton('Use “Lighthouse” as the title');
  await selectOption('Room', 'Library');
}

async function saveNewTable() {
  await pressButton(/^Open table/);
  await screen.findByTestId('table-hero');
}

test('shows each invalid field’s message and saves nothing', async () => {
  await openNewTableForm(host, convention, `?day=${convention.endDate}`);
  await selectTime('Starts', 4 * 60 + 30);

  await pressButton(/^Open table/);

  expect(await screen.findByText('Choose a game.')).toBeOnTheScreen();
  expect(screen.getByText('Choose a room.')).toBeOnTheScreen();
  expect(screen.getByText(/within the convention’s days/)).toBeOnTheScreen();
  expect(await listTables()).toEqual([]);
});

test('saves a free-text title with a start after midnight on the next date', async () => {
  await openNewTableForm(host, convention);
  await fillRequiredFields();
  await selectTime('Starts', 30);
  await screen.findByText(/^That’s after midnight/);

  await saveNewTable();

  expect(await listTables()).toMatchObject([
    { gameTitle: 'Lighthouse', gameBggId: null, startAt: convention.getInstant('00:30') },
  ]);
});

test('a game’s suggestion does not replace the seats that the host has set', async () => {
  await openNewTableForm(host, convention);
  await pressButton('Decrease Seats');

  await searchGame('Terraforming');
  await pressButton('Terraforming Mars, 2016');

  expect(await screen.findByLabelText('Duration: 3 h')).toBeOnTheScreen();
  expect(screen.getByLabelText('Seats: 3')).toBeOnTheScreen();
});

test('warns when sign-up has closed', async () => {
  const signupClosesAt = floorToMinute(Date.now()) - MINUTE_MS;
  await backEnd.setFields(`conventions/${convention.id}`, { signupClosesAt });

  await openNewTableForm(host, convention);

  expect(await screen.findByText('Nobody will be able to sign up')).toBeOnTheScreen();
});

test('asks before it discards what was entered', async () => {
  await openNewTableForm(host, convention);
  fireEvent.changeText(await screen.findByLabelText('Note (optional)'), 'Bring snacks');

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByDisplayValue('Bring snacks')).toBeOnTheScreen();
});

async function saveNewTableWithoutReply() {
  const phone = await openNewTableForm(host, convention);
  await fillRequiredFields();
  phone.proxies.functions.setMode('replies-lost');
  await pressButton(/^Open table/);
  await waitUntil(async () => (await listTables()).length > 0);
  phone.proxies.functions.setMode('online');
  await screen.findByText(/^The table was saved after all/);
}

test('a new table whose reply is lost does not overlap itself', async () => {
  await saveNewTableWithoutReply();

  expect(screen.queryByText(/^This overlaps/)).not.toBeOnTheScreen();
});

test('saving again after a lost reply leaves one table with the latest values', async () => {
  await saveNewTableWithoutReply();

  await pressButton('Increase Seats');
  await pressButton(/^Save/);

  await screen.findByTestId('table-hero');
  expect(await listTables()).toMatchObject([{ seats: 5 }]);
});

test('Host again opens a second table with the first one’s values', async () => {
  const fields = { gameTitle: 'Azul', seats: 3, durationMin: 45, note: 'I’ll teach' };
  await openTableDetail(host, await backEnd.createTable(convention, { host, ...fields }));

  await pressButton('Host again');
  await pressButton('Open table · 10:00–10:45');

  await screen.findByText('10:00–10:45');
  expect(await listTables()).toMatchObject([fields, fields]);
});

async function saveTableFromPost() {
  const { postId } = await host.callFunction('createLfgPost', {
    postId: backEnd.createId(),
    conventionId: convention.id,
    gameTitle: 'Root',
    fromAt: convention.getInstant('16:00'),
    toAt: convention.getInstant('19:00'),
    playersWanted: 2,
  });
  await openNewTableForm(host, convention, `?postId=${postId}`);
  await selectOption('Room', 'Library');
  await saveNewTable();
  return postId;
}

test('a table opened from a post takes its values', async () => {
  await saveTableFromPost();

  expect(await listTables()).toMatchObject([
    { gameTitle: 'Root', seats: 3, startAt: convention.getInstant('16:00') },
  ]);
});

test('a table opened from a post closes the post', async () => {
  const postId = await saveTableFromPost();

  expect(await backEnd.getRecord(`lfgPosts/${postId}`)).toMatchObject({ status: 'closed' });
});

test('names who would move before lower seats are saved', async () => {
  const players = await backEnd.createMembers(convention, 3);
  await openTableDetail(host, await backEnd.createTable(convention, { host, seats: 3, players }));
  await pressButton('Edit table');

  await pressButton('Decrease Seats');
  await screen.findByLabelText('Seats: 2');
  await pressButton('Decrease Seats');
  await expectPlayers('seat-moves', ['Player 2', 'Player 3']);
  await pressButton(/^Save/);
  await pressButton('Save and tell them');

  await expectPlayers('reserve-players', ['Player 2', 'Player 3']);
});

test('an edit keeps another person’s change to a different field', async () => {
  const table = await backEnd.createTable(convention, { host });
  await openTableDetail(host, table);
  await pressButton('Edit table');
  fireEvent.changeText(await screen.findByLabelText('Note (optional)'), 'Bring snacks');
  await convention.organizer.callFunction('updateTable', { tableId: table.id, seats: 6 });

  await pressButton(/^Save/);

  await waitFor(async () =>
    expect(await listTables()).toMatchObject([{ note: 'Bring snacks', seats: 6 }]),
  );
});

test('the edit form of a missing table leads to the list', async () => {
  const path = `/conventions/${convention.id}/table/${backEnd.createId()}/edit`;
  await openApp({ user: host, path });

  await pressButton('Browse tables');

  expect(await screen.findByText('No tables yet')).toBeOnTheScreen();
});
