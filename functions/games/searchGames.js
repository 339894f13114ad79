import { createHash } from 'node:crypto';
import { isCacheFresh } from '../../domain/games.js';
import { DAY_MS } from '../../domain/time.js';
import { readRecord, requireProfile } from '../shared/access.js';
import { toDocument } from '../shared/records.js';
import { fetchSearchResults } from './bggClient.js';
import { isExactMatch, rankSearchResults } from './rankSearchResults.js';
import { runLookup } from './runLookup.js';

// A stale result is kept this long as the answer during an outage.
const RETENTION_MS = 60 * DAY_MS;

// BoardGameGeek may cut a long list short. In a shorter list, a missing exact match does not exist.
const LONG_LIST_LENGTH = 100;

async function fetchRankedResults(config, query) {
  const results = await fetchSearchResults(config, query);
  const mayLackExactMatch =
    results.length >= LONG_LIST_LENGTH && !results.some((result) => isExactMatch(result, query));
  const exactResults = mayLackExactMatch
    ? await fetchSearchResults(config, query, { isExact: true })
    : [];
  return rankSearchResults([...exactResults, ...results], query);
}

/** The id is a hash, because a query can contain characters that a document id cannot. */
function getSearchReference(firestore, query) {
  const searchId = createHash('sha256').update(query.toLowerCase()).digest('hex');
  return firestore.doc(`gameSearches/${searchId}`);
}

export async function searchGames(dependencies, userId, { query }) {
  const { firestore, getNow } = dependencies;
  await requireProfile(firestore, firestore, userId);

  const now = getNow();
  const reference = getSearchReference(firestore, query);
  const cachedSearch = await readRecord(firestore, reference);
  if (isCacheFresh(cachedSearch, now)) return { games: cachedSearch.games };

  try {
    const games = await runLookup(dependencies, userId, (config) =>
      fetchRankedResults(config, query),
    );
    await reference.set(toDocument({ games, fetchedAt: now, expiresAt: now + RETENTION_MS }));
    return { games };
  } catch (error) {
    if (!cachedSearch) throw error;
    return { games: cachedSearch.games };
  }
}
