import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Keyboard } from 'react-native';
import { TableForm } from '../../components/tableForm/TableForm';
import { getTableValues } from '../../domain/tableForm';
import { useConnection } from '../../hooks/useConnection';
import { pressButton } from '../support/buttons';
import { createTableProviders } from '../support/tableProviders';
import { buildTable } from '../support/tableRows';

jest.mock('../../hooks/useConnection');
jest.mock('../../hooks/useGame', () => ({ useGame: () => ({ data: null }) }));
jest.mock('../../hooks/useSchedule', () => ({ useSchedule: () => ({ entries: [] }) }));
jest.mock('../../hooks/useTables', () => ({ useTable: () => ({ table: null }) }));

const saveMutation = { mutate: jest.fn() };

beforeEach(() => jest.clearAllMocks());

async function renderForm(fields, { isOffline = false } = {}) {
  useConnection.mockReturnValue({ isOffline });
  const table = buildTable('Azul', { gameBggId: null, hostPlays: true, ...fields });
  const form = (
    <TableForm
      title="New table"
      submitLabel="Open table"
      initialValues={getTableValues(table)}
      saveMutation={saveMutation}
    />
  );
  renderRouter({ index: () => form }, { wrapper: createTableProviders() });
  await act(() => jest.runOnlyPendingTimersAsync());
}

test.each([
  ['Decrease Duration', { durationMin: 15 }],
  ['Increase Duration', { durationMin: 600 }],
  ['Decrease Seats', { seats: 1 }],
  ['Increase Seats', { seats: 20 }],
])('disables %s at %j', async (name, fields) => {
  await renderForm(fields);

  expect(screen.getByRole('button', { name })).toBeDisabled();
});

test('saves that the host does not play', async () => {
  await renderForm();

  fireEvent(screen.getByLabelText('I’m playing too'), 'valueChange', false);
  await pressButton(/^Open table/);

  await waitFor(() => expect(saveMutation.mutate).toHaveBeenCalled());
  expect(saveMutation.mutate.mock.calls[0][0]).toMatchObject({ hostPlays: false });
});

test('disables saving with the reason while offline', async () => {
  await renderForm({}, { isOffline: true });

  expect(screen.getByRole('button', { name: /^Open table/ })).toBeDisabled();
  expect(screen.getByText('Connect to save.')).toBeOnTheScreen();
});

test('dismisses the keyboard when a game is chosen', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await renderForm();
  await pressButton('Change the game: Azul');

  await pressButton('Use “Azul” as the title');

  await waitFor(() => expect(dismissKeyboard).toHaveBeenCalledTimes(1));
});

test('the Android back button closes the game search and keeps the game', async () => {
  await renderForm();
  await pressButton('Change the game: Azul');
  fireEvent.changeText(screen.getByPlaceholderText('Game name'), 'Root');

  fireEvent(screen.getByTestId('modal'), 'requestClose');

  expect(screen.queryByPlaceholderText('Game name')).not.toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Change the game: Azul' })).toBeOnTheScreen();
});
