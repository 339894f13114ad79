import union from 'lodash/union';
import { useConvention } from '../../context/ConventionContext';
import { listRemainingDays } from '../../domain/tableForm';
import {
  DAY_START_MINUTE,
  getCalendarDate,
  getConventionDay,
  getConventionInstant,
  getMinuteOfDay,
} from '../../domain/time';
import { formatDate } from '../../domain/timeFormat';
import { useNow } from '../../hooks/useNow';
import { useZoneLabel } from '../../hooks/useTimeFormatter';
import { Field } from '../ui/Field';
import { FieldRow } from '../ui/FieldRow';
import { SelectField } from '../ui/SelectField';
import { TimeField } from '../ui/TimeField';

/** Edits the instant `value` as a convention day and a time in the convention's zone. */
export function StartField({ value, onChange, error }) {
  const { convention } = useConvention();
  const { timezone } = convention;
  const now = useNow();
  const zoneLabel = useZoneLabel();
  const day = getConventionDay(value, timezone);
  const minuteOfDay = getMinuteOfDay(value, timezone);
  const days = union(listRemainingDays(convention, now), [day]).sort();

  const hints = [
    minuteOfDay < DAY_START_MINUTE &&
      `That’s after midnight, on ${formatDate(getCalendarDate(value, timezone))}.`,
    zoneLabel && `Times are in ${zoneLabel}.`,
  ];

  return (
    <Field error={error} hint={hints.filter(Boolean).join(' ')}>
      <FieldRow hasWideFirstField>
        <SelectField
          label="Day"
          options={days.map((optionDay) => ({ value: optionDay, label: formatDate(optionDay) }))}
          value={day}
          onChange={(newDay) => onChange(getConventionInstant(newDay, minuteOfDay, timezone))}
        />
        <TimeField
          label="Starts"
          value={minuteOfDay}
          onChange={(newMinute) => onChange(getConventionInstant(day, newMinute, timezone))}
        />
      </FieldRow>
    </Field>
  );
}
