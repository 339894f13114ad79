import pick from 'lodash/pick';
import { useConvention } from '../../context/ConventionContext';
import { useCallable } from '../../hooks/useCallable';
import { REMOVE_MEMBER } from '../members/memberChanges';
import { ConfirmSheet } from '../ui/ConfirmSheet';

const REMOVALS = {
  message: {
    callableName: 'deleteMessage',
    getData: (messageId) => ({ messageId }),
    title: 'Delete this message?',
    message: 'Its text is erased for everyone. This can’t be undone.',
    confirmLabel: 'Delete message',
  },
  post: {
    callableName: 'closeLfgPost',
    getData: (postId) => ({ postId }),
    title: 'Close this post?',
    message: 'It leaves the list for everyone. People who answered can still use its thread.',
    confirmLabel: 'Close post',
  },
  member: {
    ...pick(REMOVE_MEMBER, 'callableName', 'title', 'message'),
    getData: (userId, conventionId) => ({ userId, conventionId }),
    confirmLabel: REMOVE_MEMBER.label,
  },
};

/** Deletes a message, closes a post or removes a member, as `targetKind` says, after a confirmation. */
export function RemovalSheet({ visible, onClose, onRemoved, targetKind, targetId, subtitle }) {
  const conventionId = useConvention().convention.id;
  const { callableName, getData, ...wording } = REMOVALS[targetKind];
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
      onConfirm={() =>
        removal.mutate(getData(targetId, conventionId), { onSuccess: handleSuccess })
      }
      subtitle={subtitle}
      destructive
      pending={removal.isPending}
      error={removal.errorMessage}
      {...wording}
    />
  );
}
