import { HOUR_MS } from '../../domain/time.js';

// Cloud Functions retries a failed event for 24 hours, but a push is of no use that late.
const MAX_PUSH_DELAY_MS = HOUR_MS;

export function isPushStale(dueAt, now) {
  return now - dueAt > MAX_PUSH_DELAY_MS;
}
