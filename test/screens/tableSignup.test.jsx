import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { floorToMinute, HOUR_MS } from '../../domain/time';
import { pressButton } from '../support/buttons';
import { backEnd, openApp } from '../support/phone';
import { expectPlayers, openTableDetail, pressEnabledButton } from '../support/tableScreens';
import { waitUntil } from '../support/waitUntil';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
}));

let convention;
let user;

beforeEach(async () => {
  convention = await backEnd.createConvention();
  user = await backEnd.createMember(convention);
});

test('a sign-up seats the user, vibrates and asks for push permission', async () => {
  const phone = await openTableDetail(user, await backEnd.createTable(convention));

  await pressEnabledButton('Sign up');
  await pressButton('Take the seat');

  expect(await screen.findByText('You have a seat.')).toBeOnTheScreen();
  await waitFor(() => expect(phone.services.pushService.state.permissionRequestCount).toBe(1));
  expect(notificationAsync).toHaveBeenLastCalledWith('success');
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

test('a user who loses the last seat is told their reserve position', async () => {
  const [otherPlayer] = await backEnd.createMembers(convention, 1);
  const table = await backEnd.createTable(convention, { seats: 1 });
  const phone = await openTableDetail(user, table);
  await pressEnabledButton('Sign up');
  const confirmButton = await screen.findByRole('button', { name: 'Take the seat' });
  phone.proxies.firestore.setMode('stalled');
  await otherPlayer.callFunction('signUpForTable', { tableId: table.id });

  fireEvent.press(confirmButton);
  phone.proxies.firestore.setMode('online');

  expect(await screen.findByText('Someone took the last seat first')).toBeOnTheScreen();
  expect(screen.getByText('You’re #1 in reserve.')).toBeOnTheScreen();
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

test('Leave is disabled with the reason from the start of the game', async () => {
  const table = await backEnd.createTable(convention, { players: [user] });

  await openTableDetail(user, table, { now: table.startAt });

  expect(await screen.findByRole('button', { name: 'Leave' })).toBeDisabled();
  expect(screen.getByText('This game has already started.')).toBeOnTheScreen();
});

test('Sign up is disabled without a connection', async () => {
  const phone = await openTableDetail(user, await backEnd.createTable(convention));
  await expectPlayers('seated-players', ['Maya']);

  phone.setNetworkMode('offline');

  expect(await screen.findByText('Connect to sign up.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign up' })).toBeDisabled();
});

test('a sign-up whose reply is lost shows its outcome after reconnecting', async () => {
  const table = await backEnd.createTable(convention);
  const phone = await openTableDetail(user, table);
  await pressEnabledButton('Sign up');
  phone.setNetworkMode('replies-lost');
  await pressButton('Take the seat');
  await waitUntil(() => backEnd.getSignup(table.id, user.userId));
  phone.setNetworkMode('offline');
  await screen.findByText('We didn’t get an answer');

  phone.setNetworkMode('online');

  expect(await screen.findByText('You have a seat.', {}, { timeout: 40_000 })).toBeOnTheScreen();
  expect(screen.queryByText('We didn’t get an answer')).not.toBeOnTheScreen();
});

test('a link to a missing table leads back to the list', async () => {
  await backEnd.createTable(convention);
  await openApp({ user, path: `/conventions/${convention.id}/table/${backEnd.createId()}` });
  await screen.findByText('This table isn’t here');

  await pressButton('Browse tables');

  expect(await screen.findByTestId('table-row')).toBeOnTheScreen();
});
