import sortBy from 'lodash/sortBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { foldText } from '../../domain/text.js';

const MAX_RESULT_COUNT = 25;

/** Folds `text` and drops its punctuation, so that "brass birmingham" is an exact match. */
function foldTitle(text) {
  return foldText(text.replace(/[\p{P}\p{S}]/gu, ' '));
}

export function isExactMatch({ title }, query) {
  return foldTitle(title) === foldTitle(query);
}

function getMatchRank(result, query) {
  if (isExactMatch(result, query)) return 0;
  return foldTitle(result.title).startsWith(foldTitle(query)) ? 1 : 2;
}

/**
 * Returns the best `results` for `query`: exact, then prefix, then other matches. Within a rank,
 * shorter titles come first, which puts a game ahead of its expansions, and then newer games.
 */
export function rankSearchResults(results, query) {
  return sortBy(uniqBy(results, 'bggId'), [
    (result) => getMatchRank(result, query),
    ({ title }) => title.length,
    ({ yearPublished }) => -(yearPublished ?? 0),
  ]).slice(0, MAX_RESULT_COUNT);
}
