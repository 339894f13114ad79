import { useQuery } from '@tanstack/react-query';
import { useConvention } from '../context/ConventionContext';
import { useCallFunction } from './useCallable';
import { useConnection } from './useConnection';

function getStatus({ data, isError }, isOffline) {
  if (data) return 'ready';
  if (isOffline) return 'offline';
  return isError ? 'error' : 'loading';
}

/** Returns the result of `listReports` as `{ data, status, retry }`. */
export function useReports() {
  const conventionId = useConvention().convention.id;
  const callFunction = useCallFunction();
  const { isOffline } = useConnection();
  const query = useQuery({
    queryKey: ['reports', conventionId],
    queryFn: () => callFunction('listReports', { conventionId }),
    enabled: !isOffline,
    gcTime: 0,
  });

  return { data: query.data, status: getStatus(query, isOffline), retry: query.refetch };
}
