import { useSession } from '../context/SessionContext';
import { getOwnMembershipsQuery } from '../firebase/coreQueries';
import { useLiveQuery } from './useLiveQuery';

/** Returns the live query result of the user's active memberships. */
export function useMemberships() {
  const { userId } = useSession();
  return useLiveQuery(getOwnMembershipsQuery(userId));
}
