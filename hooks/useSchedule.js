import { useConvention } from '../context/ConventionContext';
import { useSession } from '../context/SessionContext';
import { buildSchedule } from '../domain/schedule';
import { getOwnSignupsQuery } from '../firebase/coreQueries';
import { useLiveQuery } from './useLiveQuery';
import { combineResults } from './useResource';
import { useTables } from './useTables';

/** Returns `{ entries, status, retry }` for the open convention. See `buildSchedule`. */
export function useSchedule() {
  const { userId } = useSession();
  const { convention } = useConvention();
  const tables = useTables();
  const signups = useLiveQuery(getOwnSignupsQuery(convention.id, userId));
  const entries = buildSchedule(userId, signups.data ?? [], tables.tablesById);
  return { entries, ...combineResults([tables, signups]) };
}
