import { useState } from 'react';
import { formatDate } from '../../domain/timeFormat';
import { BottomSheet } from './BottomSheet';
import { Field } from './Field';
import { FieldButton } from './FieldButton';
import { RangeCalendar } from './RangeCalendar';

/** `value`, `minDate` and `initialDate` are YYYY-MM-DD strings. */
export function DateField({
  label,
  hint,
  error,
  value = null,
  onChange,
  minDate,
  initialDate,
  placeholder = 'Choose a date',
  disabled,
  style,
}) {
  const [isOpen, setIsOpen] = useState(false);

  function handleSelect(date) {
    setIsOpen(false);
    onChange(date);
  }

  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <FieldButton
        label={label}
        valueText={value ? formatDate(value) : null}
        placeholder={placeholder}
        icon="calendar-outline"
        error={error}
        disabled={disabled}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet visible={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <RangeCalendar
          startDate={value}
          endDate={value}
          minDate={minDate}
          initialDate={initialDate}
          onSelect={handleSelect}
        />
      </BottomSheet>
    </Field>
  );
}
