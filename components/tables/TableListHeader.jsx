import { View } from 'react-native';
import { formatCount } from '../../domain/text';
import { useTheme } from '../../hooks/useTheme';
import { useZoneLabel } from '../../hooks/useTimeFormatter';
import { AppText } from '../ui/AppText';
import { SegmentedControl } from '../ui/SegmentedControl';

const GROUPING_OPTIONS = [
  { value: 'room', label: 'By room' },
  { value: 'time', label: 'By time' },
];

export function formatResultCount(tableCount) {
  return `${formatCount(tableCount, 'table')} found`;
}

export function TableListHeader({ tableCount, grouping, onGroupingChange }) {
  const { tw } = useTheme();
  const zoneLabel = useZoneLabel();
  return (
    <View style={tw`flex-row flex-wrap items-center justify-between gap-x-2`}>
      <View>
        <AppText variant="label" tone="muted">
          {formatResultCount(tableCount)}
        </AppText>
        {zoneLabel && (
          <AppText variant="small" tone="muted">
            {zoneLabel}
          </AppText>
        )}
      </View>
      <SegmentedControl options={GROUPING_OPTIONS} value={grouping} onChange={onGroupingChange} />
    </View>
  );
}
