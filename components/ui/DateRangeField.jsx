import { useState } from 'react';
import { formatDateRange } from '../../domain/timeFormat';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Field } from './Field';
import { FieldButton } from './FieldButton';
import { RangeCalendar } from './RangeCalendar';
import { useChangeAnnouncement } from './useChangeAnnouncement';

function formatRange({ startDate, endDate }) {
  return formatDateRange(startDate, endDate);
}

/** `value` is `{ startDate, endDate }`. These and `minDate` are YYYY-MM-DD strings. */
export function DateRangeField({ label, hint, error, value, minDate, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const [draftRange, setDraftRange] = useState(value);
  const [isSelectingEnd, setIsSelectingEnd] = useState(false);
  const draftText = isSelectingEnd ? 'Now tap the last day.' : formatRange(draftRange);
  useChangeAnnouncement(draftText, isOpen && draftText);

  function handleOpen() {
    setDraftRange(value);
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
    <Field label={label} hint={hint} error={error}>
      <FieldButton
        label={label}
        valueText={formatRange(value)}
        icon="calendar-outline"
        error={error}
        onPress={handleOpen}
      />
      <BottomSheet
        visible={isOpen}
        title={label}
        subtitle={draftText}
        onClose={() => setIsOpen(false)}
        footer={<Button label="Done" onPress={handleDone} />}
      >
        <RangeCalendar
          startDate={draftRange.startDate}
          endDate={draftRange.endDate}
          minDate={minDate}
          onSelect={handleSelect}
        />
      </BottomSheet>
    </Field>
  );
}
