import sortBy from 'lodash/sortBy';
import { useEffect } from 'react';
import { getConventionQuery, getRoomsQuery } from '../firebase/coreQueries';
import { useLiveQuery } from './useLiveQuery';
import { useMemberships } from './useMemberships';
import { combineResults } from './useResource';

/**
 * Returns `{ convention, rooms, membership, status, retry }`. `status` is that of a live query, or
 * "not-member".
 */
export function useConventionData(conventionId) {
  const memberships = useMemberships();
  const membership = memberships.data?.find((item) => item.conventionId === conventionId);
  const convention = useLiveQuery(getConventionQuery(conventionId));
  const rooms = useLiveQuery(membership ? getRoomsQuery(conventionId) : null);
  const { status, retry } = combineResults([memberships, convention, rooms]);
  const isDenied = convention.error?.code === 'permission-denied';
  const retryConvention = convention.retry;

  // Joining makes a read that the rules denied possible.
  useEffect(() => {
    if (membership) retryConvention();
  }, [membership, retryConvention]);

  function getStatus() {
    // The rules decide, because the membership list can lag behind a join.
    if (isDenied) return membership ? 'loading' : 'not-member';
    // The data is null while the convention's deletion is in progress.
    return convention.data === null ? 'not-member' : status;
  }

  return {
    convention: convention.data,
    rooms: sortBy(rooms.data, 'order'),
    membership,
    status: getStatus(),
    retry,
  };
}
