import { memo } from 'react';
import { useConvention } from '../../context/ConventionContext';
import { getRoomName } from '../../domain/rooms';
import { formatCount } from '../../domain/text';
import { useTheme } from '../../hooks/useTheme';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import { SectionHeader } from '../ui/SectionHeader';
import { formatWeekdayMarker } from './formatWeekdayMarker';

const SECTION_TITLES = { soon: 'Starting soon', playing: 'In progress', finished: 'Earlier' };

/** Takes the fields of a header item of `listTableItems`. Memoized for the same reason as TableRow. */
export const TableSectionHeader = memo(function TableSectionHeader({
  sectionKind,
  roomId,
  startAt,
  tableCount,
  day,
}) {
  const { tw } = useTheme();
  const { convention, rooms } = useConvention();
  const { formatTime } = useTimeFormatter();

  function getTitle() {
    if (sectionKind === 'room') return getRoomName(rooms, roomId) ?? 'Room deleted';
    if (sectionKind === 'hour') {
      const weekday = formatWeekdayMarker(startAt, day, convention.timezone);
      return `${weekday} ${formatTime(startAt)}`.trim();
    }
    return SECTION_TITLES[sectionKind];
  }

  return (
    <SectionHeader title={getTitle()} detail={formatCount(tableCount, 'table')} style={tw`pb-2`} />
  );
});
