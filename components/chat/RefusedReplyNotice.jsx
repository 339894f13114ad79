import { useRouter } from 'expo-router';
import { useOutbox } from '../../hooks/useOutbox';
import { Notice } from '../ui/Notice';

/** Leads to a thread message that was refused after the user had left that thread. */
export function RefusedReplyNotice({ style }) {
  const router = useRouter();
  const { items } = useOutbox('sendMessage');
  const refusedItem = items.find(({ payload, refusalReason }) => refusalReason && payload.threadId);
  if (!refusedItem) return null;

  const { conventionId, threadId } = refusedItem.payload;
  return (
    <Notice
      message="A message of yours in a thread wasn’t sent."
      action={{
        label: 'Open thread',
        onPress: () => router.push(`/conventions/${conventionId}/thread/${threadId}`),
      }}
      style={style}
    />
  );
}
