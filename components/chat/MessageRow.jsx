import { View } from 'react-native';
import { useSession } from '../../context/SessionContext';
import { useAuthorName } from '../../hooks/useAuthorName';
import { useMaskedContent } from '../../hooks/useMaskedContent';
import { useMember } from '../../hooks/useMember';
import { useNow } from '../../hooks/useNow';
import { useTheme } from '../../hooks/useTheme';
import { useTimeFormatter, useZoneLabel } from '../../hooks/useTimeFormatter';
import { isPending } from '../../services/outbox';
import { RevealButton } from '../moderation/RevealButton';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { useIsLargeText } from '../ui/useIsLargeText';
import { MessageBubble } from './MessageBubble';
import { RefusedItemNotice } from './RefusedItemNotice';

const AVATAR_SIZE = 32;

function DaySeparator({ sentAt }) {
  const { tw } = useTheme();
  const { formatDay } = useTimeFormatter();
  const zoneLabel = useZoneLabel();
  const now = useNow();
  return (
    <View accessible accessibilityRole="header" style={tw`items-center pb-3 pt-1`}>
      <Badge label={[formatDay(sentAt, now), zoneLabel].filter(Boolean).join(' · ')} />
    </View>
  );
}

function OwnMessage({ row: { message, isGroupEnd }, time, onOpenMenu, onEditRefused }) {
  const { tw } = useTheme();
  const { outboxItem } = message;
  return (
    <View style={tw`items-end gap-1 pl-10`}>
      <MessageBubble message={message} isOwn byline={`You, ${time}`} onOpenMenu={onOpenMenu} />
      {outboxItem?.refusalReason ? (
        <RefusedItemNotice item={outboxItem} onEdit={onEditRefused} style={tw`self-stretch`} />
      ) : (
        isGroupEnd && (
          <View style={tw`flex-row items-center gap-1 px-1`}>
            {isPending(message) && <Icon name="time-outline" size={13} tone="muted" />}
            <AppText variant="small" tone="muted">
              {isPending(message) ? 'Pending' : time}
            </AppText>
          </View>
        )
      )}
    </View>
  );
}

function OtherMessage({ row, time, hostId, onOpenMenu }) {
  const { tw } = useTheme();
  const { isGroupStart, isGroupEnd } = row;
  const [message, revealMessage] = useMaskedContent(row.message);
  const isLargeText = useIsLargeText();
  const author = useMember(message.userId);
  const authorName = useAuthorName(message.userId);
  return (
    <>
      <View style={tw.style('flex-row items-end gap-2', !isLargeText && 'pr-6')}>
        <View style={{ width: AVATAR_SIZE }}>
          {isGroupEnd && <Avatar name={author?.displayName} size={AVATAR_SIZE} />}
        </View>
        <View style={tw`flex-1 items-start gap-0.5`}>
          {isGroupStart && (
            <View
              style={tw`min-h-6 max-w-full flex-row flex-wrap content-center items-center gap-x-1.5 px-1`}
            >
              <AppText variant="smallStrong" tone="muted" numberOfLines={1} style={tw`max-w-full`}>
                {authorName}
              </AppText>
              {author?.role === 'organizer' && <Badge label="Organizer" tone="info" />}
              {Boolean(hostId) && message.userId === hostId && <Badge label="Host" />}
              <AppText variant="small" tone="muted">
                {time}
              </AppText>
            </View>
          )}
          <MessageBubble
            message={message}
            byline={`${authorName}, ${time}`}
            onOpenMenu={onOpenMenu}
          />
        </View>
      </View>
      <RevealButton onReveal={revealMessage} style={tw`-mb-2 ml-11`} />
    </>
  );
}

/** The day separator is part of the row, so that every list key is a message id and stays stable. */
export function MessageRow({ row, hostId, onOpenMenu, onEditRefused }) {
  const { tw } = useTheme();
  const { userId } = useSession();
  const { formatTime } = useTimeFormatter();
  const { message, isDayStart, isGroupStart } = row;
  const messageProps = { row, time: formatTime(message.sentAt), onOpenMenu };

  return (
    <View style={tw.style('px-4', isGroupStart ? 'pt-2.5' : 'pt-1')}>
      {isDayStart && <DaySeparator sentAt={message.sentAt} />}
      {message.userId === userId ? (
        <OwnMessage onEditRefused={onEditRefused} {...messageProps} />
      ) : (
        <OtherMessage hostId={hostId} {...messageProps} />
      )}
    </View>
  );
}
