import { getConventionDay, toZonedMoment } from '../../domain/time.js';
import { DEFAULT_NAMESPACE } from '../testLogins.js';
import { createSeedIds } from './seedIds.js';

/** Returns the values that every seed record derives from. `coverOrigin` serves the covers. */
export function createSeedContext({ namespace = DEFAULT_NAMESPACE, now, timezone, coverOrigin }) {
  return {
    ids: createSeedIds(namespace, now),
    now,
    timezone,
    coverOrigin,
    today: getConventionDay(now, timezone),
    currentHourAt: toZonedMoment(now, timezone).startOf('hour').valueOf(),
  };
}
