import { View } from 'react-native';
import { useConvention } from '../../context/ConventionContext';
import { summarizeSeats } from '../../domain/overview';
import { formatCount } from '../../domain/text';
import { useMemberCount } from '../../hooks/useMemberSearch';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { useIsLargeText } from '../ui/useIsLargeText';

function Total({ label, value, detail }) {
  const { tw } = useTheme();
  const isLargeText = useIsLargeText();
  const valueText = value?.toLocaleString('en');
  return (
    <Card
      accessible
      accessibilityLabel={`${label}: ${valueText ?? 'not available'}, ${detail}`}
      style={isLargeText ? tw`w-full` : tw`grow basis-2/5`}
    >
      <AppText variant="label" tone="muted">
        {label}
      </AppText>
      <AppText variant="display" numberOfLines={1} adjustsFontSizeToFit>
        {valueText ?? '–'}
      </AppText>
      <AppText variant="small" tone="muted">
        {detail}
      </AppText>
    </Card>
  );
}

export function OverviewTotals({ tables }) {
  const { tw } = useTheme();
  const { convention, rooms } = useConvention();
  const memberCount = useMemberCount(convention.id);
  const { seatCount, seatedCount, reserveCount } = summarizeSeats(tables);
  const filledPercent = seatCount === 0 ? 0 : Math.floor((seatedCount * 100) / seatCount);
  return (
    <View style={tw`flex-row flex-wrap gap-2.5`}>
      <Total
        label="Members"
        value={memberCount}
        detail={formatCount(convention.organizerIds.length, 'organizer')}
      />
      <Total label="Tables" value={tables.length} detail={formatCount(rooms.length, 'room')} />
      <Total
        label="Seats filled"
        value={`${filledPercent}%`}
        detail={`${seatedCount.toLocaleString('en')} of ${formatCount(seatCount, 'seat')}`}
      />
      <Total label="In reserve" value={reserveCount} detail="across all tables" />
    </View>
  );
}
