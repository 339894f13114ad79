/** Returns `text` in upper case, without the spaces and dashes that typing or pasting adds. */
export function normalizeJoinCode(text) {
  return text.replace(/[\s\u200b\u2010-\u2015-]/g, '').toUpperCase();
}

/** The characters of generated codes. It omits those that look alike: 0 and O; 1, I and L. */
export const JOIN_CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';
