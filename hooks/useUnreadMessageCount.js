import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useConvention } from '../context/ConventionContext';
import { useOutboxStores } from '../context/OutboxContext';
import { useSession } from '../context/SessionContext';
import { countUnreadMessages } from '../domain/messages';
import { getNewestMessagesQuery } from '../firebase/messageQueries';
import { useBlockedUsers } from './useBlockedUsers';
import { useLiveQuery } from './useLiveQuery';

/** Returns the main channel's `newestMessages`, newest first. Reading them also caches them. */
function useChannelReadState() {
  const { readMarkers } = useOutboxStores();
  const { convention, membership } = useConvention();
  const { data } = useLiveQuery(
    getNewestMessagesQuery({ conventionId: convention.id, threadId: null }),
  );
  const readAt = useStore(readMarkers.store, (markers) => markers[convention.id]);
  return { newestMessages: data ?? [], readAt: readAt ?? membership.joinedAt };
}

/** Returns the number of unread messages among the main channel's newest page. */
export function useUnreadMessageCount() {
  const { userId } = useSession();
  const { blockedUserIds } = useBlockedUsers();
  const { newestMessages, readAt } = useChannelReadState();
  return countUnreadMessages(newestMessages, { userId, blockedUserIds, readAt });
}

/** Marks the main channel as read while `isReading` is true. */
export function useChannelReadMarker(isReading) {
  const { readMarkers } = useOutboxStores();
  const conventionId = useConvention().convention.id;
  const { newestMessages, readAt } = useChannelReadState();
  const newestSentAt = newestMessages[0]?.sentAt;

  useEffect(() => {
    if (isReading && newestSentAt > readAt) {
      readMarkers.setValue(conventionId, newestSentAt).catch(console.error);
    }
  }, [isReading, newestSentAt, readAt, readMarkers, conventionId]);
}
