import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';
import { getSearchPrefix } from '../domain/memberNames';
import { fetchMemberCount, fetchMemberPage } from '../firebase/memberQueries';
import { useConnection } from './useConnection';
import { useDebouncedValue } from './useDebouncedValue';

const QUERY_KEY = 'members';
const SEARCH_DELAY_MS = 250;

function getStatus({ data, isError }, isOffline) {
  if (data) return 'ready';
  if (isOffline) return 'offline';
  return isError ? 'error' : 'loading';
}

/** Pages through the members with a word that starts with `searchText`. Not cached offline. */
export function useMemberSearch({ conventionId, searchText, status = 'active', role = null }) {
  const { firestore } = useServices();
  const { isOffline } = useConnection();
  const namePrefix = useDebouncedValue(getSearchPrefix(searchText), SEARCH_DELAY_MS);
  const filter = { conventionId, status, role, namePrefix };
  const result = useInfiniteQuery({
    queryKey: [QUERY_KEY, filter],
    queryFn: ({ pageParam }) => fetchMemberPage(firestore, filter, pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    enabled: !isOffline,
  });

  function loadNextPage() {
    if (result.hasNextPage && !result.isFetching) result.fetchNextPage();
  }

  return {
    members: result.data?.pages.flatMap((page) => page.members) ?? [],
    isSearching: namePrefix !== '',
    status: getStatus(result, isOffline),
    retry: result.refetch,
    hasNextPage: result.hasNextPage,
    hasNextPageError: result.isFetchNextPageError,
    loadNextPage,
  };
}

/** Returns the number of active members, or undefined until the server has counted them. */
export function useMemberCount(conventionId) {
  const { firestore } = useServices();
  const { isOffline } = useConnection();
  const { data } = useQuery({
    queryKey: [QUERY_KEY, conventionId, 'count'],
    queryFn: () => fetchMemberCount(firestore, conventionId),
    enabled: !isOffline,
  });
  return data;
}

/** Returns the function that reloads the member lists and counts after a membership changes. */
export function useMemberRefresh() {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: [QUERY_KEY] });
}
