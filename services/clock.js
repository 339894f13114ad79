import { MINUTE_MS } from '../domain/time';

/** Creates the clock that screens read. Its listeners are called at the start of every minute. */
export function createSystemClock() {
  const listeners = new Set();
  let timer = null;

  function scheduleTick() {
    timer = setTimeout(handleTick, MINUTE_MS - (Date.now() % MINUTE_MS));
  }

  function handleTick() {
    scheduleTick();
    listeners.forEach((listener) => listener());
  }

  return {
    getNow: () => Date.now(),
    subscribe(listener) {
      if (listeners.size === 0) scheduleTick();
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) clearTimeout(timer);
      };
    },
  };
}
