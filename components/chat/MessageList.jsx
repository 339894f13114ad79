import { FlashList } from '@shopify/flash-list';
import { useRef } from 'react';
import { View } from 'react-native';
import { SHADOWS } from '../../constants/theme';
import { useConnection } from '../../hooks/useConnection';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { useAnnouncement } from '../ui/useAnnouncement';
import { MessageRow } from './MessageRow';

// In window heights. Within this distance of the end, the list follows new messages.
const END_THRESHOLD = 0.25;
// In window heights. Loading early keeps the first row, which the next page changes, off screen.
const START_THRESHOLD = 1;

const OLDER_PAGE_ERROR = 'Couldn’t load earlier messages.';

const SCROLL_ANCHORING = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: END_THRESHOLD,
};

// FlashList opens at the top of its last item, which hides the end of a message that is taller than
// the list. This empty last item makes it open at the end.
const END_MARKER = { key: 'end' };

function getItemKey(item) {
  return item === END_MARKER ? item.key : item.message.id;
}

// FlashList calls `onStartReached` once per approach, so a failed page needs this button.
function OlderMessagesControl({ history }) {
  const { tw } = useTheme();
  const { isOffline } = useConnection();
  const { status, hasOlderMessages, olderPageStatus, loadOlderMessages } = history;
  const hasFailed = !isOffline && (olderPageStatus === 'error' || status === 'error');
  useAnnouncement(hasFailed ? OLDER_PAGE_ERROR : null);
  if (status === 'ready' && !hasOlderMessages) return null;

  return (
    <View style={tw`min-h-14 items-center justify-center px-4`}>
      {(isOffline || hasFailed) && (
        <AppText
          variant="caption"
          tone={hasFailed ? 'danger' : 'muted'}
          style={tw`pt-3 text-center`}
        >
          {hasFailed ? OLDER_PAGE_ERROR : 'Earlier messages aren’t downloaded yet.'}
        </AppText>
      )}
      {!isOffline && (
        <Button
          variant="text"
          label={hasFailed ? 'Try again' : 'Show earlier messages'}
          pending={olderPageStatus === 'pending' || status === 'loading'}
          onPress={status === 'error' ? history.retry : loadOlderMessages}
        />
      )}
    </View>
  );
}

export function MessageList({
  listRef,
  rows,
  history,
  isScrolledUp,
  onScrolledUpChange,
  ...rowProps
}) {
  const { tw } = useTheme();
  const heightRef = useRef(0);
  const hasDraggedRef = useRef(false);

  function keepAtEnd() {
    if (!isScrolledUp) listRef.current.scrollToEnd({ animated: false });
  }

  // A scroll view keeps its offset when the keyboard, a banner or a longer draft shrinks it.
  function handleLayout({ nativeEvent: { layout } }) {
    if (layout.height < heightRef.current) keepAtEnd();
    heightRef.current = layout.height;
  }

  // Rows grow as their authors' names load, and FlashList ignores growth soon after a render.
  function handleContentSizeChange() {
    if (!hasDraggedRef.current) keepAtEnd();
  }

  function handleDragStart() {
    hasDraggedRef.current = true;
  }

  function renderItem({ item }) {
    return item === END_MARKER ? <View style={tw`h-1`} /> : <MessageRow row={item} {...rowProps} />;
  }

  function handleScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    const distanceToEnd = contentSize.height - contentOffset.y - layoutMeasurement.height;
    const isAwayFromEnd = distanceToEnd > END_THRESHOLD * layoutMeasurement.height;
    if (isAwayFromEnd !== isScrolledUp) onScrolledUpChange(isAwayFromEnd);
  }

  return (
    <View testID="message-list-frame" style={tw`flex-1`} onLayout={handleLayout}>
      <FlashList
        ref={listRef}
        testID="message-list"
        data={[...rows, END_MARKER]}
        keyExtractor={getItemKey}
        renderItem={renderItem}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        onStartReached={history.loadOlderMessages}
        onStartReachedThreshold={START_THRESHOLD}
        onScroll={handleScroll}
        onScrollBeginDrag={handleDragStart}
        onContentSizeChange={handleContentSizeChange}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={<OlderMessagesControl history={history} />}
        contentContainerStyle={tw`pt-1`}
      />
      {isScrolledUp && (
        <IconButton
          icon="chevron-down"
          label="Jump to newest"
          variant="plain"
          tone="primary"
          onPress={() => listRef.current.scrollToEnd()}
          style={[tw`absolute bottom-2 right-4 border border-border bg-surface`, SHADOWS.floating]}
        />
      )}
    </View>
  );
}
