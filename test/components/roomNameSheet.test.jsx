import { QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { RoomNameSheet } from '../../components/admin/RoomNameSheet';
import { Button } from '../../components/ui/Button';
import { ConventionContext } from '../../context/ConventionContext';
import { ServicesContext } from '../../context/ServicesContext';
import { callFunction } from '../../firebase/callFunction';
import { pressButton } from '../support/buttons';
import { createTestQueryClient } from '../support/queryClient';

jest.mock('../../firebase/callFunction', () => ({
  ...jest.requireActual('../../firebase/callFunction'),
  callFunction: jest.fn(),
}));
jest.mock('../../firebase/records', () => ({ createClientId: require('lodash/uniqueId') }));

const LIBRARY = { id: 'library', name: 'Library' };

function RoomNameSheetLauncher() {
  const [state, setState] = useState({ visible: false, room: null });
  return (
    <>
      <Button label="Add" onPress={() => setState({ visible: true, room: null })} />
      <Button label="Rename" onPress={() => setState({ visible: true, room: LIBRARY })} />
      <RoomNameSheet {...state} onClose={() => setState({ ...state, visible: false })} />
    </>
  );
}

beforeEach(() => {
  jest.useFakeTimers();
  callFunction.mockReset().mockResolvedValue(null);
  render(
    <ServicesContext value={{}}>
      <QueryClientProvider client={createTestQueryClient()}>
        <ConventionContext value={{ convention: { id: 'convention' } }}>
          <RoomNameSheetLauncher />
        </ConventionContext>
      </QueryClientProvider>
    </ServicesContext>,
  );
});

afterEach(() => jest.useRealTimers());

async function enterName(buttonName, roomName) {
  await pressButton(buttonName);
  fireEvent.changeText(screen.getByLabelText('Room name'), roomName);
}

function waitForSheetToClose() {
  return waitFor(() => expect(screen.queryByTestId('modal')).not.toBeOnTheScreen());
}

test.each(['Add', 'Rename'])('%s closes at once when nothing was typed', async (buttonName) => {
  await pressButton(buttonName);

  await pressButton('Close sheet');

  expect(screen.queryByTestId('modal')).not.toBeOnTheScreen();
});

test('keeps the typed name when the user declines to discard it', async () => {
  await enterName('Add', 'Attic');

  await pressButton('Close sheet');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Room name')).toHaveDisplayValue('Attic');
});

test('asks again after the user declined to discard the name', async () => {
  await enterName('Rename', 'Attic');
  await pressButton('Close sheet');
  await pressButton('Keep editing');

  await pressButton('Close sheet');

  expect(screen.getByText('Discard this name?')).toBeOnTheScreen();
});

test('reopens with the stored name after a discard', async () => {
  await enterName('Rename', 'Attic');
  await pressButton('Close sheet');
  await pressButton('Discard');

  await pressButton('Rename');

  expect(screen.getByLabelText('Room name')).toHaveDisplayValue('Library');
});

test('opens empty for a new room after a rename', async () => {
  await enterName('Rename', 'Attic');
  await pressButton('Save room');
  await waitForSheetToClose();

  await pressButton('Add');

  expect(screen.getByLabelText('Room name')).toHaveDisplayValue('');
});

test('sends a new roomId for each added room', async () => {
  for (const roomName of ['Attic', 'Cellar']) {
    await enterName('Add', roomName);
    await pressButton('Save room');
    await waitForSheetToClose();
  }

  const roomIds = callFunction.mock.calls.map(([, , data]) => data.roomId);
  expect(new Set(roomIds).size).toBe(2);
});
