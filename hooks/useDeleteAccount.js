import { useMutation } from '@tanstack/react-query';
import { useCallFunction } from './useCallable';
import { useSignOut } from './useSignOut';

const DELETION_TIMEOUT_MS = 120_000;

/** Returns the mutation for `{ eraseMessages, successors }`. Each successor is a membership. */
export function useDeleteAccount() {
  const callFunction = useCallFunction();
  const { mutateAsync: signOut } = useSignOut();

  return useMutation({
    mutationFn: async ({ eraseMessages, successors }) => {
      for (const { conventionId, userId } of successors) {
        await callFunction('setMemberRole', { conventionId, userId, role: 'organizer' });
      }
      await callFunction('deleteAccount', { eraseMessages }, { timeoutMs: DELETION_TIMEOUT_MS });
      await signOut();
    },
  });
}
