import { getConventionQuery } from '../firebase/coreQueries';
import { useLiveQuery } from './useLiveQuery';

/** Returns the live query result of one of the user's conventions, whether or not it is open. */
export function useConventionDetails(conventionId) {
  return useLiveQuery(getConventionQuery(conventionId));
}
