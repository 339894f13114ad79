import { getGameQuery } from '../firebase/coreQueries';
import { useLiveQuery } from './useLiveQuery';

/** Returns the live query result of `games/{bggId}`. Its data is null until the server fetches it. */
export function useGame(bggId) {
  return useLiveQuery(bggId ? getGameQuery(bggId) : null);
}
