import { useMember } from './useMember';

/** Returns the name to show for `userId`, which is null on the messages of a deleted account. */
export function useAuthorName(userId) {
  const member = useMember(userId);
  if (member === null) return 'Deleted user';
  return member?.displayName ?? 'Member';
}
