import { useServices } from '../context/ServicesContext';
import { useSession } from '../context/SessionContext';
import { createQuerySource } from '../services/querySource';
import { useResource } from './useResource';

/** Reads `liveQuery` from the cache at once, then from its listener. Pass null to read nothing. */
export function useLiveQuery(liveQuery) {
  const { firestore } = useServices();
  const { cache, resources } = useSession();
  const resource =
    liveQuery &&
    resources?.getResource(liveQuery.key, () => createQuerySource(firestore, cache, liveQuery));
  return useResource(resource);
}
