import { useState } from 'react';
import { formatDateRange } from '../../domain/timeFormat';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Field } from './Field';
import { FieldButton } from './FieldButton';
import { RangeCalendar } from './RangeCalendar';

const EMPTY_RANGE = { startDate: null, endDate: null };

function formatRange({ startDate, endDate }) {
  return startDate ? formatDateRange(startDate, endDate) : null;
}

/** `value` is `{ startDate, endDate }` as YYYY-MM-DD strings, or null. */
export function DateRangeField({
  label,
  hint,
  error,
  value,
  onChange,
  minDate,
  initialDate,
  placeholder = 'Choose the dates',
  disabled,
  style,
}) {
  const range = value?.startDate ? value : EMPTY_RANGE;
  const [isOpen, setIsOpen] = useState(false);
  const [draftRange, setDraftRange] = useState(range);
  const [isSelectingEnd, setIsSelectingEnd] = useState(false);

  function handleOpen() {
    setDraftRange(range);
    setIsSelectingEnd(false);
    setIsOpen(true);
  }

  function handleSelect(date) {
    const isEndDate = isSelectingEnd && date >= draftRange.startDate;
    setDraftRange({ startDate: isEndDate ? draftRange.startDate : date, endDate: date });
    setIsSelectingEnd(!isEndDate);
  }

  function handleDone() {
    setIsOpen(false);
    onChange(draftRange);
  }

  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <FieldButton
        label={label}
        valueText={formatRange(range)}
        placeholder={placeholder}
        icon="calendar-outline"
        error={error}
        disabled={disabled}
        onPress={handleOpen}
      />
      <BottomSheet
        visible={isOpen}
        title={label}
        subtitle={formatRange(draftRange) ?? 'Tap the first day, then the last.'}
        onClose={() => setIsOpen(false)}
        footer={<Button label="Done" disabled={!draftRange.startDate} onPress={handleDone} />}
      >
        <RangeCalendar
          startDate={draftRange.startDate}
          endDate={draftRange.endDate}
          minDate={minDate}
          initialDate={initialDate}
          onSelect={handleSelect}
        />
      </BottomSheet>
    </Field>
  );
}
