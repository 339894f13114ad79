import times from 'lodash/times';
import { View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { Skeleton } from '../ui/Skeleton';

export function TableFormSkeleton() {
  const { tw } = useTheme();
  return (
    <View style={tw`gap-5`}>
      <Skeleton height={82} radius={18} />
      {times(4, (fieldIndex) => (
        <View key={fieldIndex} style={tw`gap-2`}>
          <Skeleton width="20%" height={12} />
          <Skeleton height={50} radius={16} />
        </View>
      ))}
    </View>
  );
}
