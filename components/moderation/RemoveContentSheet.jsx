import { useCallable } from '../../hooks/useCallable';
import { ConfirmSheet } from '../ui/ConfirmSheet';

const REMOVALS = {
  message: {
    callableName: 'deleteMessage',
    idField: 'messageId',
    title: 'Delete this message?',
    message: 'Its text is erased for everyone. This can’t be undone.',
    confirmLabel: 'Delete message',
  },
  post: {
    callableName: 'closeLfgPost',
    idField: 'postId',
    title: 'Close this post?',
    message: 'It leaves the list for everyone. People who answered can still use its thread.',
    confirmLabel: 'Close post',
  },
};

/** Deletes a message or closes a post, as `targetKind` says, after a confirmation. */
export function RemoveContentSheet({ visible, onClose, onRemoved, targetKind, targetId }) {
  const { callableName, idField, ...wording } = REMOVALS[targetKind];
  const removal = useCallable(callableName);

  function handleClose() {
    removal.reset();
    onClose();
  }

  function handleSuccess() {
    onClose();
    onRemoved?.();
  }

  return (
    <ConfirmSheet
      visible={visible}
      onClose={handleClose}
      onConfirm={() => removal.mutate({ [idField]: targetId }, { onSuccess: handleSuccess })}
      destructive
      pending={removal.isPending}
      error={removal.errorMessage}
      {...wording}
    />
  );
}
