import { foldText } from './text.js';

// A phone's keyboard may replace a straight quotation mark with a curly one, or the reverse.
function foldName(name) {
  return foldText(name).replace(/['"\u2018\u2019\u201c\u201d]/g, "'");
}

/** Returns whether `typedName` confirms the deletion of `convention`. */
export function isConventionName(convention, typedName) {
  return foldName(typedName) === foldName(convention.name);
}
