import { SHADOWS } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { useBottomInset } from './useBottomInset';

/** The padding above `useBottomInset()` that lets a list's last row scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = 80;

export function FloatingButton({ label, icon = 'add', onPress }) {
  const { tw } = useTheme();
  const bottomInset = useBottomInset();
  return (
    <Touchable
      accessibilityLabel={label}
      onPress={onPress}
      style={[
        tw`absolute right-4 h-14 w-14 items-center justify-center rounded-[20px] bg-accent`,
        SHADOWS.floating,
        { bottom: bottomInset + 12 },
      ]}
    >
      <Icon name={icon} size={30} tone="onAccent" />
    </Touchable>
  );
}
