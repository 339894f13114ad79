import { HttpsError } from 'firebase-functions/https';

/**
 * Creates the error that a callable throws to refuse a request. `message` is technical; the app
 * maps `reason` and `details` to the user's words.
 */
export function createRefusal(code, reason, message, details = {}) {
  return new HttpsError(code, message, { reason, ...details });
}
