import times from 'lodash/times';
import { View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { Card } from './Card';

export function Skeleton({ width = '100%', height = 14, radius = 7, style }) {
  const { tw } = useTheme();
  return <View style={[tw`bg-subtle`, { width, height, borderRadius: radius }, style]} />;
}

/** A column of cards, each with an image of `imageSize` (0 for none) and lines of text. */
export function SkeletonList({ rowCount = 5, imageSize = 68, imageRadius = 12, style }) {
  const { tw } = useTheme();
  return (
    <View style={[tw`gap-2.5`, style]}>
      {times(rowCount, (rowIndex) => (
        <Card key={rowIndex} style={tw`flex-row items-center gap-3 p-2.5`}>
          {imageSize > 0 && <Skeleton width={imageSize} height={imageSize} radius={imageRadius} />}
          <View style={tw`flex-1 gap-2.5 py-1`}>
            <Skeleton width={rowIndex % 2 === 0 ? '55%' : '70%'} />
            <Skeleton width="85%" height={10} />
            <Skeleton width="35%" height={10} />
          </View>
        </Card>
      ))}
    </View>
  );
}
