import { useState } from 'react';
import { TextInput, useWindowDimensions, View } from 'react-native';
import { getRefusalMessage } from '../../constants/refusals';
import { useServices } from '../../context/ServicesContext';
import { LIMITS } from '../../domain/limits';
import { messageFieldsSchema } from '../../domain/schemas/chat';
import { createClientId } from '../../firebase/records';
import { useDraftActions, useDraftText } from '../../hooks/useDraft';
import { useOutbox } from '../../hooks/useOutbox';
import { usePostingPaused } from '../../hooks/usePostingPaused';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';
import { useAnnouncement } from '../ui/useAnnouncement';
import { useChangeAnnouncement } from '../ui/useChangeAnnouncement';
import { useIsLargeText } from '../ui/useIsLargeText';

// A draft may exceed the message limit, so that pasted text can be shortened instead of cut off.
const MAX_DRAFT_LENGTH = 10 * LIMITS.messageLength;
const COUNTER_THRESHOLD = 100;
const LINE_HEIGHT = 20;
const MAX_LINE_COUNT = 5;
const MAX_FONT_SCALE = 1.6;
const VERTICAL_PADDING = 13;

/** Its font scale is limited, because it takes its height from the messages. */
function StatusLine(textProps) {
  const { tw } = useTheme();
  return (
    <AppText
      variant="small"
      tone="muted"
      maxFontSizeMultiplier={1.3}
      style={tw`text-center`}
      {...textProps}
    />
  );
}

function PauseStatus() {
  const message = getRefusalMessage('posting-paused');
  useAnnouncement(message);
  return (
    <StatusLine variant="smallStrong" tone="warning">
      {message}
    </StatusLine>
  );
}

function LengthCounter({ text }) {
  const remainingCount = LIMITS.messageLength - text.trim().length;
  const isTooLong = remainingCount < 0;
  const isShown = remainingCount <= COUNTER_THRESHOLD;
  const label = isTooLong ? `Too long by ${-remainingCount}` : `${remainingCount} left`;
  useChangeAnnouncement(remainingCount, isShown ? label : null);

  if (!isShown) return null;
  return <StatusLine tone={isTooLong ? 'danger' : 'muted'}>{label}</StatusLine>;
}

export function Composer({ threadId, placeholder, hint, onSend }) {
  const { tw, colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const { firestore } = useServices();
  const { enqueueItem } = useOutbox('sendMessage');
  const isPaused = usePostingPaused();
  const text = useDraftText(threadId);
  const { setText, appendText } = useDraftActions(threadId);
  const [hasStorageError, setHasStorageError] = useState(false);
  const fields = messageFieldsSchema.safeParse({ text }).data;
  const lineHeight = LINE_HEIGHT * Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);

  async function handleSend() {
    setText('');
    setHasStorageError(false);
    try {
      await enqueueItem(createClientId(firestore), { ...fields, threadId });
      onSend();
    } catch {
      appendText(text);
      setHasStorageError(true);
    }
  }

  return (
    <View style={tw`gap-1.5 px-4 py-2`}>
      {hasStorageError && <Notice message={getRefusalMessage('not-stored')} />}
      {isPaused && <PauseStatus />}
      {!isPaused && Boolean(hint) && <StatusLine>{hint}</StatusLine>}
      <LengthCounter text={text} />
      <View style={tw`flex-row items-end gap-2`}>
        <TextInput
          accessibilityLabel={placeholder}
          placeholder={isLargeText ? 'Message' : placeholder}
          placeholderTextColor={colors.muted}
          value={text}
          onChangeText={setText}
          multiline
          maxLength={MAX_DRAFT_LENGTH}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[
            tw`min-h-12 flex-1 rounded-3xl border border-border bg-surface px-4 font-medium text-[15px] text-text`,
            {
              paddingVertical: VERTICAL_PADDING,
              maxHeight: (text ? MAX_LINE_COUNT : 1) * lineHeight + 2 * (VERTICAL_PADDING + 1),
            },
          ]}
        />
        <IconButton
          icon="arrow-up"
          label="Send"
          variant="primary"
          disabled={!fields || isPaused}
          onPress={handleSend}
          style={tw`h-12 w-12`}
        />
      </View>
    </View>
  );
}
