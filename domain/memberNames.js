import range from 'lodash/range.js';
import uniq from 'lodash/uniq.js';
import { foldText } from './text.js';

// This bounds the size of a membership and the number of its index entries.
const MAX_PREFIX_LENGTH = 20;

// Slicing by code point never splits a surrogate pair, which Firestore cannot store.
function truncateText(text, length) {
  return [...text].slice(0, length).join('');
}

function listPrefixes(text) {
  return range(MAX_PREFIX_LENGTH + 1).map((length) => truncateText(text, length));
}

/** Returns the value to look up in `searchPrefixes`. The empty string matches every member. */
export function getSearchPrefix(searchText) {
  return truncateText(foldText(searchText), MAX_PREFIX_LENGTH);
}

/**
 * Returns the fields of a membership that derive from `displayName`. `searchName` is the sort key.
 * Firestore has no text search, so `searchPrefixes` lists the name's prefixes from each word on.
 */
export function getMemberNameFields(displayName) {
  const searchName = foldText(displayName);
  const wordIndexes = [...searchName.matchAll(/[^ ("“-]+/g)].map((match) => match.index);
  const searchPrefixes = uniq(
    [0, ...wordIndexes].flatMap((index) => listPrefixes(searchName.slice(index))),
  );
  return { displayName, searchName, searchPrefixes };
}
