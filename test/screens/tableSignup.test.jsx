import { act, screen, waitFor } from '@testing-library/react-native';
import { getTablePath } from '../../domain/links';
import { floorToMinute, HOUR_MS } from '../../domain/time';
import { pressButton } from '../support/buttons';
import { backEnd, openApp } from '../support/phone';
import { expectPlayers, openTableDetail, pressEnabledButton } from '../support/tableScreens';
import { waitUntil } from '../support/waitUntil';

let convention;
let user;

beforeEach(async () => {
  convention = await backEnd.createConvention();
  user = await backEnd.createMember(convention);
});

async function signUpForNewTable() {
  const phone = await openTableDetail(user, await backEnd.createTable(convention));
  await pressEnabledButton('Sign up');
  await pressButton('Take the seat');
  return phone;
}

test('a sign-up seats the user', async () => {
  await signUpForNewTable();

  expect(await screen.findByText('You have a seat.')).toBeOnTheScreen();
});

test('a sign-up asks for push permission', async () => {
  const phone = await signUpForNewTable();

  await waitFor(() => expect(phone.services.pushService.state.permissionRequestCount).toBe(1));
});

test('leaving gives the seat to the first reserve', async () => {
  const [reservePlayer] = await backEnd.createMembers(convention, 1);
  const table = await backEnd.createTable(convention, { seats: 1, players: [user, reservePlayer] });
  await openTableDetail(user, table);

  await pressEnabledButton('Leave');
  await pressButton('Give up my seat');

  await expectPlayers('seated-players', ['Maya', 'Player 1']);
  expect(await screen.findByRole('button', { name: 'Join reserve' })).toBeOnTheScreen();
});

test('the overlap warning offers to switch tables', async () => {
  const otherTable = await backEnd.createTable(convention, {
    gameTitle: 'Wingspan',
    startAt: convention.getInstant('15:00'),
    durationMin: 60,
    players: [user],
  });
  await openTableDetail(user, await backEnd.createTable(convention));

  await pressEnabledButton('Sign up');
  expect(await screen.findByText('You have a seat there from 15:00 to 16:00.')).toBeOnTheScreen();
  await pressButton('Leave Wingspan and take this seat');

  expect(await screen.findByText('You have a seat.')).toBeOnTheScreen();
  expect(await backEnd.getSignup(otherTable.id, user.userId)).toBeNull();
});

test('Sign up enables itself when the window opens', async () => {
  const signupOpensAt = floorToMinute(Date.now()) + HOUR_MS;
  await backEnd.setFields(`conventions/${convention.id}`, { signupOpensAt });
  const phone = await openTableDetail(user, await backEnd.createTable(convention));
  await screen.findByText(/^Sign-up opens /);
  expect(screen.getByRole('button', { name: 'Sign up' })).toBeDisabled();

  act(() => phone.clock.setNow(signupOpensAt));

  await waitFor(() => expect(screen.getByRole('button', { name: 'Sign up' })).toBeEnabled());
});

async function reopenTableOffline() {
  const table = await backEnd.createTable(convention);
  const phone = await openTableDetail(user, table);
  await expectPlayers('seated-players', ['Maya']);
  await phone.closeApp();
  phone.setNetworkMode('offline');
  await phone.openApp({ path: getTablePath(convention.id, table.id) });
}

test('Sign up is disabled without a connection', async () => {
  await reopenTableOffline();

  expect(await screen.findByText('Connect to sign up.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign up' })).toBeDisabled();
});

test('a cached table’s players are readable without a connection', async () => {
  await reopenTableOffline();

  await expectPlayers('seated-players', ['Maya']);
});

test('a sign-up whose reply is lost shows its outcome after reconnecting', async () => {
  const table = await backEnd.createTable(convention);
  const phone = await openTableDetail(user, table);
  await expectPlayers('seated-players', ['Maya']);
  await pressEnabledButton('Sign up');
  phone.setNetworkMode('replies-lost');
  await pressButton('Take the seat');
  await waitUntil(() => backEnd.getSignup(table.id, user.userId));
  phone.setAirplaneMode(true);
  await screen.findByText('We didn’t get an answer');

  phone.setAirplaneMode(false);

  expect(await screen.findByText('You have a seat.')).toBeOnTheScreen();
  expect(screen.queryByText('We didn’t get an answer')).not.toBeOnTheScreen();
});

test('a link to a missing table leads back to the list', async () => {
  await backEnd.createTable(convention);
  await openApp({ user, path: `/conventions/${convention.id}/table/${backEnd.createId()}` });
  await screen.findByText('This table isn’t here');

  await pressButton('Browse tables');

  expect(await screen.findByTestId('table-row')).toBeOnTheScreen();
});
