import { LIMITS } from './limits.js';

/** The characters of generated codes. It omits those that look alike: 0 and O; 1, I and L. */
export const JOIN_CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

const INVITATION_LINK_PATTERN = /\/join\/([A-Za-z0-9]+)/;

/** Returns `text` in upper case, without the spaces and dashes that typing or pasting adds. */
export function normalizeJoinCode(text) {
  return text.replace(/[\s\u200b\u2010-\u2015-]/g, '').toUpperCase();
}

/**
 * Returns the code, possibly incomplete, after a field that held `previousCode` changed to `text`.
 * A pasted code or invitation replaces `previousCode`.
 */
export function parseJoinCodeInput(text, previousCode) {
  const linkedCode = INVITATION_LINK_PATTERN.exec(text)?.[1];
  const characters = normalizeJoinCode(linkedCode ?? text).replace(/[^A-Z0-9]/g, '');
  const appended = characters.startsWith(previousCode) ? characters.slice(previousCode.length) : '';
  const code = appended.length >= LIMITS.joinCodeLength ? appended : characters;
  return code.slice(0, LIMITS.joinCodeLength);
}
