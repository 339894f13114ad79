import { View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const BUBBLE_CLASSES = 'min-h-11 min-w-11 justify-center rounded-[20px] border px-3.5 py-2';

const APPEARANCES = {
  own: { classes: 'border-primary bg-primary', tone: 'onPrimary' },
  other: { classes: 'border-border bg-surface', tone: 'text' },
  announcement: { classes: 'border-info-fill bg-info-fill', tone: 'text' },
  refused: { classes: 'border-danger bg-surface', tone: 'text' },
};

function getAppearance(message, isOwn) {
  if (message.outboxItem?.refusalReason) return APPEARANCES.refused;
  if (message.isAnnouncement) return APPEARANCES.announcement;
  return isOwn ? APPEARANCES.own : APPEARANCES.other;
}

/** `byline` names the author and time for screen readers, since grouped bubbles show neither. */
export function MessageBubble({ message, isOwn, byline, onOpenMenu }) {
  const { tw } = useTheme();

  if (message.deleted) {
    return (
      <View style={tw.style(BUBBLE_CLASSES, 'border-dashed border-border')}>
        <AppText variant="caption" tone="muted">
          Message deleted
        </AppText>
      </View>
    );
  }

  const { classes, tone } = getAppearance(message, isOwn);
  return (
    <Touchable
      accessibilityLabel={`${byline}: ${message.text}`}
      accessibilityHint="Opens the message’s options"
      onPress={() => onOpenMenu(message)}
      onLongPress={() => onOpenMenu(message)}
      style={tw.style(BUBBLE_CLASSES, 'max-w-full', classes)}
    >
      {message.isAnnouncement && (
        <View style={tw`flex-row items-center gap-1.5 py-0.5`}>
          <Icon name="megaphone" size={14} tone="info" />
          <AppText variant="smallStrong" tone="info">
            Announcement
          </AppText>
        </View>
      )}
      <AppText tone={tone}>{message.text}</AppText>
    </Touchable>
  );
}
