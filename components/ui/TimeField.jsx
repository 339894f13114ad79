import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform } from 'react-native';
import { getMinuteOfDay } from '../../domain/time';
import { useTheme } from '../../hooks/useTheme';
import { useTimeFormatter, usePhoneTimeSettings } from '../../hooks/useTimeFormatter';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Field } from './Field';
import { FieldButton } from './FieldButton';

// The picker runs in UTC, so the phone's zone and its daylight-saving changes cannot shift a value.
const PICKER_TIMEZONE = 'UTC';
const NOON_MINUTE = 12 * 60;

function createPickerDate(minuteOfDay) {
  return new Date(Date.UTC(2001, 0, 15, 0, minuteOfDay));
}

function parsePickerDate(date) {
  return getMinuteOfDay(date.getTime(), PICKER_TIMEZONE);
}

// The imperative API, because the component reopens its dialog whenever its parent renders.
function openAndroidDialog({ minuteOfDay, uses24HourClock, clearLabel, onSelect }) {
  DateTimePickerAndroid.open({
    mode: 'time',
    value: createPickerDate(minuteOfDay),
    timeZoneName: PICKER_TIMEZONE,
    is24Hour: uses24HourClock,
    neutralButton: clearLabel ? { label: clearLabel } : undefined,
    onChange: (event, date) => {
      if (event.type === 'set') onSelect(parsePickerDate(date));
      if (event.type === 'neutralButtonPressed') onSelect(null);
    },
  });
}

function TimeWheel({ visible, label, draftValue, clearLabel, onDraftChange, onSelect, onClose }) {
  const { tw, scheme } = useTheme();
  return (
    <BottomSheet
      visible={visible}
      title={label}
      headerAction={
        clearLabel && <Button label={clearLabel} variant="text" onPress={() => onSelect(null)} />
      }
      onClose={onClose}
      footer={<Button label="Done" onPress={() => onSelect(draftValue)} />}
    >
      <DateTimePicker
        testID={`${label} picker`}
        accessibilityLabel={label}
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
  initialValue = NOON_MINUTE,
  clearable = false,
  disabled,
}) {
  const { formatMinuteOfDay } = useTimeFormatter();
  const { uses24HourClock } = usePhoneTimeSettings();
  // Separate states, because a wheel that is still turning reports a value after its sheet closes.
  const [isWheelOpen, setIsWheelOpen] = useState(false);
  const [draftValue, setDraftValue] = useState(initialValue);
  const clearLabel = clearable ? 'Clear' : null;

  function handleOpen() {
    const minuteOfDay = value ?? initialValue;
    if (Platform.OS === 'android') {
      openAndroidDialog({ minuteOfDay, uses24HourClock, clearLabel, onSelect: onChange });
    } else {
      setDraftValue(minuteOfDay);
      setIsWheelOpen(true);
    }
  }

  function handleSelect(minuteOfDay) {
    setIsWheelOpen(false);
    onChange(minuteOfDay);
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <FieldButton
        label={label}
        valueText={value === null ? null : formatMinuteOfDay(value)}
        placeholder={placeholder}
        icon="time-outline"
        error={error}
        disabled={disabled}
        onPress={handleOpen}
      />
      <TimeWheel
        visible={isWheelOpen}
        label={label}
        draftValue={draftValue}
        clearLabel={clearLabel}
        onDraftChange={setDraftValue}
        onSelect={handleSelect}
        onClose={() => setIsWheelOpen(false)}
      />
    </Field>
  );
}
