import { useEffect } from 'react';
import { useSession } from '../context/SessionContext';
import { useMemberships } from './useMemberships';

const LAST_CONVENTION_KEY = 'lastConventionId';

/** Returns the id of the convention last opened, or null if the user is no longer its member. */
export function useLastConventionId() {
  const { cache } = useSession();
  const { data: memberships = [] } = useMemberships();
  const conventionId = cache.readValue(LAST_CONVENTION_KEY);
  const isMember = memberships.some((membership) => membership.conventionId === conventionId);
  return isMember ? conventionId : null;
}

/** Records `conventionId`, unless it is null, as the convention last opened. */
export function useLastConventionRecord(conventionId) {
  const { cache } = useSession();
  useEffect(() => {
    if (conventionId) cache.writeValue(LAST_CONVENTION_KEY, conventionId, { isPinned: true });
  }, [cache, conventionId]);
}
