import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { render, screen, waitFor, within } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { SeatAction } from '../../components/tableDetail/SeatAction';
import { ConventionContext } from '../../context/ConventionContext';
import { ServicesContext } from '../../context/ServicesContext';
import { CallError, callFunction } from '../../firebase/callFunction';
import { useConnection } from '../../hooks/useConnection';
import { useSchedule } from '../../hooks/useSchedule';
import { pressButton } from '../support/buttons';
import { buildEntry, buildTable, CONVENTION, getInstant, ROOMS } from '../support/tableRows';
import { createTestClock } from '../support/testClock';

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
const CONVENTION_CONTEXT = {
  convention: { ...CONVENTION, signupOpensAt: 0, signupClosesAt: getInstant('23:00') },
  rooms: ROOMS,
  membership: { userId: 'sam' },
};

beforeEach(() => jest.useFakeTimers());

afterEach(() => jest.useRealTimers());

/** Returns `setEntries(entries)`, which stands in for an update of the live schedule. */
function renderSeatAction({ table = TABLE, entries = [], time = '13:00' } = {}) {
  const services = { clock: createTestClock(getInstant(time)) };
  const queryClient = new QueryClient();
  const Providers = ({ children }) => (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <ConventionContext value={CONVENTION_CONTEXT}>{children}</ConventionContext>
      </QueryClientProvider>
    </ServicesContext>
  );
  useConnection.mockReturnValue({ isOffline: false });
  useSchedule.mockReturnValue({ entries, status: 'ready' });
  render(<SeatAction table={table} />, { wrapper: Providers });

  return (newEntries) => {
    useSchedule.mockReturnValue({ entries: newEntries, status: 'ready' });
    screen.rerender(<SeatAction table={table} />);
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

test('vibrates when the user gets a seat', async () => {
  callFunction.mockResolvedValue({ kind: 'seated', position: null });
  renderSeatAction();

  await signUp();

  expect(notificationAsync).toHaveBeenLastCalledWith('success');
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

  setEntries([{ table: TABLE, role: 'reserve', position: 2 }]);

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
  expect(screen.getByRole('button', { name: 'Sign up' })).not.toBeBusy();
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
  renderSeatAction({ entries: [{ table: TABLE, role: 'seated' }], time: '14:00' });

  expect(screen.getByRole('button', { name: 'Leave' })).toBeDisabled();
  expect(screen.getByText('This game has already started.')).toBeOnTheScreen();
});

test('disables Sign up with the reason for a removed player', () => {
  renderSeatAction({ table: { ...TABLE, removedUserIds: ['sam'] } });

  expect(screen.getByRole('button', { name: 'Sign up' })).toBeDisabled();
  expect(screen.getByText(/^You were removed/)).toBeOnTheScreen();
});
