import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { GuestSheet } from '../../components/tableDetail/GuestSheet';
import { useSheetSequence } from '../../components/tableDetail/useSheetSequence';
import { Button } from '../../components/ui/Button';
import { CallError, callFunction } from '../../firebase/callFunction';
import { pressButton } from '../support/buttons';
import { createTableProviders } from '../support/tableProviders';

jest.mock('../../firebase/callFunction', () => ({
  ...jest.requireActual('../../firebase/callFunction'),
  callFunction: jest.fn(),
}));
jest.mock('../../firebase/records', () => ({ createClientId: require('lodash/uniqueId') }));

function GuestSheetLauncher() {
  const { openSheet, getSheetProps } = useSheetSequence();
  return (
    <>
      <Button label="Add guest" onPress={() => openSheet('guest')} />
      <GuestSheet tableId="table" {...getSheetProps('guest')} />
    </>
  );
}

beforeEach(() => {
  jest.useFakeTimers();
  callFunction.mockReset().mockResolvedValue(null);
});

afterEach(() => jest.useRealTimers());

function renderLauncher() {
  render(<GuestSheetLauncher />, { wrapper: createTableProviders() });
}

async function submitGuest(guestName) {
  await pressButton('Add guest');
  fireEvent.changeText(screen.getByLabelText('Guest’s name'), guestName);
  await pressButton('Seat this guest');
}

function waitForSheetToClose() {
  return waitFor(() => expect(screen.queryByText('Seat a guest')).not.toBeOnTheScreen());
}

function listGuestIds() {
  return callFunction.mock.calls.map(([, , data]) => data.guestId);
}

test('sends a new guestId for each guest', async () => {
  renderLauncher();

  for (const guestName of ['Robin', 'Kit']) {
    await submitGuest(guestName);
    await waitForSheetToClose();
  }

  expect(new Set(listGuestIds()).size).toBe(2);
});

test('repeats the guestId after a timeout', async () => {
  callFunction.mockRejectedValueOnce(new CallError('seatWalkIn failed', 'timeout'));
  renderLauncher();
  await submitGuest('Robin');
  await screen.findByText(/taking too long/);

  await pressButton('Seat this guest');
  await waitForSheetToClose();

  const [firstId, secondId] = listGuestIds();
  expect(secondId).toBe(firstId);
});

test('sends nothing for a blank name', async () => {
  renderLauncher();

  await submitGuest('  ');

  expect(await screen.findByText(/^Enter the guest’s name/)).toBeOnTheScreen();
  expect(listGuestIds()).toEqual([]);
});
