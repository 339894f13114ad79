import { setTimeout } from 'node:timers/promises';
import { getCallableName } from './routeRequests.js';

const POLL_INTERVAL_MS = 100;
const IDLE_TIMEOUT_MS = 15_000;

// Runs in the page.
function readPageState() {
  const busyElements = document.querySelectorAll('[aria-busy="true"], [aria-label="Loading"]');
  const isVisible = (element) => element.checkVisibility();
  return {
    signature: `${document.querySelectorAll('*').length} ${document.body.innerText}`,
    isRendered: document.body.innerText.trim() !== '',
    hasPendingAssets:
      document.fonts.status !== 'loaded' || [...document.images].some((image) => !image.complete),
    isBusy: [...busyElements].some(isVisible),
  };
}

/**
 * Returns `waitForIdle(quietMs)`, which resolves when the page's content has not changed for
 * `quietMs` and nothing loads, apart from the collections and callables named in `loading`.
 */
export function createIdleWaiter(page, loading) {
  const pendingRequests = new Set();
  let lastActivityAt = Date.now();
  let hasPageError = false;
  page.on('pageerror', () => {
    hasPageError = true;
  });
  page.on('request', (request) => {
    const name = getCallableName(request);
    // A GET to Firestore is the stream of replies, which stays open.
    if (request.method() !== 'POST' || loading.includes(name)) return;
    pendingRequests.add(request);
    lastActivityAt = Date.now();
  });
  page.on('requestfinished', (request) => pendingRequests.delete(request));
  page.on('requestfailed', (request) => pendingRequests.delete(request));

  return async function waitForIdle(quietMs) {
    const deadline = Date.now() + IDLE_TIMEOUT_MS;
    let lastSignature = null;
    lastActivityAt = Date.now();
    while (Date.now() - lastActivityAt < quietMs) {
      if (Date.now() > deadline) throw new Error(`page still loads after ${IDLE_TIMEOUT_MS} ms`);
      await setTimeout(POLL_INTERVAL_MS);
      const { signature, isRendered, hasPendingAssets, isBusy } =
        await page.evaluate(readPageState);
      if (hasPageError && !isRendered) throw new Error('page is blank after an error');
      const isLoading = pendingRequests.size > 0 || (isBusy && loading.length === 0);
      if (signature !== lastSignature || !isRendered || hasPendingAssets || isLoading) {
        lastActivityAt = Date.now();
      }
      lastSignature = signature;
    }
  };
}
