import { View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { Skeleton } from '../ui/Skeleton';

const BUBBLES = [
  { width: '62%', height: 60 },
  { width: '44%', height: 44 },
  { width: '55%', height: 44, isOwn: true },
  { width: '70%', height: 60 },
  { width: '36%', height: 44, isOwn: true },
];

export function ConversationSkeleton() {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-1 justify-end gap-4`}>
      {BUBBLES.map(({ width, height, isOwn }) => (
        <View key={width} style={tw.style('flex-row items-end gap-2', isOwn && 'justify-end')}>
          {!isOwn && <Skeleton width={32} height={32} radius={16} />}
          <Skeleton width={width} height={height} radius={20} />
        </View>
      ))}
    </View>
  );
}
