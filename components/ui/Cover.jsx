import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { View } from 'react-native';
import { COVER_GRADIENTS } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Icon } from './Icon';
import { selectByHash } from './selectByHash';

export function getCoverGradient(title) {
  return selectByHash(COVER_GRADIENTS, title);
}

export function Cover({ title, uri, size = 68, style }) {
  const { tw } = useTheme();
  // Storing the URI, not a flag, keeps a recycled list row from inheriting another's failure.
  const [failedUri, setFailedUri] = useState(null);
  return (
    <View
      style={[tw`overflow-hidden rounded-cover bg-subtle`, { width: size, height: size }, style]}
    >
      {uri && uri !== failedUri ? (
        <Image
          testID="cover-image"
          source={{ uri }}
          recyclingKey={uri}
          contentFit="cover"
          transition={120}
          onError={() => setFailedUri(uri)}
          style={tw`flex-1`}
        />
      ) : (
        <LinearGradient
          testID="cover-placeholder"
          colors={getCoverGradient(title)}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={tw`flex-1 items-center justify-center`}
        >
          <Icon name="dice" size={Math.round(size * 0.45)} tone="onBrand" />
        </LinearGradient>
      )}
    </View>
  );
}
