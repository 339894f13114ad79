import { AccessibilityInfo } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

/** `onReveal` is the second result of `useMaskedContent`. Renders nothing when it is null. */
export function RevealButton({ onReveal, style }) {
  const { tw } = useTheme();
  if (!onReveal) return null;

  function handlePress() {
    onReveal();
    AccessibilityInfo.announceForAccessibility('Hidden words shown');
  }

  return (
    <Touchable
      accessibilityLabel="Show hidden words"
      onPress={handlePress}
      style={[tw`min-h-11 max-w-full flex-row items-center gap-1.5 self-start`, style]}
    >
      <Icon name="eye-outline" size={16} tone="primary" />
      <AppText variant="label" tone="primary" style={tw`shrink`}>
        Show hidden words
      </AppText>
    </Touchable>
  );
}
