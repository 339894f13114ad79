import { createResource } from './resource';

/** Holds one resource per key, so that all screens share its data and its listener. */
export function createResourceRegistry() {
  const resourcesByKey = new Map();
  let isEnabled = false;

  return {
    getResource(key, createSource) {
      if (!resourcesByKey.has(key)) {
        resourcesByKey.set(
          key,
          createResource(createSource(), () => isEnabled),
        );
      }
      return resourcesByKey.get(key);
    },

    startListeners() {
      isEnabled = true;
      resourcesByKey.forEach((resource) => resource.startListener());
    },

    stopListeners() {
      isEnabled = false;
      resourcesByKey.forEach((resource) => resource.stopListener());
    },

    resetResources(isObsoleteKey) {
      resourcesByKey.forEach((resource, key) => {
        if (isObsoleteKey(key) && resource.getState().data !== undefined) resource.resetData();
      });
    },
  };
}
