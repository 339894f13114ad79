import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../support/buttons';
import { backEnd } from '../support/phone';
import { expectPlayers, openTableDetail } from '../support/tableScreens';

let convention;

beforeEach(async () => {
  convention = await backEnd.createConvention();
});

async function seatGuest(guestName) {
  await pressButton('Seat a walk-in');
  await pressButton('A guest without the app');
  fireEvent.changeText(await screen.findByLabelText('Guest’s name'), guestName);
  await pressButton('Seat this guest');
}

async function openAsSeatedPlayer() {
  const host = await backEnd.createMember(convention, {
    displayName: 'Maya',
    contactNote: 'Red hat',
  });
  const players = await backEnd.createMembers(convention, 2);
  await openTableDetail(players[0], await backEnd.createTable(convention, { host, players }));
  await expectPlayers('seated-players', ['Maya', 'Player 1', 'Player 2']);
}

test('a seated player cannot cancel the table', async () => {
  await openAsSeatedPlayer();

  expect(screen.queryByRole('button', { name: /Cancel table/ })).not.toBeOnTheScreen();
});

test('a seated player can neither contact nor manage another player', async () => {
  await openAsSeatedPlayer();

  await pressButton(/Player 2/);

  await screen.findByRole('button', { name: 'Report' });
  expect(screen.queryByText(/^(Contact note|Remove from|Make them)/)).not.toBeOnTheScreen();
});

test('a seated player reads the host’s contact note', async () => {
  await openAsSeatedPlayer();

  await pressButton(/Maya/);

  expect(await screen.findByText('Red hat')).toBeOnTheScreen();
});

async function removeSeatedPlayer() {
  const players = await backEnd.createMembers(convention, 2);
  const table = await backEnd.createTable(convention, { seats: 1, players });
  await openTableDetail(table.host, table);

  await pressButton(/Player 1/);
  await pressButton('Remove from this table');
  await pressButton('Remove');
}

test('removing a player gives their seat to the first reserve', async () => {
  await removeSeatedPlayer();

  await expectPlayers('seated-players', ['Maya', 'Player 2']);
});

test('the host allows a removed player back', async () => {
  await removeSeatedPlayer();

  await pressButton('Allow Player 1 to sign up again');

  await waitFor(() => expect(screen.queryByText('Removed')).not.toBeOnTheScreen());
});

test('the host seats two guests, one after the other', async () => {
  const table = await backEnd.createTable(convention);
  await openTableDetail(table.host, table);

  await seatGuest('Robin');
  await waitFor(() => expect(screen.queryByText('Seat a guest')).not.toBeOnTheScreen());
  await seatGuest('Kit');

  await expectPlayers('seated-players', ['Maya', 'Robin', 'Kit']);
});

test('the host seats a member', async () => {
  await backEnd.createMember(convention);
  const table = await backEnd.createTable(convention);
  await openTableDetail(table.host, table);

  await pressButton('Seat a walk-in');
  await pressButton(/Sam/);
  await pressButton('Seat them');

  await expectPlayers('seated-players', ['Maya', 'Sam']);
});

test('the host hands the table to a seated player', async () => {
  const players = await backEnd.createMembers(convention, 1);
  const table = await backEnd.createTable(convention, { players });
  await openTableDetail(table.host, table);

  await pressButton(/Player 1/);
  await pressButton('Make them the host');
  await pressButton('Hand over');

  expect(await screen.findByText('Hosted by Player 1')).toBeOnTheScreen();
  expect(screen.queryByText('Manage this table')).not.toBeOnTheScreen();
});

test('an organizer gives a table without a host to a member', async () => {
  const table = await backEnd.createTable(convention);
  await backEnd.setTableFields(table.id, { hostId: null });
  await openTableDetail(convention.organizer, table);
  await screen.findByText('Run by the organizers');

  await pressButton('Choose a host');
  await pressButton(/Maya/);
  await pressButton('Hand over');

  expect(await screen.findByText('Hosted by Maya')).toBeOnTheScreen();
});

test.each(['Edit table', 'Cancel table'])('offers "%s" to an organizer', async (name) => {
  await openTableDetail(convention.organizer, await backEnd.createTable(convention));

  expect(await screen.findByRole('button', { name })).toBeEnabled();
});

async function cancelTableAsHost() {
  const players = await backEnd.createMembers(convention, 1);
  const table = await backEnd.createTable(convention, { players });
  await openTableDetail(table.host, table);

  await pressButton('Cancel table');
  await pressButton('Cancel the table');
  await screen.findByText('Cancelled');
}

test('a cancelled table keeps its players', async () => {
  await cancelTableAsHost();

  await expectPlayers('seated-players', ['Maya', 'Player 1']);
});

test('a cancelled table offers to host again', async () => {
  await cancelTableAsHost();

  expect(screen.getByRole('button', { name: 'Host again' })).toBeOnTheScreen();
});
