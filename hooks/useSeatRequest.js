import { useMutation } from '@tanstack/react-query';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useState } from 'react';
import { useCallFunction } from './useCallable';
import { usePushPermission } from './usePushPermission';

/**
 * Runs the user's sign-up, switch or leave at `tableId`. `entry` is their live schedule entry there,
 * or undefined. The entry decides the outcome, because a request without a reply may still commit.
 *
 * `status` is one of:
 * - "idle": nothing was requested, or `entry` shows the outcome;
 * - "confirming": the confirm sheet is open, with `isSending` and a refusal in `error`;
 * - "accepted": the server has sent `reply`, and `entry` has not changed yet;
 * - "unanswered": no reply arrived, and `entry` has not changed.
 */
export function useSeatRequest(tableId, entry) {
  const callServerFunction = useCallFunction();
  const { requestPermission } = usePushPermission();
  const [request, setRequest] = useState(null);
  const mutation = useMutation({
    mutationFn: ({ name, data }) => callServerFunction(name, data),
    onSuccess(result) {
      if (!result?.kind) return;
      const { Success, Warning } = NotificationFeedbackType;
      notificationAsync(result.kind === 'seated' ? Success : Warning);
      requestPermission();
    },
  });

  if (request && request.expectsEntry === Boolean(entry)) setRequest(null);

  function getStatus() {
    if (!request) return 'idle';
    if (mutation.isSuccess) return 'accepted';
    return mutation.error?.isOutcomeUnknown ? 'unanswered' : 'confirming';
  }

  return {
    status: getStatus(),
    reply: mutation.data,
    error: mutation.error,
    isSending: mutation.isPending,
    sentRequest: mutation.variables,
    hasLostLastSeat: mutation.data?.kind === 'reserve' && mutation.variables.expectsSeat,

    openConfirmation() {
      mutation.reset();
      setRequest({ expectsEntry: !entry });
    },
    closeConfirmation: () => setRequest(null),

    /** `expectsSeat` records whether the sheet offered a seat or the reserve. */
    signUp: (expectsSeat) =>
      mutation.mutate({ name: 'signUpForTable', data: { tableId }, expectsSeat }),
    switchFromTable: (fromTableId) =>
      mutation.mutate({
        name: 'switchTable',
        data: { fromTableId, toTableId: tableId },
        expectsSeat: true,
      }),
    leaveTable: () => mutation.mutate({ name: 'leaveTable', data: { tableId } }),
  };
}
