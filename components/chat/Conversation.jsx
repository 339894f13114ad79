import { useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useConversation } from '../../hooks/useConversation';
import { useDraftActions } from '../../hooks/useDraft';
import { useMenuTarget } from '../../hooks/useMenuTarget';
import { useOutbox } from '../../hooks/useOutbox';
import { usePushPermission } from '../../hooks/usePushPermission';
import { useTheme } from '../../hooks/useTheme';
import { EmptyState } from '../ui/EmptyState';
import { QueryState } from '../ui/QueryState';
import { Composer } from './Composer';
import { ConversationSkeleton } from './ConversationSkeleton';
import { KeyboardInsetView } from './KeyboardInsetView';
import { MessageAnnouncer } from './MessageAnnouncer';
import { MessageList } from './MessageList';
import { MessageMenu } from './MessageMenu';

/** The messages and composer of `threadId`, which is null for the convention's main channel. */
export function Conversation({ threadId, hostId, header, emptyMessage, placeholder }) {
  const { tw } = useTheme();
  const listRef = useRef(null);
  const { rows, history, pendingMessage, isScrolledUp, setIsScrolledUp } =
    useConversation(threadId);
  const { discardItem } = useOutbox('sendMessage');
  const { appendText } = useDraftActions(threadId);
  const { requestPermission } = usePushPermission();
  const isKeyboardVisible = useKeyboardState((keyboardState) => keyboardState.isVisible);
  const menu = useMenuTarget();
  // KeyboardInsetView already applies the bottom inset that EmptyState adds by default.
  const emptyStateStyle = tw`pb-0`;

  function handleSend() {
    if (isScrolledUp) listRef.current?.scrollToEnd();
    // Replies in a thread arrive as notifications.
    if (threadId) requestPermission();
  }

  function handleEditRefused(item) {
    appendText(item.payload.text);
    discardItem(item);
  }

  return (
    <KeyboardInsetView>
      {/* A small phone has no room for the header, the messages and the keyboard together. */}
      {header && !isKeyboardVisible && (
        <ScrollView
          alwaysBounceVertical={false}
          style={tw`-mt-px max-h-[45%] shrink-0 grow-0 border-b border-border`}
        >
          {header}
        </ScrollView>
      )}
      <View style={tw`flex-1`}>
        {rows.length > 0 || history.hasOlderMessages ? (
          <MessageList
            listRef={listRef}
            rows={rows}
            history={history}
            hostId={hostId}
            isScrolledUp={isScrolledUp}
            onScrolledUpChange={setIsScrolledUp}
            onOpenMenu={menu.openMenu}
            onEditRefused={handleEditRefused}
          />
        ) : (
          <QueryState
            query={history}
            skeleton={<ConversationSkeleton />}
            contentStyle={emptyStateStyle}
          >
            <EmptyState
              icon="chatbubbles-outline"
              title="No messages yet"
              message={emptyMessage}
              contentStyle={emptyStateStyle}
            />
          </QueryState>
        )}
      </View>
      <Composer
        threadId={threadId}
        placeholder={placeholder}
        hint={threadId && 'All members can read this thread.'}
        onSend={handleSend}
      />
      {history.status !== 'loading' && (
        <MessageAnnouncer newestMessage={history.messages.at(-1)} pendingMessage={pendingMessage} />
      )}
      {menu.target && (
        <MessageMenu message={menu.target} visible={menu.visible} onClose={menu.closeMenu} />
      )}
    </KeyboardInsetView>
  );
}
