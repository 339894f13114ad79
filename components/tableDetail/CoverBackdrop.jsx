import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { getCoverGradient } from '../ui/Cover';

/** The table's cover, blurred. The scrim keeps white text at 4.5:1 even on a white cover. */
export function CoverBackdrop({ table }) {
  const { tw } = useTheme();
  return (
    <LinearGradient colors={getCoverGradient(table.gameTitle)} style={tw`absolute inset-0`}>
      {table.thumbUrl && (
        <Image
          source={{ uri: table.thumbUrl }}
          blurRadius={28}
          contentFit="cover"
          style={tw`absolute -inset-x-16 -top-16 h-3/4`}
        />
      )}
      <View style={tw.style('flex-1', table.thumbUrl ? 'bg-scrim/55' : 'bg-scrim/40')} />
    </LinearGradient>
  );
}
