import { getCalendarDate, getCalendarInstant, getMinuteOfDay } from '../../domain/time';
import { DateField } from '../ui/DateField';
import { Field } from '../ui/Field';
import { FieldRow } from '../ui/FieldRow';
import { TimeField } from '../ui/TimeField';

/** Edits the instant `value` as a calendar date and a wall-clock time in `timezone`. */
export function InstantField({ dateLabel, timeLabel, hint, error, value, timezone, onChange }) {
  const date = getCalendarDate(value, timezone);
  const minuteOfDay = getMinuteOfDay(value, timezone);
  return (
    <Field hint={hint} error={error}>
      <FieldRow hasWideFirstField>
        <DateField
          label={dateLabel}
          value={date}
          onChange={(newDate) => onChange(getCalendarInstant(newDate, minuteOfDay, timezone))}
        />
        <TimeField
          label={timeLabel}
          value={minuteOfDay}
          onChange={(newMinuteOfDay) =>
            onChange(getCalendarInstant(date, newMinuteOfDay, timezone))
          }
        />
      </FieldRow>
    </Field>
  );
}
