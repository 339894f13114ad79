import { useQuery } from '@tanstack/react-query';
import { useConvention } from '../context/ConventionContext';
import { useCallFunction } from './useCallable';
import { useConnection } from './useConnection';
import { getMissingDataStatus } from './useResource';

// Phones cannot listen to `reports`, which name their reporters.
const REFETCH_INTERVAL_MS = 30_000;

/** Returns the result of `listReports` as `{ data, status, retry }`. */
export function useReports() {
  const conventionId = useConvention().convention.id;
  const callFunction = useCallFunction();
  const { isOffline } = useConnection();
  const { data, error, refetch } = useQuery({
    queryKey: ['reports', conventionId],
    queryFn: () => callFunction('listReports', { conventionId }),
    enabled: !isOffline,
    gcTime: 0,
    refetchInterval: REFETCH_INTERVAL_MS,
  });

  return { data, status: data ? 'ready' : getMissingDataStatus(error, isOffline), retry: refetch };
}
