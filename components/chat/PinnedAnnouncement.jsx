import { useState } from 'react';
import { View } from 'react-native';
import { useConvention } from '../../context/ConventionContext';
import { maskProfanity } from '../../domain/profanity';
import { useAuthorName } from '../../hooks/useAuthorName';
import { useCallable } from '../../hooks/useCallable';
import { usePinnedMessage } from '../../hooks/usePinnedMessage';
import { useTheme } from '../../hooks/useTheme';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import { MaskedText } from '../moderation/MaskedText';
import { AppText } from '../ui/AppText';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { Touchable } from '../ui/Touchable';

function AnnouncementSheet({ message, visible, onClose }) {
  const { convention, isOrganizer } = useConvention();
  const { formatDateTime } = useTimeFormatter();
  const authorName = useAuthorName(message.userId);
  const unpinning = useCallable('unpinAnnouncement');

  return (
    <BottomSheet
      visible={visible}
      onClose={onClose}
      title="Announcement"
      subtitle={`${authorName} · ${formatDateTime(message.sentAt)}`}
      footer={
        <>
          <Notice message={unpinning.errorMessage} />
          {isOrganizer && (
            <Button
              label="Unpin"
              variant="secondary"
              pending={unpinning.isPending}
              onPress={() =>
                unpinning.mutate({ conventionId: convention.id, messageId: message.id })
              }
            />
          )}
          <Button label="Done" onPress={onClose} />
        </>
      }
    >
      <MaskedText selectable text={message.text} authorId={message.userId} />
    </BottomSheet>
  );
}

export function PinnedAnnouncement({ style }) {
  const { tw } = useTheme();
  const message = usePinnedMessage();
  const [openMessageId, setOpenMessageId] = useState(null);
  if (!message) return null;

  const text = maskProfanity(message.text);
  return (
    <>
      <Touchable
        accessibilityLabel={`Pinned announcement: ${text}`}
        onPress={() => setOpenMessageId(message.id)}
        style={[tw`flex-row items-center gap-3 rounded-card bg-info-fill px-3.5 py-2.5`, style]}
      >
        <Icon name="megaphone" tone="info" />
        <View style={tw`flex-1`}>
          <AppText variant="smallStrong" tone="info" maxFontSizeMultiplier={1.3}>
            Pinned announcement
          </AppText>
          <AppText variant="caption" numberOfLines={2} maxFontSizeMultiplier={1.3}>
            {text}
          </AppText>
        </View>
        <Icon name="chevron-forward" size={18} tone="info" />
      </Touchable>
      <AnnouncementSheet
        message={message}
        visible={openMessageId === message.id}
        onClose={() => setOpenMessageId(null)}
      />
    </>
  );
}
