import { useMutation } from '@tanstack/react-query';
import { getErrorMessage } from '../../constants/refusals';
import { useAuthorName } from '../../hooks/useAuthorName';
import { useBlockedUsers } from '../../hooks/useBlockedUsers';
import { ConfirmSheet } from '../ui/ConfirmSheet';

export function BlockSheet({ visible, onClose, userId }) {
  const name = useAuthorName(userId);
  const { blockUser } = useBlockedUsers();
  const block = useMutation({ mutationFn: () => blockUser(userId), onSuccess: onClose });

  function handleClose() {
    block.reset();
    onClose();
  }

  return (
    <ConfirmSheet
      visible={visible}
      onClose={handleClose}
      onConfirm={block.mutate}
      title={`Block ${name}?`}
      message="You won’t see their messages or posts, and they won’t be told. You can unblock them in Settings."
      confirmLabel="Block"
      destructive
      pending={block.isPending}
      error={block.error && getErrorMessage(block.error)}
    />
  );
}
