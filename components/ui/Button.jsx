import { ActivityIndicator, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { useIsLargeText } from './useIsLargeText';

const VARIANTS = {
  primary: { fillClass: 'bg-primary', tone: 'onPrimary' },
  secondary: { fillClass: 'bg-subtle', tone: 'text' },
  danger: { fillClass: 'bg-danger', tone: 'onDanger' },
  text: { fillClass: 'px-2', tone: 'primary' },
  dangerText: { fillClass: 'px-2', tone: 'danger' },
};

/** A `disabledReason` disables the button and is shown above it. */
export function Button({
  label,
  variant = 'primary',
  icon,
  compact = false,
  pending = false,
  disabled = false,
  disabledReason,
  style,
  ...touchableProps
}) {
  const { tw, colors } = useTheme();
  const isLargeText = useIsLargeText();
  const isDisabled = disabled || Boolean(disabledReason);
  const isText = variant === 'text' || variant === 'dangerText';
  const tone = isDisabled ? 'muted' : VARIANTS[variant].tone;

  return (
    <View style={[tw`gap-2`, style]}>
      {Boolean(disabledReason) && (
        <AppText variant="caption" tone="muted" style={tw`text-center`}>
          {disabledReason}
        </AppText>
      )}
      <Touchable
        accessibilityLabel={label}
        aria-busy={pending}
        disabled={isDisabled || pending}
        style={tw.style(
          'flex-row items-center justify-center gap-2 rounded-button px-4 py-2',
          compact || isText ? 'min-h-11 min-w-11' : 'min-h-13',
          isDisabled && !isText ? 'bg-subtle' : VARIANTS[variant].fillClass,
        )}
        {...touchableProps}
      >
        {pending && <ActivityIndicator color={colors[tone]} />}
        {icon && !pending && !isLargeText && <Icon name={icon} tone={tone} />}
        <AppText
          variant={compact || isText ? 'bodyStrong' : 'heading'}
          tone={tone}
          style={tw`shrink text-center`}
        >
          {label}
        </AppText>
      </Touchable>
    </View>
  );
}
