import { useMutation } from '@tanstack/react-query';
import { getErrorMessage } from '../constants/refusals';
import { useServices } from '../context/ServicesContext';
import { useSession } from '../context/SessionContext';
import { CallError } from '../firebase/callFunction';
import { useConnection } from './useConnection';

/** Returns the mutation for `writeProfile(firestore, userId, value)`, plus the user's `errorMessage`. */
export function useProfileMutation(writeProfile) {
  const { firestore } = useServices();
  const { userId } = useSession();
  const { isOffline } = useConnection();

  const mutation = useMutation({
    mutationFn: async (value) => {
      // Firestore would queue the write in memory and lose it when the app ends.
      if (isOffline) {
        throw new CallError(`users/${userId} was not written: the device is offline`, 'offline');
      }
      await writeProfile(firestore, userId, value);
    },
  });
  return { ...mutation, errorMessage: mutation.error ? getErrorMessage(mutation.error) : null };
}
