import { replaceEqualDeep } from '@tanstack/react-query';

/** Creates the resource source that mirrors one live query in `cache`. */
export function createQuerySource(firestore, cache, { key, subscribe, isPinned }) {
  let data = cache.readValue(key);

  return {
    initialData: data,

    subscribe: ({ onData, onError }) =>
      subscribe(firestore, {
        onData(serverData) {
          // Unchanged records keep their identity, so that their rows do not render again.
          data = replaceEqualDeep(data, serverData);
          cache.writeValue(key, data, { isPinned });
          onData(data);
        },
        onError,
      }),

    discardData() {
      data = undefined;
      cache.removeValues((cachedKey) => cachedKey === key);
    },
  };
}
