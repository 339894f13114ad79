import { useConvention } from '../context/ConventionContext';
import { getMemberQuery } from '../firebase/coreQueries';
import { useLiveQuery } from './useLiveQuery';

/**
 * Returns the membership of `userId` in the open convention: undefined until it is known, and null
 * for a null `userId` or a deleted account.
 */
export function useMember(userId) {
  const { convention } = useConvention();
  const { data } = useLiveQuery(userId ? getMemberQuery(convention.id, userId) : null);
  return userId ? data : null;
}
