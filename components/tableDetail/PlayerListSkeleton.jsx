import { View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { Card } from '../ui/Card';
import { Skeleton } from '../ui/Skeleton';

const NAME_WIDTHS = ['45%', '35%', '50%'];

export function PlayerListSkeleton() {
  const { tw } = useTheme();
  return (
    <Card style={tw`gap-3`}>
      {NAME_WIDTHS.map((width) => (
        <View key={width} style={tw`flex-row items-center gap-3`}>
          <Skeleton width={36} height={36} radius={18} />
          <Skeleton width={width} />
        </View>
      ))}
    </Card>
  );
}
