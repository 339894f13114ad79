import { useController } from 'react-hook-form';
import { useConvention } from '../../context/ConventionContext';
import { listPostDays } from '../../domain/posts';
import { getConventionDay, getConventionInstant, getMinuteOfDay } from '../../domain/time';
import { formatDate } from '../../domain/timeFormat';
import { useNow } from '../../hooks/useNow';
import { useTimeFormatter, useZoneLabel } from '../../hooks/useTimeFormatter';
import { FieldRow } from '../ui/FieldRow';
import { SelectField } from '../ui/SelectField';
import { TimeField } from '../ui/TimeField';

/** Edits the form's instants `fromAt` and `toAt` as a convention day and two times. */
export function PostWindowFields({ control }) {
  const { convention } = useConvention();
  const { timezone } = convention;
  const { formatDateTime, formatDateOffset } = useTimeFormatter();
  const zoneLabel = useZoneLabel();
  const now = useNow();
  const { field: from } = useController({ control, name: 'fromAt' });
  const { field: to, fieldState } = useController({ control, name: 'toAt' });

  const day = getConventionDay(from.value, timezone);
  const days = [...new Set([day, ...listPostDays(convention, now)])].sort();
  const fromMinute = getMinuteOfDay(from.value, timezone);
  const noonAt = getConventionInstant(day, 12 * 60, timezone);
  const formatDateHint = (instant) =>
    formatDateOffset(noonAt, instant) ? formatDateTime(instant) : undefined;

  function moveWindow(nextDay, nextFromMinute) {
    const fromAt = getConventionInstant(nextDay, nextFromMinute, timezone);
    const windowMs = to.value - from.value;
    from.onChange(fromAt);
    // A reversed window keeps its end, since the user is about to correct it with the start.
    to.onChange(windowMs > 0 ? fromAt + windowMs : to.value);
  }

  return (
    <>
      <SelectField
        label="Day"
        hint={zoneLabel && `Times are in ${zoneLabel}.`}
        options={days.map((value) => ({ value, label: formatDate(value) }))}
        value={day}
        onChange={(nextDay) => moveWindow(nextDay, fromMinute)}
      />
      <FieldRow>
        <TimeField
          label="From"
          hint={formatDateHint(from.value)}
          value={fromMinute}
          onChange={(minute) => moveWindow(day, minute)}
        />
        <TimeField
          label="Until"
          hint={formatDateHint(to.value)}
          error={fieldState.error?.message}
          value={getMinuteOfDay(to.value, timezone)}
          onChange={(minute) => to.onChange(getConventionInstant(day, minute, timezone))}
        />
      </FieldRow>
    </>
  );
}
