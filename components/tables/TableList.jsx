import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { useConvention } from '../../context/ConventionContext';
import { listTableItems } from '../../domain/tableSections';
import { useNow } from '../../hooks/useNow';
import { useSchedule } from '../../hooks/useSchedule';
import { useTheme } from '../../hooks/useTheme';
import { FLOATING_BUTTON_CLEARANCE } from '../ui/FloatingButton';
import { useBottomInset } from '../ui/useBottomInset';
import { TableRow } from './TableRow';
import { TableSectionHeader } from './TableSectionHeader';

// FlashList would otherwise follow the first visible row to its index in each new search result.
const UNANCHORED_SCROLLING = { disabled: true };

function getItemKey(item) {
  return item.id;
}

function getItemType(item) {
  return item.sectionKind ? 'header' : 'table';
}

export function TableList({ records, filter, grouping, header, footer }) {
  const { tw } = useTheme();
  const { rooms } = useConvention();
  const { entries } = useSchedule();
  const now = useNow();
  const bottomInset = useBottomInset();
  const listRef = useRef(null);
  useScrollToTop(listRef);

  // Showing finished tables extends the list, so it alone keeps the scroll offset.
  const resultKey = JSON.stringify({ ...filter, includesInactive: null, grouping });
  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [resultKey]);

  function renderItem({ item }) {
    if (item.sectionKind) return <TableSectionHeader {...item} day={filter.day} />;
    const entry = entries.find(({ table }) => table.id === item.id);
    return <TableRow table={item} day={filter.day} role={entry?.role} position={entry?.position} />;
  }

  return (
    <FlashList
      ref={listRef}
      data={listTableItems(records, { grouping, rooms, now })}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      maintainVisibleContentPosition={UNANCHORED_SCROLLING}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      contentContainerStyle={tw.style('px-4', {
        paddingBottom: bottomInset + FLOATING_BUTTON_CLEARANCE,
      })}
    />
  );
}
