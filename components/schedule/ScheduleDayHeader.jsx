import { useConvention } from '../../context/ConventionContext';
import { getConventionDay, toDateMoment } from '../../domain/time';
import { formatDate } from '../../domain/timeFormat';
import { useNow } from '../../hooks/useNow';
import { useTheme } from '../../hooks/useTheme';
import { useZoneLabel } from '../../hooks/useTimeFormatter';
import { SectionHeader } from '../ui/SectionHeader';

export function ScheduleDayHeader({ day }) {
  const { tw } = useTheme();
  const { convention } = useConvention();
  const zoneLabel = useZoneLabel();
  const isToday = day === getConventionDay(useNow(), convention.timezone);
  const dateText = isToday ? formatDate(day) : toDateMoment(day).format('D MMMM');
  return (
    <SectionHeader
      title={isToday ? 'Today' : toDateMoment(day).format('dddd')}
      detail={zoneLabel ? `${dateText} · ${zoneLabel}` : dateText}
      style={tw`pb-2`}
    />
  );
}
