import { useRouter } from 'expo-router';
import { View } from 'react-native';
import { useConvention } from '../../context/ConventionContext';
import { formatCount } from '../../domain/text';
import { MINUTE_MS } from '../../domain/time';
import { formatDuration } from '../../domain/timeFormat';
import { getGapPath } from '../../hooks/useTableFilter';
import { useTables } from '../../hooks/useTables';
import { useTheme } from '../../hooks/useTheme';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { TimelineRow } from './TimelineRow';

function formatGap(position, { startAt, endAt }, formatTime) {
  if (position === 'before') return `Free until ${formatTime(endAt)}`;
  if (position === 'after') return `Free from ${formatTime(startAt)}`;
  return `Free for ${formatDuration((endAt - startAt) / MINUTE_MS)}`;
}

function formatFitCount(tableCount) {
  return tableCount > 0 ? formatCount(tableCount, 'table fits', 'tables fit') : 'No tables fit';
}

export function ScheduleGapRow({ position, gap, tableCount }) {
  const { tw } = useTheme();
  const router = useRouter();
  const { convention } = useConvention();
  const { formatTime } = useTimeFormatter();
  // A partial cache undercounts, so the row then links to the list without a number.
  const { isPartial } = useTables();
  const isLink = tableCount > 0 || isPartial;
  const gapText = formatGap(position, gap, formatTime);
  const countText = isPartial ? 'Find a table' : formatFitCount(tableCount);
  const Container = isLink ? Touchable : View;

  return (
    <TimelineRow>
      <Container
        accessible
        accessibilityLabel={`${gapText}, ${countText}`}
        onPress={isLink ? () => router.navigate(getGapPath(convention.id, gap)) : undefined}
        style={tw`min-h-11 flex-row items-center gap-1 rounded-button border border-dashed border-muted/40 px-3 py-1.5`}
      >
        <View style={tw`flex-1 flex-row flex-wrap justify-between gap-x-2`}>
          <AppText variant="caption" tone="muted">
            {gapText}
          </AppText>
          <AppText variant={isLink ? 'label' : 'caption'} tone={isLink ? 'primary' : 'muted'}>
            {countText}
          </AppText>
        </View>
        {isLink && <Icon name="chevron-forward" size={15} tone="primary" />}
      </Container>
    </TimelineRow>
  );
}
