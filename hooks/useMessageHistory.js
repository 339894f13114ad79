import { useMutation } from '@tanstack/react-query';
import maxBy from 'lodash/maxBy';
import noop from 'lodash/noop';
import { useEffect, useState } from 'react';
import { useConvention } from '../context/ConventionContext';
import { useServices } from '../context/ServicesContext';
import { mergeMessages, MESSAGE_PAGE_SIZE } from '../domain/messages';
import {
  fetchOlderMessages,
  getNewestMessagesQuery,
  subscribeToMessageChanges,
} from '../firebase/messageQueries';
import { useLiveQuery } from './useLiveQuery';

function createHistory(newestMessages) {
  return {
    pageMessages: newestMessages,
    changedMessages: [],
    changedAfter: maxBy(newestMessages, 'updatedAt').updatedAt,
    hasOlderMessages: newestMessages.length === MESSAGE_PAGE_SIZE,
  };
}

/**
 * Returns the delivered messages of `threadId`, oldest first. At first these are the newest page,
 * which slides as messages arrive. Scrolling up fixes that page in place; from then on a second
 * listener supplies every new message and deletion, so older pages join it without a gap. That
 * listener costs reads, so it ends when the user leaves the screen from the end of the list.
 */
export function useMessageHistory(threadId, { isScrolledUp, isFocused }) {
  const { firestore } = useServices();
  const conventionId = useConvention().convention.id;
  const newest = useLiveQuery(getNewestMessagesQuery({ conventionId, threadId }));
  const newestMessages = newest.data ?? [];
  const [history, setHistory] = useState(null);
  const changedAfter = history?.changedAfter;

  if (!history && isScrolledUp && newestMessages.length > 0) {
    setHistory(createHistory(newestMessages));
  }
  if (history && !isScrolledUp && !isFocused) setHistory(null);

  useEffect(() => {
    if (changedAfter === undefined) return undefined;
    return subscribeToMessageChanges(firestore, { conventionId, threadId }, changedAfter, {
      onChange: (changedMessages) =>
        setHistory((previous) => previous && { ...previous, changedMessages }),
      // The newest page's listener receives the same refusal and reports it.
      onError: noop,
    });
  }, [firestore, conventionId, threadId, changedAfter]);

  const messages = history
    ? mergeMessages(history.pageMessages, [...history.changedMessages, ...newestMessages])
    : mergeMessages(newestMessages, []);
  const hasOlderMessages = history?.hasOlderMessages ?? newestMessages.length === MESSAGE_PAGE_SIZE;

  const olderPage = useMutation({
    mutationFn: (beforeMessageId) =>
      fetchOlderMessages(firestore, { conventionId, threadId }, beforeMessageId),
    onSuccess: (page, beforeMessageId) =>
      setHistory((previous) => {
        // A page that does not continue the loaded pages would leave a gap or a repeat.
        if (previous?.pageMessages.at(-1).id !== beforeMessageId) return previous;
        const pageMessages = [...previous.pageMessages, ...page];
        return { ...previous, pageMessages, hasOlderMessages: page.length === MESSAGE_PAGE_SIZE };
      }),
  });

  function loadOlderMessages() {
    if (!hasOlderMessages || olderPage.isPending) return;
    const currentHistory = history ?? createHistory(newestMessages);
    setHistory((previous) => previous ?? currentHistory);
    olderPage.mutate(currentHistory.pageMessages.at(-1).id);
  }

  return {
    messages,
    status: newest.status,
    retry: newest.retry,
    hasOlderMessages,
    olderPageStatus: olderPage.status,
    loadOlderMessages,
  };
}
