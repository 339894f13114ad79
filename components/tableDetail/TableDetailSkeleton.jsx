import { View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { Skeleton } from '../ui/Skeleton';
import { PlayerListSkeleton } from './PlayerListSkeleton';
import { TableDetailLayout } from './TableDetailLayout';
import { HERO_COVER_SIZE } from './TableHero';

export function TableDetailSkeleton() {
  const { tw } = useTheme();
  const heroFill = tw`bg-on-brand/12`;
  return (
    <TableDetailLayout
      hero={
        <View
          accessible
          accessibilityRole="progressbar"
          accessibilityLabel="Loading"
          style={tw`flex-row items-end gap-3.5 px-4 pb-4`}
        >
          <Skeleton width={HERO_COVER_SIZE} height={HERO_COVER_SIZE} radius={12} style={heroFill} />
          <View style={tw`flex-1 gap-2.5`}>
            <Skeleton width="70%" height={26} style={heroFill} />
            <Skeleton width="50%" style={heroFill} />
          </View>
        </View>
      }
      footer={<Skeleton height={52} radius={16} />}
    >
      <Skeleton height={68} radius={18} />
      <Skeleton width="30%" height={18} style={tw`mt-2`} />
      <PlayerListSkeleton />
    </TableDetailLayout>
  );
}
