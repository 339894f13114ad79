import { DAY_MS } from './time.js';

export const GAME_CACHE_MS = 7 * DAY_MS;

/** `entry` is a cached game or search result, or null when nothing is cached. */
export function isCacheFresh(entry, now) {
  return entry !== null && now - entry.fetchedAt < GAME_CACHE_MS;
}

/** Returns the fields that a table copies from `game`, which is null or undefined when unknown. */
export function getTableGameFields(game) {
  return { thumbUrl: game?.thumbUrl ?? null, weight: game?.weight ?? null };
}
