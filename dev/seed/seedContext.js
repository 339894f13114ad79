import { getConventionDay, MINUTE_MS } from '../../domain/time.js';
import { DEFAULT_NAMESPACE } from '../testLogins.js';
import { createSeedIds } from './seedIds.js';

const HALF_HOUR_MS = 30 * MINUTE_MS;

/** Returns the values that every seed record derives from. `coverOrigin` serves the covers. */
export function createSeedContext({ namespace = DEFAULT_NAMESPACE, now, timezone, coverOrigin }) {
  return {
    ids: createSeedIds(namespace, now),
    now,
    timezone,
    coverOrigin,
    today: getConventionDay(now, timezone),
    // A table 60 minutes after this instant stays open for at least half an hour.
    currentHalfHourAt: now - (now % HALF_HOUR_MS),
  };
}
