import { createResourceRegistry } from '../../services/resourceRegistry.js';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Subscribes to a resource with cached data. `listeners` holds the running source listeners. */
function subscribeToResource() {
  const listeners = new Set();
  const registry = createResourceRegistry();
  registry.startListeners();
  const resource = registry.getResource('rooms', () => ({
    initialData: ['Library'],
    subscribe(observer) {
      listeners.add(observer);
      return () => listeners.delete(observer);
    },
    discardData: () => {},
  }));
  const unsubscribe = resource.subscribe(() => {});
  return { registry, resource, listeners, unsubscribe };
}

test('shares one listener between subscribers', () => {
  const { resource, listeners } = subscribeToResource();

  resource.subscribe(() => {});

  expect(listeners.size).toBe(1);
});

test('stops a listener 30 seconds after its last subscriber leaves', () => {
  const { listeners, unsubscribe } = subscribeToResource();

  unsubscribe();
  jest.advanceTimersByTime(29_000);
  const earlierCount = listeners.size;
  jest.advanceTimersByTime(1000);

  expect([earlierCount, listeners.size]).toEqual([1, 0]);
});

test('listens only in the foreground', () => {
  const { registry, listeners } = subscribeToResource();

  registry.stopListeners();
  const backgroundCount = listeners.size;
  registry.startListeners();

  expect([backgroundCount, listeners.size]).toEqual([0, 1]);
});

test.each([
  ['permission-denied', undefined],
  ['resource-exhausted', ['Library']],
])('after the error %s has the data %j', (code, expectedData) => {
  const { resource, listeners } = subscribeToResource();

  [...listeners][0].onError({ code });

  expect(resource.getState().data).toEqual(expectedData);
});

test('clears the error on retry', () => {
  const { resource, listeners } = subscribeToResource();
  [...listeners][0].onError({ code: 'internal' });

  resource.startListener();

  expect(resource.getState().error).toBeNull();
});
