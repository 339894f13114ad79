import { Conversation } from '../../../../../components/chat/Conversation';
import { PinnedAnnouncement } from '../../../../../components/chat/PinnedAnnouncement';
import { RefusedReplyNotice } from '../../../../../components/chat/RefusedReplyNotice';
import { ConventionTabScreen } from '../../../../../components/conventions/ConventionTabScreen';
import { useIsCompact } from '../../../../../components/ui/useIsCompact';
import { useConvention } from '../../../../../context/ConventionContext';
import { useTheme } from '../../../../../hooks/useTheme';

export default function ChatScreen() {
  const { tw } = useTheme();
  const { convention } = useConvention();
  const audienceText = useIsCompact() ? convention.name : `Everyone at ${convention.name}`;
  return (
    <ConventionTabScreen
      title="Chat"
      subtitle={convention.postingPaused ? 'Posting is paused' : audienceText}
    >
      <Conversation
        threadId={null}
        header={
          <>
            <PinnedAnnouncement style={tw`rounded-none px-5 pt-3`} />
            <RefusedReplyNotice style={tw`mx-3 mt-3`} />
          </>
        }
        placeholder="Message everyone"
        emptyMessage="Say hello, ask the way, or find someone to play with."
      />
    </ConventionTabScreen>
  );
}
