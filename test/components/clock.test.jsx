import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { ServicesContext } from '../../context/ServicesContext';
import { useNow } from '../../hooks/useNow';
import { createSystemClock } from '../../services/clock';

const appStateListeners = new Set();

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2027-03-13T12:00:40Z') });
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});
afterEach(() => jest.useRealTimers());

function renderNow() {
  const services = { clock: createSystemClock() };
  return renderHook(useNow, {
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
}

/** Moves the time without running timers, as a phone that sleeps does, and then reopens the app. */
function resumeAppAt(time) {
  jest.setSystemTime(Date.parse(time));
  act(() => appStateListeners.forEach((listener) => listener('active')));
}

test.each([
  [19_999, '2027-03-13T12:00Z'],
  [20_000, '2027-03-13T12:01Z'],
  [80_000, '2027-03-13T12:02Z'],
])('%i ms after 12:00:40, useNow is %s', (elapsedMs, expectedTime) => {
  const { result } = renderNow();

  act(() => jest.advanceTimersByTime(elapsedMs));

  expect(result.current).toBe(Date.parse(expectedTime));
});

test('useNow is current as soon as the app returns to the foreground', () => {
  const { result } = renderNow();

  resumeAppAt('2027-03-13T15:30:55Z');

  expect(result.current).toBe(Date.parse('2027-03-13T15:30Z'));
});

test('useNow changes at the start of the minute after a return to the foreground', () => {
  const { result } = renderNow();
  resumeAppAt('2027-03-13T15:30:55Z');

  act(() => jest.advanceTimersByTime(5000));

  expect(result.current).toBe(Date.parse('2027-03-13T15:31Z'));
});

test('the clock leaves no timer or subscription after its last listener', () => {
  const unsubscribe = createSystemClock().subscribe(() => {});

  unsubscribe();

  expect([jest.getTimerCount(), appStateListeners.size]).toEqual([0, 0]);
});
