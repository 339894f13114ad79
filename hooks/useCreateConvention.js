import { useMutation } from '@tanstack/react-query';
import omit from 'lodash/omit';
import { useState } from 'react';
import { useCallFunction } from './useCallable';

/**
 * Returns the mutation that creates `conventionId` from the form's values, plus `mayExist`, which is
 * true once a call got no reply. The server ignores the values of a repeat, so an update follows
 * it. The update cannot change `roomNames`.
 */
export function useCreateConvention(conventionId) {
  const callFunction = useCallFunction();
  const [mayExist, setMayExist] = useState(false);

  const mutation = useMutation({
    async mutationFn(values) {
      await callFunction('createConvention', { ...values, conventionId });
      if (!mayExist) return;
      await callFunction('updateConvention', { ...omit(values, 'roomNames'), conventionId });
    },
    onError(error) {
      if (error.isOutcomeUnknown) setMayExist(true);
    },
  });
  return { ...mutation, mayExist };
}
