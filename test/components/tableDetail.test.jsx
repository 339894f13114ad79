import { act, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { TableDetail } from '../../components/tableDetail/TableDetail';
import { createTableProviders } from '../support/tableProviders';
import { buildTable } from '../support/tableRows';

jest.mock('../../firebase/records', () => ({ createClientId: () => 'guest' }));
jest.mock('../../hooks/useBlockedUsers', () => ({
  useBlockedUsers: () => ({ blockedUserIds: [] }),
}));
jest.mock('../../hooks/useConnection', () => ({ useConnection: () => ({ isOffline: false }) }));
jest.mock('../../hooks/useMember', () => ({
  useMember: (userId) => userId && { displayName: require('lodash/capitalize')(userId) },
}));
jest.mock('../../hooks/usePushPermission', () => ({ usePushPermission: () => ({}) }));
jest.mock('../../hooks/useSchedule', () => ({
  useSchedule: () => ({ entries: [], status: 'ready' }),
}));
jest.mock('../../hooks/useTableSignups', () => ({
  useTableSignups: () => ({ signups: [], status: 'ready' }),
}));

const TABLE = buildTable('Catan', { hostId: 'maya', hostPlays: false, removedUserIds: [] });

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

afterEach(() => jest.useRealTimers());

function renderDetail(fields) {
  render(<TableDetail table={{ ...TABLE, ...fields }} />, { wrapper: createTableProviders() });
}

/** Returns what the screen reader speaks when the table changes from `fields` by `changes`. */
function listAnnouncements(fields, changes) {
  renderDetail(fields);
  screen.rerender(<TableDetail table={{ ...TABLE, ...fields, ...changes }} />);
  act(() => jest.runOnlyPendingTimers());
  return AccessibilityInfo.announceForAccessibility.mock.calls.flat();
}

test.each(['14:00–15:00', 'Main Hall', 'Hosted by Maya'])('shows "%s"', (expectedText) => {
  renderDetail();

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('masks profanity in the host’s note', () => {
  renderDetail({ note: 'No shit-talking' });

  expect(screen.getByText(/talking/)).not.toHaveTextContent(/shit/);
});

test('announces a cancellation', () => {
  expect(listAnnouncements({}, { status: 'cancelled' })).toEqual(['This table was cancelled.']);
});

test('announces a new host', () => {
  expect(listAnnouncements({}, { hostId: 'priya' })).toEqual(['Hosted by Priya']);
});

test('announces a changed seat count to the host', () => {
  expect(listAnnouncements({ hostId: 'sam' }, { seatedCount: 1 })).toEqual([
    '1 of 4 seats taken, 0 in reserve',
  ]);
});

test('does not announce a changed seat count to other members', () => {
  expect(listAnnouncements({}, { seatedCount: 1 })).toEqual([]);
});
