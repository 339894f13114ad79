import { useAuthorName } from './useAuthorName';

/** Returns the name of a guest or a member. */
export function usePlayerName({ userId, guestName }) {
  const memberName = useAuthorName(userId);
  return guestName ?? memberName;
}
