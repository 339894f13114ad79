import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { GAME_CACHE_MS } from '../domain/games';
import { searchGamesSchema } from '../domain/schemas/game';
import { useCallFunction } from './useCallable';
import { useDebouncedValue } from './useDebouncedValue';

const DEBOUNCE_MS = 350;

function isValidQuery(query) {
  return searchGamesSchema.safeParse({ query }).success;
}

/**
 * Searches BoardGameGeek for `text` once typing pauses. Returns `{ status, games, error, retry }`,
 * where `status` is "idle", "loading", "error" or "ready". Earlier `games` stay while it loads.
 */
export function useGameSearch(text) {
  const callServerFunction = useCallFunction();
  const query = text.trim().toLowerCase();
  const debouncedQuery = useDebouncedValue(query, DEBOUNCE_MS);
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['searchGames', debouncedQuery],
    queryFn: () => callServerFunction('searchGames', { query: debouncedQuery }),
    enabled: isValidQuery(debouncedQuery),
    placeholderData: keepPreviousData,
    staleTime: GAME_CACHE_MS,
    gcTime: Infinity,
  });

  function getStatus() {
    if (!isValidQuery(query)) return 'idle';
    if (isFetching || query !== debouncedQuery) return 'loading';
    return error ? 'error' : 'ready';
  }

  return { status: getStatus(), games: data?.games ?? [], error, retry: refetch };
}
