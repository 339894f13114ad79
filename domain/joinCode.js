/** Returns `text` in upper case, without the spaces and dashes that typing or pasting adds. */
export function normalizeJoinCode(text) {
  return text.replace(/[\s\u200b\u2010-\u2015-]/g, '').toUpperCase();
}
