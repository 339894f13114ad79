import deburr from 'lodash/deburr.js';

/** Returns `text` without case, accents or repeated white space, for search and comparison. */
export function foldText(text) {
  return deburr(text.normalize('NFKD')).toLowerCase().replace(/\s+/g, ' ').trim();
}

/** Formats `count` with its noun, as "1 table" or "1,200 tables". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count.toLocaleString('en')} ${count === 1 ? singular : plural}`;
}
