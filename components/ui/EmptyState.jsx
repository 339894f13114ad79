import { ScrollView, View } from 'react-native';
import { STATUS_TONES } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { useBottomInset } from './useBottomInset';
import { useIsLargeText } from './useIsLargeText';

/**
 * Fills its parent and scrolls; `inline` renders a plain block for use inside a scroll view.
 * `action` holds the props of a Button. `contentStyle` overrides the scroll view's content style.
 */
export function EmptyState({
  icon,
  tone = 'success',
  title,
  message,
  action,
  inline = false,
  contentStyle,
  children,
}) {
  const { tw, colors } = useTheme();
  const { text, fill } = STATUS_TONES[tone];
  const bottomInset = useBottomInset();
  const isLargeText = useIsLargeText();
  const content = (
    <View style={tw`items-center gap-1.5 px-4 py-6`}>
      {!isLargeText && (
        <View
          style={[
            tw`mb-3 h-24 w-24 items-center justify-center rounded-full`,
            { backgroundColor: colors[fill] },
          ]}
        >
          <Icon name={icon} size={44} tone={text} />
        </View>
      )}
      <AppText accessibilityRole="header" variant="title" style={tw`text-center`}>
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText tone="muted" style={tw`max-w-80 text-center`}>
          {message}
        </AppText>
      )}
      {action && <Button style={tw`mt-3.5 min-w-44`} {...action} />}
      {children}
    </View>
  );

  if (inline) return content;
  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        tw`grow justify-center px-2`,
        { paddingBottom: bottomInset + 24 },
        contentStyle,
      ]}
    >
      {content}
    </ScrollView>
  );
}
