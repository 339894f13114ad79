import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useSession } from '../context/SessionContext';
import { useUnregisterDevice } from './useDeviceRegistration';
import { useClearOutbox } from './useOutbox';

const MUTATION_KEY = ['signOut'];

/** Returns the mutation that removes the user's data from this phone and signs out, also offline. */
export function useSignOut() {
  const { signOut } = useSession();
  const unregisterDevice = useUnregisterDevice();
  const clearOutbox = useClearOutbox();

  return useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: async () => {
      // Both need the session, and a failure of either must not keep the user signed in.
      await Promise.allSettled([unregisterDevice(), clearOutbox()]);
      await signOut();
    },
  });
}

export function useIsSigningOut() {
  return useIsMutating({ mutationKey: MUTATION_KEY }) > 0;
}
