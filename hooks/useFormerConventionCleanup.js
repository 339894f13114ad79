import { useEffect } from 'react';
import { useSession } from '../context/SessionContext';
import { getKeyConventionId } from '../domain/cacheKeys';
import { useMemberships } from './useMemberships';

/** Drops the data of each convention that the user left, was removed from, or that was deleted. */
export function useFormerConventionCleanup() {
  const { cache, resources } = useSession();
  const { data: memberships, isCurrent } = useMemberships();

  useEffect(() => {
    if (!isCurrent) return;
    const conventionIds = new Set(memberships.map((membership) => membership.conventionId));

    function isObsoleteKey(key) {
      const conventionId = getKeyConventionId(key);
      return conventionId !== null && !conventionIds.has(conventionId);
    }

    resources.resetResources(isObsoleteKey);
    cache.removeValues(isObsoleteKey);
  }, [cache, resources, memberships, isCurrent]);
}
