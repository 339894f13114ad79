import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { GameSearchSheet } from '../../components/games/GameSearchSheet';
import { CallError, callFunction } from '../../firebase/callFunction';
import { pressButton } from '../support/buttons';
import { createTableProviders } from '../support/tableProviders';

jest.mock('../../firebase/callFunction', () => ({
  ...jest.requireActual('../../firebase/callFunction'),
  callFunction: jest.fn(),
}));

const CATAN = { bggId: 13, title: 'Catan', yearPublished: 1995 };

beforeEach(() => {
  jest.useFakeTimers();
  callFunction.mockReset().mockResolvedValue({ games: [CATAN] });
});

afterEach(() => jest.useRealTimers());

function renderSheet(config = {}) {
  const onSelect = jest.fn();
  render(<GameSearchSheet visible initialText="" onSelect={onSelect} onClose={jest.fn()} />, {
    wrapper: createTableProviders({ config }),
  });
  return onSelect;
}

/** Types each of `texts` without a pause, then waits for the debounce and the reply. */
async function typeQuery(...texts) {
  for (const text of texts) fireEvent.changeText(screen.getByPlaceholderText('Game name'), text);
  await act(() => jest.advanceTimersByTimeAsync(1000));
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

function listQueries() {
  return callFunction.mock.calls.map(([, , data]) => data.query);
}

test('searches once when typing pauses', async () => {
  renderSheet();

  await typeQuery('Ca', 'Cat', 'Catan');

  expect(listQueries()).toEqual(['catan']);
});

test('does not search for a single character', async () => {
  renderSheet();

  await typeQuery('C');

  expect(listQueries()).toEqual([]);
});

test('answers a repeated search from the phone’s cache', async () => {
  renderSheet();

  for (const text of ['Catan', 'Azul', 'CATAN ']) await typeQuery(text);

  expect(listQueries()).toEqual(['catan', 'azul']);
});

test('announces the number of results', async () => {
  renderSheet();

  await typeQuery('Catan');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('1 game found');
});

test('gives the reason when the search fails', async () => {
  callFunction.mockRejectedValue(new CallError('searchGames failed', 'game-data-unavailable'));
  renderSheet();

  await typeQuery('Catan');

  expect(screen.getByText('BoardGameGeek isn’t answering right now.')).toBeOnTheScreen();
});

test('offers the typed title when the search fails', async () => {
  callFunction.mockRejectedValue(new CallError('searchGames failed', 'game-data-unavailable'));
  const onSelect = renderSheet();
  await typeQuery(' Catan ');

  await pressButton('Use “Catan” as the title');

  expect(onSelect).toHaveBeenCalledWith({ bggId: null, title: 'Catan' });
});

test('credits BoardGameGeek in words when no logo is configured', async () => {
  renderSheet();

  await typeQuery('Catan');

  expect(screen.getByText('Powered by BoardGameGeek')).toBeOnTheScreen();
});

test('credits BoardGameGeek with the configured logo', async () => {
  renderSheet({ bggLogoUrl: 'https://images.test/logo.png' });

  await typeQuery('Catan');

  expect(screen.getByTestId('bgg-logo')).toBeOnTheScreen();
});
