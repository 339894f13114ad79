import sortBy from 'lodash/sortBy';
import { useConvention } from '../context/ConventionContext';
import { getTableSignupsQuery } from '../firebase/coreQueries';
import { useLiveQuery } from './useLiveQuery';

/** Returns `{ signups, status, retry }`, with the signups of `tableId` in sign-up order. */
export function useTableSignups(tableId) {
  const { convention } = useConvention();
  const { data, status, retry } = useLiveQuery(getTableSignupsQuery(convention.id, tableId));
  return { signups: sortBy(data, 'sequenceNumber'), status, retry };
}
