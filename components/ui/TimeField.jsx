import DateTimePicker from '@react-native-community/datetimepicker';
import { useCalendars } from 'expo-localization';
import { useState } from 'react';
import { Platform } from 'react-native';
import { getMinuteOfDay } from '../../domain/time';
import { useTheme } from '../../hooks/useTheme';
import { usePhoneTimeFormatter } from '../../hooks/useTimeFormatter';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Field } from './Field';
import { FieldButton } from './FieldButton';

// The picker runs in UTC, so the phone's zone and its daylight-saving changes cannot shift a value.
const PICKER_TIMEZONE = 'UTC';

function createPickerDate(minuteOfDay) {
  return new Date(Date.UTC(2001, 0, 15, 0, minuteOfDay));
}

function parsePickerDate(date) {
  return getMinuteOfDay(date.getTime(), PICKER_TIMEZONE);
}

function TimeDialog({ label, draftValue, clearLabel, onSelect, onClose }) {
  const [{ uses24hourClock }] = useCalendars();

  function handleChange(event, date) {
    if (event.type === 'set') onSelect(parsePickerDate(date));
    else if (event.type === 'neutralButtonPressed') onSelect(null);
    else onClose();
  }

  if (draftValue === null) return null;
  return (
    <DateTimePicker
      testID={`${label} picker`}
      mode="time"
      value={createPickerDate(draftValue)}
      timeZoneName={PICKER_TIMEZONE}
      is24Hour={Boolean(uses24hourClock)}
      neutralButton={clearLabel ? { label: clearLabel } : undefined}
      onChange={handleChange}
    />
  );
}

function TimeWheel({ label, draftValue, clearLabel, onDraftChange, onSelect, onClose }) {
  const { tw, scheme } = useTheme();
  return (
    <BottomSheet
      visible={draftValue !== null}
      title={label}
      headerAction={
        clearLabel && <Button label={clearLabel} variant="text" onPress={() => onSelect(null)} />
      }
      onClose={onClose}
      footer={<Button label="Done" onPress={() => onSelect(draftValue)} />}
    >
      <DateTimePicker
        testID={`${label} picker`}
        mode="time"
        display="spinner"
        value={createPickerDate(draftValue)}
        timeZoneName={PICKER_TIMEZONE}
        themeVariant={scheme}
        onChange={(_, date) => onDraftChange(parsePickerDate(date))}
        style={tw`self-center`}
      />
    </BottomSheet>
  );
}

/** `value` is minutes after midnight, or null. An empty field's picker opens at `initialValue`. */
export function TimeField({
  label,
  hint,
  error,
  value = null,
  onChange,
  placeholder = 'Choose',
  initialValue = 12 * 60,
  clearable = false,
  disabled,
  style,
}) {
  const { formatMinuteOfDay } = usePhoneTimeFormatter();
  const [draftValue, setDraftValue] = useState(null);
  const TimePicker = Platform.OS === 'android' ? TimeDialog : TimeWheel;

  function handleSelect(minuteOfDay) {
    setDraftValue(null);
    onChange(minuteOfDay);
  }

  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <FieldButton
        label={label}
        valueText={value === null ? null : formatMinuteOfDay(value)}
        placeholder={placeholder}
        icon="time-outline"
        error={error}
        disabled={disabled}
        onPress={() => setDraftValue(value ?? initialValue)}
      />
      <TimePicker
        label={label}
        draftValue={draftValue}
        clearLabel={clearable ? 'Clear' : null}
        onDraftChange={setDraftValue}
        onSelect={handleSelect}
        onClose={() => setDraftValue(null)}
      />
    </Field>
  );
}
