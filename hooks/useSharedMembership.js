import { useState } from 'react';
import { getMemberQuery } from '../firebase/coreQueries';
import { useLiveQuery } from './useLiveQuery';
import { useMemberships } from './useMemberships';

/**
 * Returns `{ data, status }` for the first membership that `userId` has in one of the signed-in
 * user's conventions, the only source of another person's name. `data` is null without one.
 */
export function useSharedMembership(userId) {
  const ownMemberships = useMemberships();
  const [conventionIndex, setConventionIndex] = useState(0);
  const conventionId = ownMemberships.data?.[conventionIndex]?.conventionId;
  const membership = useLiveQuery(conventionId ? getMemberQuery(conventionId, userId) : null);
  if (membership.data === null) setConventionIndex(conventionIndex + 1);

  return conventionId ? membership : { data: null, status: ownMemberships.status };
}
