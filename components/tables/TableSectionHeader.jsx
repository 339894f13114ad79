import { useConvention } from '../../context/ConventionContext';
import { formatCount } from '../../domain/text';
import { useTheme } from '../../hooks/useTheme';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import { SectionHeader } from '../ui/SectionHeader';
import { formatWeekdayMarker } from './formatWeekdayMarker';

const SECTION_TITLES = { soon: 'Starting soon', playing: 'Playing now', finished: 'Earlier' };

/** `header` is a header item of `listTableItems`. */
export function TableSectionHeader({ header, day }) {
  const { tw } = useTheme();
  const { convention, rooms } = useConvention();
  const { formatTime } = useTimeFormatter();

  function getTitle() {
    if (header.sectionKind === 'room') {
      return rooms.find((room) => room.id === header.roomId)?.name ?? 'Room removed';
    }
    if (header.sectionKind === 'hour') {
      const weekday = formatWeekdayMarker(header.startAt, day, convention.timezone);
      return `${weekday} ${formatTime(header.startAt)}`.trim();
    }
    return SECTION_TITLES[header.sectionKind];
  }

  return (
    <SectionHeader
      title={getTitle()}
      detail={formatCount(header.tableCount, 'table')}
      style={tw`pb-2`}
    />
  );
}
