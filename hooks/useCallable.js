import { useMutation } from '@tanstack/react-query';
import { getErrorMessage } from '../constants/refusals';
import { useServices } from '../context/ServicesContext';
import { useSession } from '../context/SessionContext';
import { CallError, callFunction } from '../firebase/callFunction';

/** Returns `(name, data, { timeoutMs }) => result`. It rejects with a `CallError`, at once if offline. */
export function useCallFunction() {
  const { functions } = useServices();
  const { connection } = useSession();

  return async (name, data, options) => {
    if (connection?.store.getState().isOffline) {
      connection.checkConnection();
      throw new CallError(`${name} was not sent: the device is offline`, 'offline');
    }
    return callFunction(functions, name, data, options).catch((error) => {
      if (error.isOutcomeUnknown) connection?.checkConnection();
      throw error;
    });
  };
}

/** Returns the react-query mutation for the callable `name`, plus the user's `errorMessage`. */
export function useCallable(name, options) {
  const callServerFunction = useCallFunction();
  const mutation = useMutation({ mutationFn: (data) => callServerFunction(name, data, options) });
  return { ...mutation, errorMessage: mutation.error ? getErrorMessage(mutation.error) : null };
}
