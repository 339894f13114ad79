import { View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** The pill is 36 points high inside a 44-point touch target. */
export function Chip({ label, selected = false, icon, trailingIcon, ...touchableProps }) {
  const { tw } = useTheme();
  const tone = selected ? 'onPrimary' : 'text';
  return (
    <Touchable
      accessibilityLabel={label}
      aria-selected={selected}
      style={tw`max-w-full py-1`}
      {...touchableProps}
    >
      <View
        style={tw.style(
          'min-h-9 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5 py-1',
          selected ? 'border-primary bg-primary' : 'border-border bg-surface',
        )}
      >
        {icon && <Icon name={icon} size={15} tone={tone} />}
        <AppText variant="label" tone={tone} numberOfLines={1} style={tw`shrink`}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={15} tone={tone} />}
      </View>
    </Touchable>
  );
}
