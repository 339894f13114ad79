import { useSession } from '../context/SessionContext';
import { getProfileQuery } from '../firebase/coreQueries';
import { useLiveQuery } from './useLiveQuery';

/** Returns the live query result of `users/{uid}`. Its data is null before the profile is set up. */
export function useProfile() {
  const { userId } = useSession();
  return useLiveQuery(userId ? getProfileQuery(userId) : null);
}
