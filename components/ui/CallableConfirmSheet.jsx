import { useCallable } from '../../hooks/useCallable';
import { ConfirmSheet } from './ConfirmSheet';

/** A ConfirmSheet that calls `callableName` with `data`, and closes when that succeeds. */
export function CallableConfirmSheet({ callableName, data, onClose, onSuccess, ...sheetProps }) {
  const callable = useCallable(callableName);

  function handleClose() {
    callable.reset();
    onClose();
  }

  function handleSuccess() {
    handleClose();
    onSuccess?.();
  }

  return (
    <ConfirmSheet
      pending={callable.isPending}
      error={callable.errorMessage}
      onConfirm={() => callable.mutate(data, { onSuccess: handleSuccess })}
      onClose={handleClose}
      {...sheetProps}
    />
  );
}
