import { startPrivateBggServer } from './bgg.js';
import { createBackEnd } from './createBackEnd.js';

/**
 * Creates a back end with its own project, stand-in and clock, because the game cache and its
 * request queue are shared by all conventions.
 */
export async function createGamesBackEnd() {
  const backEnd = createBackEnd();
  const bgg = await startPrivateBggServer();
  let now = Date.now();
  Object.assign(backEnd.dependencies, { getBggConfig: () => bgg.config, getNow: () => now });
  return {
    ...backEnd,
    bgg,
    advanceClock(durationMs) {
      now += durationMs;
    },
  };
}
