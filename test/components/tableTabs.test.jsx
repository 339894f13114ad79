import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { AccessibilityInfo, Keyboard, ScrollView, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { ScheduleList } from '../../components/schedule/ScheduleList';
import { TableBrowser } from '../../components/tables/TableBrowser';
import { TAB_BAR_HEIGHT } from '../../components/ui/useBottomInset';
import { useConnection } from '../../hooks/useConnection';
import { useSchedule } from '../../hooks/useSchedule';
import { useTables } from '../../hooks/useTables';
import { pressButton } from '../support/buttons';
import { selectOption, selectTime } from '../support/fields';
import { createTableProviders } from '../support/tableProviders';
import { buildEntry, buildTable, getInstant, mapTablesById } from '../support/tableRows';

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

async function renderTab(
  content,
  {
    tables = TABLES,
    now,
    isPartial = false,
    isOffline = false,
    error = null,
    isKeyboardVisible = false,
  } = {},
) {
  useKeyboardState.mockImplementation((select) => select({ isVisible: isKeyboardVisible }));
  const tablesById = mapTablesById(tables);
  useTables.mockReturnValue({ tablesById, isPartial, status: 'ready', error, retry });
  useSchedule.mockReturnValue({ entries: [] });
  useConnection.mockReturnValue({ isOffline, lastUpdatedAt: null });
  renderRouter({ index: () => content }, { wrapper: createTableProviders({ now }) });
  await runTimers();
}

function runTimers() {
  return act(() => jest.advanceTimersByTimeAsync(1000));
}

function searchGames(searchText) {
  fireEvent.changeText(screen.getByLabelText('Search games'), searchText);
}

function listRowTitles() {
  return screen
    .getAllByTestId('table-row')
    .map((row) => row.props.accessibilityLabel.split(',')[0]);
}

function wrapInTabScreen(content) {
  return <BottomTabBarHeightContext value={TAB_BAR_HEIGHT}>{content}</BottomTabBarHeightContext>;
}

function getContentStyle() {
  const list = screen.UNSAFE_getAllByType(ScrollView).find(({ props }) => !props.horizontal);
  return StyleSheet.flatten(list.props.contentContainerStyle);
}

describe('the filter sheet', () => {
  const tables = [
    buildTable('Azul', { time: '11:00', weight: 1.8, seatedCount: 3 }),
    buildTable('Root', { time: '16:00', weight: 3.8 }),
    buildTable('Dune', { day: '2027-03-13' }),
  ];

  test.each([
    ['day', () => selectOption('Day', 'Sat 13 March'), 'Dune'],
    ['earliest start', () => selectTime('Starts from', 12 * 60), 'Root'],
    ['latest start', () => selectTime('Starts by', 12 * 60), 'Azul'],
    ['minimum weight', () => selectOption('Weight from', '3 · Medium'), 'Root'],
    ['maximum weight', () => selectOption('Weight to', '3 · Medium'), 'Azul'],
    ['free seats', () => pressButton('2+'), 'Root'],
  ])('narrows the list by %s', async (_, setCriterion, expectedTitle) => {
    await renderTab(<TableBrowser />, { tables });
    await pressButton('Filters');

    await setCriterion();
    await pressButton('Show 1 table');

    expect(listRowTitles()).toEqual([expectedTitle]);
  });

  test('dismisses the search field’s keyboard when it opens', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
    await renderTab(<TableBrowser />);

    await pressButton('Filters');

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });

  test('gives no count for tables that are not downloaded', async () => {
    await renderTab(<TableBrowser />, { tables: [], isPartial: true, isOffline: true });

    await pressButton('Filters');

    expect(screen.getByRole('button', { name: 'Done' })).toBeOnTheScreen();
  });
});

describe('the Tables tab', () => {
  test('groups the tables by room at first', async () => {
    const tables = [buildTable('Azul', { roomId: 'library' }), buildTable('Root')];

    await renderTab(<TableBrowser />, { tables });

    const headerTexts = screen.getAllByRole('header').map((header) => header.props.children);
    expect(headerTexts).toEqual(['Harbor Con', 'Main Hall', 'Library']);
  });

  test('shows a table’s reserve count', async () => {
    const tables = [buildTable('Azul', { seatedCount: 4, reserveCount: 2, status: 'full' })];

    await renderTab(<TableBrowser />, { tables });

    expect(screen.getByTestId('table-row')).toHaveTextContent(/2 in reserve/);
  });

  test('shows a placeholder cover for a table without a linked game', async () => {
    await renderTab(<TableBrowser />, { tables: [buildTable('Lighthouse')] });

    const row = within(screen.getByTestId('table-row'));
    expect(row.getByTestId('cover-placeholder', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('scrolls its last row clear of the "+" button', async () => {
    await renderTab(wrapInTabScreen(<TableBrowser />));

    const button = screen.getByRole('button', { name: 'New table' });
    const { bottom, height } = StyleSheet.flatten(button.props.style);
    expect(getContentStyle().paddingBottom).toBeGreaterThan(bottom + height);
  });

  test('shows "No tables match" at the top while the keyboard is open', async () => {
    await renderTab(<TableBrowser />, { isKeyboardVisible: true });

    searchGames('Catan');

    expect(getContentStyle().justifyContent).toBe('flex-start');
  });

  test('has no "+" button once the convention has ended', async () => {
    await renderTab(<TableBrowser />, {
      tables: [buildTable('Azul', { day: '2027-03-14' })],
      now: getInstant('09:00', '2027-03-15'),
    });

    expect(screen.queryByRole('button', { name: 'New table' })).not.toBeOnTheScreen();
  });

  test('does not offer to open the first table once the convention has ended', async () => {
    await renderTab(<TableBrowser />, { tables: [], now: getInstant('09:00', '2027-03-15') });

    expect(screen.getByText('This convention has ended')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Open a table' })).not.toBeOnTheScreen();
  });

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

test('My Schedule scrolls its last row clear of the tab bar', async () => {
  await renderTab(wrapInTabScreen(<ScheduleList entries={[buildEntry('Dune')]} />));

  expect(getContentStyle().paddingBottom).toBeGreaterThan(TAB_BAR_HEIGHT + 12);
});
