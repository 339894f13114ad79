import { createContext, use } from 'react';

export const ConventionContext = createContext(null);

/** Returns `{ convention, rooms, membership, isOrganizer }` of the open convention. */
export function useConvention() {
  return use(ConventionContext);
}
