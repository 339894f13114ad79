import { View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { Card } from '../ui/Card';
import { Skeleton, SkeletonList } from '../ui/Skeleton';

const BAR_WIDTHS = ['30%', '55%', '80%', '70%', '90%', '60%', '40%'];

export function OverviewSkeleton() {
  const { tw } = useTheme();
  return (
    <View style={tw`gap-5`}>
      <View style={tw`flex-row gap-2.5`}>
        <SkeletonList rowCount={2} imageSize={0} style={tw`flex-1`} />
        <SkeletonList rowCount={2} imageSize={0} style={tw`flex-1`} />
      </View>
      <Card style={tw`gap-3.5`}>
        {BAR_WIDTHS.map((width) => (
          <Skeleton key={width} width={width} />
        ))}
      </Card>
    </View>
  );
}
