import { View } from 'react-native';
import { STATUS_TONES } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function Badge({ label, tone = 'neutral', icon, style }) {
  const { tw, colors } = useTheme();
  const { text, fill } = STATUS_TONES[tone];
  return (
    <View
      style={[
        tw`max-w-full flex-row items-center gap-1 rounded-lg px-2 py-[3px]`,
        { backgroundColor: colors[fill] },
        style,
      ]}
    >
      {icon && <Icon name={icon} size={13} tone={text} />}
      <AppText variant="smallStrong" tone={text} style={tw`shrink`}>
        {label}
      </AppText>
    </View>
  );
}
