import times from 'lodash/times';
import { View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { Skeleton, SkeletonList } from '../ui/Skeleton';
import { TimelineRow } from './TimelineRow';

export function ScheduleSkeleton() {
  const { tw } = useTheme();
  return (
    <View>
      <Skeleton height={68} radius={18} />
      <Skeleton width="25%" height={18} style={tw`my-3.5`} />
      {times(4, (rowIndex) => (
        <TimelineRow key={rowIndex} times={<Skeleton width={40} />}>
          <SkeletonList rowCount={1} imageSize={58} />
        </TimelineRow>
      ))}
    </View>
  );
}
