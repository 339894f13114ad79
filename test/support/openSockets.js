import { waitUntil } from './waitUntil.js';

function hasOpenSocket() {
  return process.getActiveResourcesInfo().includes('TCPSocketWrap');
}

/**
 * Waits until no socket keeps this process alive, and rejects when one stays open. Firestore's
 * `terminate` resolves before the server has closed its streams.
 */
export function waitUntilSocketsClose() {
  return waitUntil(() => !hasOpenSocket());
}
