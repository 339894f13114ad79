import { useConvention } from '../context/ConventionContext';

/** Returns whether the pause applies to the user. Organizers can always post. */
export function usePostingPaused() {
  const { convention, isOrganizer } = useConvention();
  return Boolean(convention.postingPaused) && !isOrganizer;
}
