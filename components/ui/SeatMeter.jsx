import times from 'lodash/times';
import { View } from 'react-native';
import { formatCount } from '../../domain/text';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';

const MAX_DOT_COUNT = 8;

export function formatSeatCount(seatedCount, seats) {
  return `${seatedCount} of ${formatCount(seats, 'seat')} taken`;
}

export function SeatMeter({ seatedCount, seats }) {
  const { tw } = useTheme();
  return (
    <View
      accessible
      accessibilityLabel={formatSeatCount(seatedCount, seats)}
      style={tw`flex-row items-center gap-1.5`}
    >
      {seats > MAX_DOT_COUNT ? (
        <View style={tw`h-[9px] w-16 overflow-hidden rounded-full border border-primary`}>
          <View style={[tw`h-full bg-primary`, { width: `${(100 * seatedCount) / seats}%` }]} />
        </View>
      ) : (
        <View style={tw`flex-row gap-[3px]`}>
          {times(seats, (seatIndex) => (
            <View
              key={seatIndex}
              style={tw.style(
                'h-[9px] w-[9px] rounded-full border border-primary',
                seatIndex < seatedCount && 'bg-primary',
              )}
            />
          ))}
        </View>
      )}
      <AppText variant="label">{`${seatedCount}/${seats}`}</AppText>
    </View>
  );
}
