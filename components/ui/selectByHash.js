const HASH_MODULUS = 65_521;

/** Returns the same element of `items` for the same `text`. */
export function selectByHash(items, text) {
  const hash = Array.from(text).reduce(
    (total, character) => (total * 31 + character.codePointAt(0)) % HASH_MODULUS,
    0,
  );
  return items[hash % items.length];
}
