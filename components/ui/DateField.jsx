import { useState } from 'react';
import { formatDate } from '../../domain/timeFormat';
import { BottomSheet } from './BottomSheet';
import { Field } from './Field';
import { FieldButton } from './FieldButton';
import { RangeCalendar } from './RangeCalendar';

/** `value` is a YYYY-MM-DD string. */
export function DateField({ label, value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);

  function handleSelect(date) {
    setIsOpen(false);
    onChange(date);
  }

  return (
    <Field label={label}>
      <FieldButton
        label={label}
        valueText={formatDate(value)}
        icon="calendar-outline"
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet visible={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <RangeCalendar startDate={value} endDate={value} onSelect={handleSelect} />
      </BottomSheet>
    </Field>
  );
}
