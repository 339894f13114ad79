import { View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { useIsLargeText } from './useIsLargeText';

/**
 * A pressable row ends in a chevron unless `trailing` is given; `null` leaves the end empty.
 * `accessory`, such as a Badge or a Button, stands beside the text, or under large text.
 */
export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  accessory,
  trailing,
  destructive = false,
  divider = false,
  style,
  ...containerProps
}) {
  const { tw } = useTheme();
  const isLargeText = useIsLargeText();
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
      {icon && !isLargeText && (
        <Icon name={icon} size={22} tone={destructive ? 'danger' : 'primary'} />
      )}
      <View testID="list-row-text" style={tw`flex-1`}>
        <AppText variant="bodyStrong" tone={destructive ? 'danger' : 'text'}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" tone="muted">
            {subtitle}
          </AppText>
        )}
        {isLargeText && accessory && <View style={tw`items-start py-1`}>{accessory}</View>}
      </View>
      {!isLargeText && accessory}
      {trailing}
      {isPressable && trailing === undefined && (
        <Icon name="chevron-forward" size={18} tone="muted" />
      )}
    </Container>
  );
}
