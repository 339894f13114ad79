import { AppState } from 'react-native';
import { MINUTE_MS } from '../domain/time';

/**
 * Creates the clock that screens read. Its listeners are called at the start of every minute, and
 * when the app returns to the foreground, because timers stop while the phone sleeps.
 */
export function createSystemClock() {
  const listeners = new Set();
  let timer = null;
  let appStateSubscription = null;

  function scheduleTick() {
    clearTimeout(timer);
    timer = setTimeout(handleTick, MINUTE_MS - (Date.now() % MINUTE_MS));
  }

  function handleTick() {
    scheduleTick();
    listeners.forEach((listener) => listener());
  }

  function startTicking() {
    scheduleTick();
    appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') handleTick();
    });
  }

  function stopTicking() {
    clearTimeout(timer);
    appStateSubscription.remove();
  }

  return {
    getNow: () => Date.now(),
    subscribe(listener) {
      if (listeners.size === 0) startTicking();
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) stopTicking();
      };
    },
  };
}
