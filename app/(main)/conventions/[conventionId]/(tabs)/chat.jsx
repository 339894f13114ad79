import { Conversation } from '../../../../../components/chat/Conversation';
import { PinnedAnnouncement } from '../../../../../components/chat/PinnedAnnouncement';
import { RefusedReplyNotice } from '../../../../../components/chat/RefusedReplyNotice';
import { ConventionTabScreen } from '../../../../../components/conventions/ConventionTabScreen';
import { useConvention } from '../../../../../context/ConventionContext';
import { useTheme } from '../../../../../hooks/useTheme';

export default function ChatScreen() {
  const { tw } = useTheme();
  const { convention } = useConvention();
  return (
    <ConventionTabScreen
      title="Chat"
      subtitle={convention.postingPaused ? 'Posting is paused' : `Everyone at ${convention.name}`}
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
