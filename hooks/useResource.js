import noop from 'lodash/noop';
import { useSyncExternalStore } from 'react';
import { useConnection } from './useConnection';

const EMPTY_STATE = { data: undefined, isCurrent: false, error: null };
const EMPTY_RESOURCE = { subscribe: () => noop, getState: () => EMPTY_STATE, startListener: noop };

export function getMissingDataStatus(error, isOffline) {
  if (error) return 'error';
  return isOffline ? 'offline' : 'loading';
}

/**
 * Subscribes to `resource`, which may be null, and returns
 * `{ data, status, isCurrent, error, retry }`. "offline" means that the data was never downloaded.
 */
export function useResource(resource) {
  const { subscribe, getState, startListener } = resource ?? EMPTY_RESOURCE;
  const state = useSyncExternalStore(subscribe, getState);
  const { isOffline } = useConnection();
  const status = state.data === undefined ? getMissingDataStatus(state.error, isOffline) : 'ready';
  return { ...state, status, retry: startListener };
}

/** Returns the `{ status, retry }` of several results, which is "ready" when all of them are. */
export function combineResults(results) {
  const statuses = results.map((result) => result.status);
  return {
    status: ['error', 'offline', 'loading'].find((status) => statuses.includes(status)) ?? 'ready',
    retry: () => results.forEach((result) => result.retry()),
  };
}
