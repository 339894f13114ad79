import pick from 'lodash/pick';
import { useConvention } from '../../context/ConventionContext';
import { REMOVE_MEMBER } from '../members/memberChanges';
import { CallableConfirmSheet } from '../ui/CallableConfirmSheet';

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
export function RemovalSheet({ targetKind, targetId, onRemoved, ...sheetProps }) {
  const conventionId = useConvention().convention.id;
  const { getData, ...removalProps } = REMOVALS[targetKind];
  return (
    <CallableConfirmSheet
      data={getData(targetId, conventionId)}
      destructive
      onSuccess={onRemoved}
      {...removalProps}
      {...sheetProps}
    />
  );
}
