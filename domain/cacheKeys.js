const CONVENTION_KEY_PATTERN = /^convention\/([^/]+)\//;

/** Data under this key is dropped when the user stops being a member of `conventionId`. */
export function getConventionKey(conventionId, suffix) {
  return `convention/${conventionId}/${suffix}`;
}

/** Returns the `conventionId` that `getConventionKey` put in `key`, or null for any other key. */
export function getKeyConventionId(key) {
  return CONVENTION_KEY_PATTERN.exec(key)?.[1] ?? null;
}
