import clamp from 'lodash/clamp.js';
import compact from 'lodash/compact.js';
import truncate from 'lodash/truncate.js';
import uniq from 'lodash/uniq.js';
import { LIMITS } from './limits.js';
import { DAY_MS } from './time.js';

export const GAME_CACHE_MS = 7 * DAY_MS;
export const DURATION_STEP_MIN = 15;

/** `entry` is a cached game or search result, or null when nothing is cached. */
export function isCacheFresh(entry, now) {
  return entry !== null && now - entry.fetchedAt < GAME_CACHE_MS;
}

/** Returns the fields that a table copies from `game`, which is null or undefined when unknown. */
export function getTableGameFields(game) {
  return { thumbUrl: game?.thumbUrl ?? null, weight: game?.weight ?? null };
}

const WEIGHT_LABELS = ['Light', 'Medium light', 'Medium', 'Medium heavy', 'Heavy'];

/** Formats `weight` as "2.3". */
export function formatWeight(weight) {
  return weight.toFixed(1);
}

/** Returns BoardGameGeek's name for the whole number nearest to `weight`. */
export function getWeightLabel(weight) {
  return WEIGHT_LABELS[Math.round(weight) - 1];
}

/** Formats the player count of `game` as "3–4 players", or returns null when it is unknown. */
export function formatPlayerRange({ minPlayers, maxPlayers }) {
  const counts = uniq(compact([minPlayers, maxPlayers]));
  if (counts.length === 0) return null;
  return `${counts.join('–')} ${counts.at(-1) === 1 ? 'player' : 'players'}`;
}

/** Returns the `seats` and `durationMin` that suit `game`. A value that it lacks is omitted. */
export function suggestTableFields({ maxPlayers, playingTimeMin }) {
  const { seats, durationMin } = LIMITS;
  const roundedTimeMin = Math.ceil(playingTimeMin / DURATION_STEP_MIN) * DURATION_STEP_MIN;
  return {
    ...(maxPlayers && { seats: clamp(maxPlayers, seats.min, seats.max) }),
    ...(playingTimeMin && { durationMin: clamp(roundedTimeMin, durationMin.min, durationMin.max) }),
  };
}

/** Returns `title` short enough to fit within a button's label or a line of a list. */
export function shortenTitle(title) {
  return truncate(title, { length: 24, omission: '…', separator: /[:,]? / });
}
