import { act, render, screen, waitFor, within } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import { SeatAction } from '../../components/tableDetail/SeatAction';
import { CallError, callFunction } from '../../firebase/callFunction';
import { useConnection } from '../../hooks/useConnection';
import { useSchedule } from '../../hooks/useSchedule';
import { pressButton } from '../support/buttons';
import { createTableProviders } from '../support/tableProviders';
import { buildEntry, buildTable, getInstant } from '../support/tableRows';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
}));
jest.mock('../../firebase/callFunction', () => ({
  ...jest.requireActual('../../firebase/callFunction'),
  callFunction: jest.fn(),
}));
jest.mock('../../hooks/useConnection');
jest.mock('../../hooks/useSchedule');
jest.mock('../../hooks/usePushPermission', () => ({
  usePushPermission: () => ({ requestPermission: jest.fn() }),
}));

const TABLE = buildTable('Catan', { removedUserIds: [] });
const SEATED_ENTRY = { table: TABLE, role: 'seated' };
const RESERVE_ENTRY = { table: TABLE, role: 'reserve', position: 2 };
const retry = jest.fn();

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

afterEach(() => jest.useRealTimers());

/** Returns `setEntries(entries)`, which stands in for an update of the live schedule. */
function renderSeatAction({ table = TABLE, entries = [], time = '13:00', status = 'ready' } = {}) {
  useConnection.mockReturnValue({ isOffline: false });
  useSchedule.mockReturnValue({ entries, status, retry });
  render(<SeatAction table={table} />, {
    wrapper: createTableProviders({ now: getInstant(time) }),
  });

  return (newEntries) => {
    useSchedule.mockReturnValue({ entries: newEntries, status: 'ready' });
    screen.rerender(<SeatAction table={{ ...table }} />);
  };
}

function dropConnection() {
  useConnection.mockReturnValue({ isOffline: true });
  screen.rerender(<SeatAction table={{ ...TABLE }} />);
}

async function signUp() {
  await pressButton('Sign up');
  await pressButton('Take the seat');
  await waitFor(() => expect(screen.queryByText('Take the seat')).not.toBeOnTheScreen());
}

test.each([
  [{ kind: 'seated', position: null }, 'success'],
  [{ kind: 'reserve', position: 1 }, 'warning'],
])('gives the reply %j the haptic feedback "%s"', async (reply, expectedFeedback) => {
  callFunction.mockResolvedValue(reply);
  renderSeatAction();

  await signUp();

  expect(notificationAsync.mock.calls).toEqual([[expectedFeedback]]);
});

test.each([
  ['a sign-up', [], [SEATED_ENTRY], 'You have a seat.'],
  ['a promotion', [RESERVE_ENTRY], [SEATED_ENTRY], 'You have a seat.'],
  ['a move to the reserve', [SEATED_ENTRY], [RESERVE_ENTRY], 'You’re #2 in reserve.'],
  ['leaving', [SEATED_ENTRY], [], 'You’re no longer signed up.'],
])('announces %s', (_, entries, newEntries, expectedMessage) => {
  const setEntries = renderSeatAction({ entries });

  setEntries(newEntries);
  act(() => jest.runOnlyPendingTimers());

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([[expectedMessage]]);
});

test('announces a refusal', async () => {
  callFunction.mockRejectedValue(new CallError('signUpForTable failed', 'signup-closed'));
  renderSeatAction();

  await pressButton('Sign up');
  await pressButton('Take the seat');
  await screen.findByText('Sign-up has closed.');

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['Sign-up has closed.']]);
});

test('disables Sign up with the reason while the user’s signups load', () => {
  renderSeatAction({ status: 'loading' });

  expect(screen.getByRole('button', { name: 'Sign up' })).toBeDisabled();
  expect(screen.getByText('Checking your schedule…')).toBeOnTheScreen();
});

test('offers a retry when the user’s signups cannot be loaded', async () => {
  renderSeatAction({ status: 'error' });

  await pressButton('Try again');

  expect(retry).toHaveBeenCalledTimes(1);
});

test('gives the calendar date of a later game that starts after midnight', async () => {
  renderSeatAction({ table: { ...TABLE, startAt: getInstant('00:30', '2027-03-13') } });

  await pressButton('Sign up');

  expect(screen.getByText('Sun 14 March, 00:30–01:30 · Main Hall')).toBeOnTheScreen();
});

test('shows progress between the reply and the schedule’s update', async () => {
  callFunction.mockResolvedValue({ kind: 'seated', position: null });
  renderSeatAction();

  await signUp();

  expect(screen.getByRole('button', { name: 'Sign up' })).toBeBusy();
});

test('tells a user who loses the last seat their reserve position', async () => {
  callFunction.mockResolvedValue({ kind: 'reserve', position: 2 });
  const setEntries = renderSeatAction();
  await signUp();

  setEntries([RESERVE_ENTRY]);

  expect(screen.getByText('Someone took the last seat first')).toBeOnTheScreen();
  expect(screen.getByText('You’re #2 in reserve.')).toBeOnTheScreen();
});

test.each([
  [{ kind: 'seated', position: null }, 'You have a seat'],
  [{ kind: 'reserve', position: 2 }, 'You’re #2 in reserve'],
])('shows the reply %j when the connection drops before the update', async (reply, expected) => {
  callFunction.mockResolvedValue(reply);
  renderSeatAction();
  await signUp();

  dropConnection();

  expect(screen.getByText(expected)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Sign up' })).not.toBeOnTheScreen();
});

test('disables the open sheet with the reason when the connection drops', async () => {
  renderSeatAction({ entries: [buildEntry('Wingspan')] });
  await pressButton('Sign up');

  dropConnection();

  const sheet = within(screen.getByTestId('modal'));
  expect(sheet.getByText('Connect to sign up.')).toBeOnTheScreen();
  expect(sheet.getByRole('button', { name: 'Sign up anyway' })).toBeDisabled();
  expect(sheet.getByRole('button', { name: /^Leave Wingspan/ })).toBeDisabled();
});

test('allows another attempt after a timeout', async () => {
  callFunction.mockRejectedValue(new CallError('signUpForTable failed', 'timeout'));
  renderSeatAction();

  await signUp();

  expect(screen.getByText(/^So far you’re not signed up/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign up' })).toBeEnabled();
});

test('says that the other seat is kept when a switch finds the table full', async () => {
  callFunction.mockRejectedValue(new CallError('switchTable failed', 'table-full'));
  renderSeatAction({ entries: [buildEntry('Wingspan')] });

  await pressButton('Sign up');
  await pressButton('Leave Wingspan and take this seat');

  expect(await screen.findByText(/You keep your other seat/)).toBeOnTheScreen();
});

test.each([
  ['hosts', { role: 'host' }],
  ['has already started', { time: '12:30', durationMin: 120 }],
])('warns without offering a switch from a game that the user %s', async (_, entryFields) => {
  renderSeatAction({ entries: [buildEntry('Wingspan', entryFields)] });

  await pressButton('Sign up');

  expect(screen.getByText('This overlaps Wingspan')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Leave/ })).not.toBeOnTheScreen();
});

test('disables Leave with the reason from the start of the game', () => {
  renderSeatAction({ entries: [SEATED_ENTRY], time: '14:00' });

  expect(screen.getByRole('button', { name: 'Leave' })).toBeDisabled();
  expect(screen.getByText('This game has already started.')).toBeOnTheScreen();
});

test('disables Leave with the reason once sign-up has closed', () => {
  const table = { ...TABLE, startAt: getInstant('23:30') };

  renderSeatAction({ table, entries: [{ table, role: 'seated' }], time: '23:00' });

  expect(screen.getByRole('button', { name: 'Leave' })).toBeDisabled();
  expect(screen.getByText('Sign-up has closed.')).toBeOnTheScreen();
});

test('disables Sign up with the reason for a removed player', () => {
  renderSeatAction({ table: { ...TABLE, removedUserIds: ['sam'] } });

  expect(screen.getByRole('button', { name: 'Sign up' })).toBeDisabled();
  expect(screen.getByText(/^You were removed/)).toBeOnTheScreen();
});
