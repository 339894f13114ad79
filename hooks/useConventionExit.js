import { useRouter } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useConvention } from '../context/ConventionContext';
import { useCallable } from './useCallable';

/**
 * Returns `useCallable(callableName)` for a callable that ends the user's membership, plus
 * `exitConvention(data)`, which calls it and then shows the list of conventions.
 */
export function useConventionExit(callableName) {
  const router = useRouter();
  const { convention } = useConvention();
  const call = useCallable(callableName);
  const isPendingRef = useRef(false);

  // The membership ends before the server's clean-up does, and that unmounts the convention.
  useEffect(
    () => () => {
      if (isPendingRef.current) router.dismissTo('/conventions');
    },
    [router],
  );

  function handleSettled(_, error) {
    isPendingRef.current = false;
    if (!error) router.dismissTo('/conventions');
  }

  function exitConvention(data) {
    isPendingRef.current = true;
    call.mutate({ ...data, conventionId: convention.id }, { onSettled: handleSettled });
  }

  return { ...call, exitConvention };
}
