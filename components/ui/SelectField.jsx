import { Picker } from '@react-native-picker/picker';
import { useRef, useState } from 'react';
import { Keyboard, Platform, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Field } from './Field';
import { FieldButton } from './FieldButton';

// The native pickers receive option indexes, because they cannot carry null as a value.
function renderPickerItems(options) {
  return options.map((option, optionIndex) => (
    <Picker.Item key={optionIndex} label={option.label} value={optionIndex} />
  ));
}

/** An invisible Picker covers the box and receives its touches; screen readers use the box. */
function DialogSelect({ options, selectedIndex, onSelect, ...buttonProps }) {
  const { tw } = useTheme();
  const pickerRef = useRef(null);
  return (
    <View>
      <FieldButton {...buttonProps} onPress={() => pickerRef.current.focus()} />
      <View aria-hidden style={tw`absolute inset-0 opacity-0`}>
        <Picker
          ref={pickerRef}
          testID={`${buttonProps.label} picker`}
          mode="dialog"
          enabled={!buttonProps.disabled}
          prompt={buttonProps.label}
          selectedValue={selectedIndex}
          onValueChange={(optionIndex) => options[optionIndex] && onSelect(optionIndex)}
          onFocus={Keyboard.dismiss}
          style={tw`h-full`}
        >
          {/* The dialog always selects an item, so an empty field needs one of its own. */}
          {selectedIndex < 0 && (
            <Picker.Item label={buttonProps.placeholder} value={-1} enabled={false} />
          )}
          {renderPickerItems(options)}
        </Picker>
      </View>
    </View>
  );
}

function WheelSelect({ options, selectedIndex, onSelect, ...buttonProps }) {
  const { tw } = useTheme();
  // Separate states, because a wheel that is still turning reports a value after its sheet closes.
  const [isOpen, setIsOpen] = useState(false);
  const [draftIndex, setDraftIndex] = useState(0);

  function handleOpen() {
    setDraftIndex(Math.max(selectedIndex, 0));
    setIsOpen(true);
  }

  function handleDone() {
    if (draftIndex < options.length) onSelect(draftIndex);
    setIsOpen(false);
  }

  return (
    <View>
      <FieldButton {...buttonProps} onPress={handleOpen} />
      <BottomSheet
        visible={isOpen}
        title={buttonProps.label}
        onClose={() => setIsOpen(false)}
        footer={<Button label="Done" onPress={handleDone} />}
      >
        <Picker
          testID={`${buttonProps.label} picker`}
          accessibilityLabel={buttonProps.label}
          selectedValue={draftIndex}
          onValueChange={(_, optionIndex) => setDraftIndex(optionIndex)}
          itemStyle={tw`font-medium text-[22px] text-text`}
        >
          {renderPickerItems(options)}
        </Picker>
      </BottomSheet>
    </View>
  );
}

/** `options` are `{ value, label }`; a value may be of any type, null included. */
export function SelectField({
  label,
  hint,
  error,
  value,
  onChange,
  options,
  placeholder = 'Choose',
  disabled,
}) {
  const Select = Platform.OS === 'android' ? DialogSelect : WheelSelect;
  const selectedIndex = options.findIndex((option) => option.value === value);
  return (
    <Field label={label} hint={hint} error={error}>
      <Select
        label={label}
        valueText={options[selectedIndex]?.label}
        placeholder={placeholder}
        icon="chevron-down"
        error={error}
        disabled={disabled}
        options={options}
        selectedIndex={selectedIndex}
        onSelect={(optionIndex) => onChange(options[optionIndex].value)}
      />
    </Field>
  );
}
