import { useQuery } from '@tanstack/react-query';
import { useCallFunction } from './useCallable';

/** Returns the react-query result for a contact note. Nothing is kept: access to it can end. */
export function useContactNote(tableId, userId) {
  const callServerFunction = useCallFunction();
  return useQuery({
    queryKey: ['contactNote', tableId, userId],
    queryFn: () => callServerFunction('getContactNote', { tableId, userId }),
    select: ({ contactNote }) => contactNote,
    gcTime: 0,
  });
}
