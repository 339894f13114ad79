import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import { useConvention } from '../../context/ConventionContext';
import { findNextEntry, listScheduleItems } from '../../domain/scheduleTimeline';
import { getTableEndAt } from '../../domain/tableState';
import { formatCount } from '../../domain/text';
import { useNow } from '../../hooks/useNow';
import { useTables } from '../../hooks/useTables';
import { useTheme } from '../../hooks/useTheme';
import { Button } from '../ui/Button';
import { useBottomInset } from '../ui/useBottomInset';
import { CalendarExportButton } from './CalendarExportButton';
import { NextUpCard } from './NextUpCard';
import { ScheduleDayHeader } from './ScheduleDayHeader';
import { ScheduleEntryRow } from './ScheduleEntryRow';
import { ScheduleGapRow } from './ScheduleGapRow';

function renderItem({ item }) {
  if (item.type === 'day') return <ScheduleDayHeader day={item.day} />;
  if (item.type === 'entry') return <ScheduleEntryRow entry={item.entry} />;
  return <ScheduleGapRow position={item.position} gap={item.gap} tableCount={item.tableCount} />;
}

/** Games that have ended are collapsed for as long as the schedule has a later one. */
export function ScheduleList({ entries }) {
  const { tw } = useTheme();
  const { convention } = useConvention();
  const { tablesById } = useTables();
  const now = useNow();
  const bottomInset = useBottomInset();
  const [showsEarlier, setShowsEarlier] = useState(false);
  const listRef = useRef(null);
  useScrollToTop(listRef);

  const nextEntry = findNextEntry(entries, now);
  const currentEntries = entries.filter(({ table }) => getTableEndAt(table) > now);
  const earlierCount = currentEntries.length > 0 ? entries.length - currentEntries.length : 0;
  const items = listScheduleItems(earlierCount > 0 && !showsEarlier ? currentEntries : entries, {
    tables: Array.from(tablesById.values()),
    timezone: convention.timezone,
    now,
  });

  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.id}
      getItemType={(item) => item.type}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <>
          {nextEntry && <NextUpCard table={nextEntry.table} />}
          {earlierCount > 0 && (
            <Button
              variant="text"
              label={`${showsEarlier ? 'Hide' : 'Show'} ${formatCount(earlierCount, 'earlier game')}`}
              aria-expanded={showsEarlier}
              onPress={() => setShowsEarlier(!showsEarlier)}
              style={tw`-mb-2`}
            />
          )}
        </>
      }
      ListFooterComponent={<CalendarExportButton entries={entries} />}
      contentContainerStyle={tw.style('px-4 pt-4', { paddingBottom: bottomInset + 16 })}
    />
  );
}
