import { View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A pressable row ends in a chevron unless `trailing` is given; `null` leaves the end empty. */
export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  destructive = false,
  divider = false,
  style,
  ...containerProps
}) {
  const { tw } = useTheme();
  const isPressable = Boolean(containerProps.onPress);
  const Container = isPressable ? Touchable : View;
  return (
    <Container
      style={[
        tw.style(
          'min-h-13 flex-row items-center gap-3 px-3.5 py-2.5',
          divider && 'border-t border-border',
          containerProps.disabled && 'opacity-50',
        ),
        style,
      ]}
      {...containerProps}
    >
      {leading}
      {icon && <Icon name={icon} size={22} tone={destructive ? 'danger' : 'primary'} />}
      <View style={tw`flex-1`}>
        <AppText variant="bodyStrong" tone={destructive ? 'danger' : 'text'}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" tone="muted">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
      {isPressable && trailing === undefined && (
        <Icon name="chevron-forward" size={18} tone="muted" />
      )}
    </Container>
  );
}
