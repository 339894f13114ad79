import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';
import { ScheduleList } from '../../components/schedule/ScheduleList';
import { TableBrowser } from '../../components/tables/TableBrowser';
import { ConventionContext } from '../../context/ConventionContext';
import { ServicesContext } from '../../context/ServicesContext';
import { useConnection } from '../../hooks/useConnection';
import { useSchedule } from '../../hooks/useSchedule';
import { useTables } from '../../hooks/useTables';
import { pressButton } from '../support/buttons';
import { selectOption } from '../support/fields';
import {
  buildEntry,
  buildTable,
  CONVENTION,
  getInstant,
  mapTablesById,
  ROOMS,
} from '../support/tableRows';
import { createTestClock } from '../support/testClock';

jest.mock('../../components/conventions/ConventionTabScreen', () => ({
  ConventionTabScreen: jest.requireActual('../../components/ui/Screen').Screen,
}));
jest.mock('../../hooks/useConnection');
jest.mock('../../hooks/useSchedule');
jest.mock('../../hooks/useTables');

const TABLES = [buildTable('Azul', { weight: 1.8 }), buildTable('Root', { weight: 3.8 })];
const LISTENER_ERROR = new Error('The tables listener failed');
const retry = jest.fn();

beforeEach(() => jest.clearAllMocks());

async function renderTab(content, { isPartial = false, isOffline = false, error = null } = {}) {
  const tablesById = mapTablesById(TABLES);
  useTables.mockReturnValue({ tablesById, isPartial, status: 'ready', error, retry });
  useSchedule.mockReturnValue({ entries: [] });
  useConnection.mockReturnValue({ isOffline, lastUpdatedAt: null });
  const services = { clock: createTestClock(getInstant('09:00')) };
  const conventionContext = { convention: CONVENTION, rooms: ROOMS };
  const queryClient = new QueryClient();
  const Providers = ({ children }) => (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <ConventionContext value={conventionContext}>{children}</ConventionContext>
      </QueryClientProvider>
    </ServicesContext>
  );
  renderRouter({ index: () => content }, { wrapper: Providers });
  await runTimers();
}

function runTimers() {
  return act(() => jest.advanceTimersByTimeAsync(1000));
}

function searchGames(searchText) {
  fireEvent.changeText(screen.getByLabelText('Search games'), searchText);
}

describe('the Tables tab', () => {
  test('announces the result count once, when typing pauses', async () => {
    await renderTab(<TableBrowser />);

    searchGames('x');
    searchGames('azul');
    await runTimers();

    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['1 table found']]);
  });

  test('lowers the minimum weight to stay below a new maximum', async () => {
    await renderTab(<TableBrowser />);
    await pressButton('Filters');
    await selectOption('Weight from', '3 · Medium');

    await selectOption('Weight to', '2 · Medium light');

    expect(screen.getByRole('button', { name: 'Show 1 table' })).toBeOnTheScreen();
  });
});

describe('with a partial cache', () => {
  test('the Tables tab warns, while offline, that tables are missing', async () => {
    await renderTab(<TableBrowser />, { isPartial: true, isOffline: true });

    expect(screen.getByText('Some tables aren’t downloaded yet.')).toBeOnTheScreen();
    expect(screen.getAllByTestId('table-row')).toHaveLength(2);
  });

  test('an empty search result is "not downloaded" while offline', async () => {
    await renderTab(<TableBrowser />, { isPartial: true, isOffline: true });

    searchGames('Catan');

    expect(screen.getByText('Not downloaded yet')).toBeOnTheScreen();
  });

  test('an empty search result is loading while online', async () => {
    await renderTab(<TableBrowser />, { isPartial: true });

    searchGames('Catan');

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test.each(['Azul', 'Catan'])(
    'a failed download offers a retry in a search for %s',
    async (searchText) => {
      await renderTab(<TableBrowser />, { isPartial: true, error: LISTENER_ERROR });
      searchGames(searchText);

      await pressButton('Try again');

      expect(retry).toHaveBeenCalledTimes(1);
    },
  );

  test('My Schedule links to the tables of a gap without counting them', async () => {
    const entries = [buildEntry('Catan', { time: '09:00' }), buildEntry('Dune', { time: '11:00' })];

    await renderTab(<ScheduleList entries={entries} />, { isPartial: true });

    expect(screen.getByRole('button', { name: 'Free for 1 h, Find a table' })).toBeEnabled();
  });
});

test('My Schedule tells a screen reader the weekday of a game after midnight', async () => {
  await renderTab(<ScheduleList entries={[buildEntry('Dune', { time: '00:30' })]} />);

  expect(screen.getByLabelText('Dune, Sat 00:30–01:30, Main Hall, Seated')).toBeOnTheScreen();
});
