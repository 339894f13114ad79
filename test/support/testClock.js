/** Creates a phone clock that follows the real time until `setNow` fixes it at an instant. */
export function createTestClock(initialNow = null) {
  const listeners = new Set();
  let fixedNow = initialNow;

  return {
    getNow: () => fixedNow ?? Date.now(),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setNow(now) {
      fixedNow = now;
      listeners.forEach((listener) => listener());
    },
  };
}
