import { useRouter } from 'expo-router';
import { useConvention } from '../../context/ConventionContext';
import { useDraftText } from '../../hooks/useDraft';
import { useOutbox } from '../../hooks/useOutbox';
import { EmptyState } from '../ui/EmptyState';
import { QueryState } from '../ui/QueryState';
import { Screen } from '../ui/Screen';
import { Conversation } from './Conversation';
import { ConversationSkeleton } from './ConversationSkeleton';

const REMOVAL_MESSAGE = 'Its table or post has been removed.';

/**
 * A thread whose table or post, read by `query`, has not loaded or no longer exists. It keeps the
 * user's unsent messages and draft reachable.
 */
export function MissingThread({ threadId, query }) {
  const router = useRouter();
  const { convention } = useConvention();
  const { items } = useOutbox('sendMessage');
  const draftText = useDraftText(threadId);
  const isRemoved = query.status === 'ready';
  const hasUnsentMessage = items.some(({ payload }) => payload.threadId === threadId);

  return (
    <Screen title="Thread">
      {hasUnsentMessage || (isRemoved && draftText) ? (
        <Conversation threadId={threadId} placeholder="Reply" emptyMessage={REMOVAL_MESSAGE} />
      ) : (
        <QueryState query={query} skeleton={<ConversationSkeleton />}>
          <EmptyState
            icon="chatbubbles-outline"
            title="Thread not found"
            message={REMOVAL_MESSAGE}
            action={{
              label: 'Open the chat',
              onPress: () => router.dismissTo(`/conventions/${convention.id}/chat`),
            }}
          />
        </QueryState>
      )}
    </Screen>
  );
}
