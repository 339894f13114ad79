import { ActivityIndicator, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  header: { fillClass: 'bg-on-brand/12', tone: 'onBrand' },
  plain: { fillClass: 'bg-transparent', tone: 'muted' },
  primary: { fillClass: 'bg-primary', tone: 'onPrimary' },
};

export function IconButton({
  icon,
  label,
  variant = 'header',
  tone,
  size = 22,
  hasDot = false,
  pending = false,
  disabled = false,
  style,
  ...touchableProps
}) {
  const { tw, colors } = useTheme();
  const iconTone = tone ?? VARIANTS[variant].tone;
  return (
    <Touchable
      accessibilityLabel={label}
      aria-busy={pending}
      disabled={disabled || pending}
      style={[
        tw.style(
          'h-11 w-11 items-center justify-center rounded-full',
          VARIANTS[variant].fillClass,
          disabled && 'opacity-40',
        ),
        style,
      ]}
      {...touchableProps}
    >
      {pending ? (
        <ActivityIndicator color={colors[iconTone]} />
      ) : (
        <Icon name={icon} size={size} tone={iconTone} />
      )}
      {hasDot && (
        <View
          style={tw`absolute right-2 top-2 h-3 w-3 rounded-full border-2 border-brand bg-alert`}
        />
      )}
    </Touchable>
  );
}
