import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';
import { getRefusalMessage } from '../../constants/refusals';
import { getTableEndAt } from '../../domain/tableState';
import { formatCount } from '../../domain/text';
import { formatDate } from '../../domain/timeFormat';
import { useTheme } from '../../hooks/useTheme';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { SectionHeader } from '../ui/SectionHeader';

function ImportRow({ row }) {
  const { tw } = useTheme();
  const { formatTimeRange } = useTimeFormatter();
  const description = row.reason
    ? getRefusalMessage(row.reason, row.details)
    : [
        `${formatDate(row.date)}, ${formatTimeRange(row.startAt, getTableEndAt(row))}`,
        `${row.roomName} · ${formatCount(row.seats, 'seat')}`,
      ].join('\n');

  return (
    <Card accessible style={tw`mb-2 gap-1 py-3`}>
      <View style={tw`flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1`}>
        <AppText variant="bodyStrong" numberOfLines={2} style={tw`grow basis-3/5`}>
          {row.gameTitle || 'No title'}
        </AppText>
        <Badge label={`Line ${row.lineNumber}`} tone={row.reason ? 'danger' : 'neutral'} />
      </View>
      <AppText variant="caption" tone="muted" numberOfLines={6}>
        {description}
      </AppText>
    </Card>
  );
}

/** `sections` are `{ title, rows }`. A row with a `reason` shows why it was rejected. */
export function ImportRowList({ header, sections }) {
  const { tw } = useTheme();
  const items = sections
    .filter((section) => section.rows.length > 0)
    .flatMap((section) => [section, ...section.rows]);

  function renderItem({ item }) {
    if (!item.rows) return <ImportRow row={item} />;
    const detail = formatCount(item.rows.length, 'row');
    return <SectionHeader title={item.title} detail={detail} style={tw`pb-3`} />;
  }

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => (item.rows ? item.title : String(item.lineNumber))}
      getItemType={(item) => (item.rows ? 'section' : 'row')}
      ListHeaderComponent={<View style={tw`gap-3 pb-2`}>{header}</View>}
      contentContainerStyle={tw`p-4`}
    />
  );
}
