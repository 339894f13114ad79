// Covers the reload and the time that the app waits for the server's first reply.
const OFFLINE_TIMEOUT_MS = 20_000;

// Runs in the page, where AsyncStorage is localStorage.
function hasTableManifest() {
  return Object.keys(localStorage).some((key) => key.endsWith('/tables/manifest'));
}

// Runs in the page. Like a real eviction, it keeps the manifest and the schedule's shard.
function evictAlternateShards() {
  Object.keys(localStorage)
    .filter((key) => /\/tables\/\d+-\d+$/.test(key))
    .sort()
    .filter((key, index) => index % 2 === 0)
    .forEach((key) => localStorage.removeItem(key));
}

/** The `steps` that restart the app with half of its cached tables and no reply from Firestore. */
export async function restartWithPartialCache(page) {
  await page.waitForFunction(hasTableManifest);
  await page.route(/\/Listen\/channel/, (route) => route.abort());
  await page.evaluate(evictAlternateShards);
  await page.reload();
  await page
    .getByText('You’re offline')
    .filter({ visible: true })
    .first()
    .waitFor({ timeout: OFFLINE_TIMEOUT_MS });
}
