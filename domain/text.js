import deburr from 'lodash/deburr.js';

/** Returns `text` without case, accents or repeated white space, for search and comparison. */
export function foldText(text) {
  return deburr(text.normalize('NFKD')).toLowerCase().replace(/\s+/g, ' ').trim();
}
