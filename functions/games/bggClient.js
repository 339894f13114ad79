import pRetry, { AbortError } from 'p-retry';
import { parseSearchResponse, parseThingResponse } from './bggParser.js';

export const BGG_BATCH_SIZE = 20;

// A host is waiting for most requests. Longer outages are retried through `gameRequests`.
const RETRY_COUNT = 2;

/** 202 means that the request is queued. BoardGameGeek throttles with 429, 500 and 503. */
function isTransientStatus(status) {
  return status === 202 || status === 429 || status >= 500;
}

async function fetchXml({ token, timeoutMs }, url) {
  const response = await fetch(url, {
    headers: { Authorization: `Bearer ${token}` },
    signal: AbortSignal.timeout(timeoutMs),
  }).catch((error) => {
    // `fetch` reports every network failure as "fetch failed"; the cause says which one.
    throw new Error(`GET ${url.pathname} failed: ${(error.cause ?? error).message}`);
  });
  const body = await response.text();
  if (response.status === 200) return body;

  const hint = response.status === 401 ? '; check the secret BGG_TOKEN' : '';
  const error = new Error(`GET ${url.pathname} returned HTTP ${response.status}${hint}`);
  throw isTransientStatus(response.status) ? error : new AbortError(error);
}

function requestItems(config, path, params, parseResponse) {
  const url = new URL(`${path}?${new URLSearchParams(params)}`, config.baseUrl);
  return pRetry(async () => parseResponse(await fetchXml(config, url)), {
    retries: RETRY_COUNT,
    minTimeout: config.retryDelayMs,
    maxRetryTime: 2 * config.timeoutMs,
    randomize: true,
  });
}

/** Returns BoardGameGeek's matches for `query`, in its alphabetical order. */
export function fetchSearchResults(config, query, { isExact = false } = {}) {
  const params = { query, type: 'boardgame', ...(isExact && { exact: 1 }) };
  return requestItems(config, 'search', params, parseSearchResponse);
}

/** Returns the games for at most `BGG_BATCH_SIZE` ids. An unknown id has no entry. */
export function fetchGames(config, bggIds) {
  // A `type` parameter would drop expansions from the result.
  return requestItems(config, 'thing', { id: bggIds.join(','), stats: 1 }, parseThingResponse);
}
