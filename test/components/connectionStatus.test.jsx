import { act, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { OfflineAnnouncer } from '../../components/ui/OfflineAnnouncer';
import { OfflineBanner } from '../../components/ui/OfflineBanner';
import { ConventionContext } from '../../context/ConventionContext';
import { ServicesContext } from '../../context/ServicesContext';
import { SessionContext } from '../../context/SessionContext';
import { getInstant } from '../support/tableRows';
import { createTestClock } from '../support/testClock';

beforeEach(() => jest.useFakeTimers());

afterEach(() => jest.useRealTimers());

/** Renders `content` offline at noon on Saturday 13 March, and returns the connection store. */
function renderOffline(content, lastUpdatedAt = null) {
  const store = createStore(() => ({ isOffline: true, lastUpdatedAt }));
  render(
    <ServicesContext value={{ clock: createTestClock(getInstant('12:00', '2027-03-13')) }}>
      <SessionContext value={{ connection: { store } }}>{content}</SessionContext>
    </ServicesContext>,
  );
  return store;
}

test.each([
  ['2027-03-13', 'Last updated 09:30'],
  ['2027-03-12', 'Last updated Fri 12 March, 09:30'],
])('the banner shows an update on %s as "%s"', (day, expectedText) => {
  renderOffline(<OfflineBanner />, getInstant('09:30', day));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('inside a convention, the banner shows the update in the convention’s zone', () => {
  renderOffline(
    <ConventionContext value={{ convention: { timezone: 'Asia/Tokyo' } }}>
      <OfflineBanner />
    </ConventionContext>,
    Date.parse('2027-03-13T07:30:00Z'),
  );

  expect(screen.getByText('Last updated 16:30')).toBeOnTheScreen();
});

test('announces the loss of the connection and its return', () => {
  const store = renderOffline(<OfflineAnnouncer />);

  act(() => store.setState({ isOffline: false }));
  jest.runOnlyPendingTimers();

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
    ['You’re offline.'],
    ['You’re back online.'],
  ]);
});
