/** Creates an AsyncStorage in memory. Like Android's, it rejects a write past `maxByteCount`. */
export function createMemoryStorage({ maxByteCount = 6 * 1024 * 1024 } = {}) {
  let values = new Map();

  function countBytes(entries) {
    return [...entries].reduce((total, [key, text]) => total + Buffer.byteLength(key + text), 0);
  }

  async function multiSet(pairs) {
    const updatedValues = new Map([...values, ...pairs]);
    if (countBytes(updatedValues) > maxByteCount) throw new Error('database or disk is full');
    values = updatedValues;
  }

  return {
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => values.get(key) ?? null,
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    setItem: (key, text) => multiSet([[key, text]]),
    multiSet,
    removeItem: async (key) => void values.delete(key),
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
    getByteCount: () => countBytes(values),
  };
}
