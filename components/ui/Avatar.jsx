import { View } from 'react-native';
import { STATUS_TONES } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { selectByHash } from './selectByHash';

const AVATAR_TONES = [STATUS_TONES.success, STATUS_TONES.warning, STATUS_TONES.info];

/** Shows the initial of `name`, or a person icon without one. */
export function Avatar({ name, size = 36 }) {
  const { tw, colors } = useTheme();
  const { text, fill } = name ? selectByHash(AVATAR_TONES, name) : STATUS_TONES.neutral;
  return (
    <View
      aria-hidden
      style={[
        tw`items-center justify-center rounded-full`,
        { width: size, height: size, backgroundColor: colors[fill] },
      ]}
    >
      {name ? (
        <AppText variant={size >= 56 ? 'title' : 'label'} tone={text} allowFontScaling={false}>
          {Array.from(name)[0].toUpperCase()}
        </AppText>
      ) : (
        <Icon name="person" size={size / 2} tone={text} />
      )}
    </View>
  );
}
