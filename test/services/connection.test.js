import { createConnection } from '../../services/connection.js';

const WIFI = { type: 'wifi', isConnected: true, isInternetReachable: true };
const NO_NETWORK = { type: 'none', isConnected: false };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startConnection() {
  let setReachable;
  const reconnect = jest.fn();
  const pingServer = jest.fn().mockResolvedValue();
  const connection = createConnection({
    cache: { readValue: () => undefined, writeValue: () => {} },
    getNow: Date.now,
    subscribeToReachability(onChange) {
      setReachable = onChange;
      return () => {};
    },
    pingServer,
    reconnect,
  });
  connection.startMonitoring();
  connection.handleNetworkState(WIFI);
  return { connection, getState: connection.store.getState, setReachable, pingServer, reconnect };
}

test('is offline on Wi-Fi from which no reply arrives', () => {
  const { getState } = startConnection();

  jest.advanceTimersByTime(8000);

  expect(getState().isOffline).toBe(true);
});

test('is offline at once in airplane mode', () => {
  const { connection, getState, setReachable } = startConnection();
  setReachable(true);

  connection.handleNetworkState(NO_NETWORK);

  expect(getState().isOffline).toBe(true);
});

test('stays online through an interruption of one second', () => {
  const { getState, setReachable } = startConnection();
  setReachable(false);
  jest.advanceTimersByTime(1000);

  setReachable(true);
  jest.advanceTimersByTime(60_000);

  expect(getState().isOffline).toBe(false);
});

test('dates the data to the moment when the connection was lost', () => {
  const { getState, setReachable } = startConnection();
  setReachable(true);
  jest.advanceTimersByTime(600_000);
  const lostAt = Date.now();

  setReachable(false);
  jest.advanceTimersByTime(600_000);

  expect(getState()).toEqual({ isOffline: true, lastUpdatedAt: lostAt });
});

test('tests the connection when the system finds that Wi-Fi reaches nothing', () => {
  const { connection, setReachable, reconnect } = startConnection();
  setReachable(true);

  connection.handleNetworkState({ ...WIFI, isInternetReachable: false });

  expect(reconnect).toHaveBeenCalledTimes(1);
});

test.each([
  [22_000, 1],
  [61_000, 1],
  [62_000, 2],
  [902_000, 6],
])('after %i ms without a reply has reconnected %i times', (elapsedMs, expectedCount) => {
  const { setReachable, reconnect } = startConnection();

  setReachable(false);
  jest.advanceTimersByTime(elapsedMs);

  expect(reconnect).toHaveBeenCalledTimes(expectedCount);
});

describe('on returning to the foreground', () => {
  test('is offline at once if airplane mode began in the background', () => {
    const { connection, getState } = startConnection();
    connection.stopMonitoring();
    connection.handleNetworkState(NO_NETWORK);

    connection.startMonitoring();

    expect(getState().isOffline).toBe(true);
  });

  test('reconnects at once if it was offline', () => {
    const { connection, reconnect } = startConnection();
    connection.handleNetworkState(NO_NETWORK);
    connection.stopMonitoring();
    connection.handleNetworkState(WIFI);
    reconnect.mockClear();

    connection.startMonitoring();

    expect(reconnect).toHaveBeenCalledTimes(1);
  });
});

test('leaves the connection alone while pings are answered', async () => {
  const { setReachable, reconnect } = startConnection();
  setReachable(true);

  await jest.advanceTimersByTimeAsync(120_000);

  expect(reconnect).not.toHaveBeenCalled();
});

test.each([
  ['is never answered', () => new Promise(() => {})],
  ['fails', () => Promise.reject(new Error('connection reset'))],
])('tests the connection when a ping %s', async (_, sendPing) => {
  const { setReachable, pingServer, reconnect } = startConnection();
  setReachable(true);
  pingServer.mockImplementation(sendPing);

  await jest.advanceTimersByTimeAsync(40_000);

  expect(reconnect).toHaveBeenCalledTimes(1);
});
