import { useState } from 'react';
import { TextInput } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { DEFAULT_MAX_FONT_SCALE } from './AppText';
import { Field, getFieldBoxClasses } from './Field';

export function TextField({
  label,
  hint,
  error,
  value,
  onChange,
  onBlur,
  multiline = false,
  disabled = false,
  style,
  ...inputProps
}) {
  const { tw, colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <TextInput
        accessibilityLabel={label}
        accessibilityHint={error || hint}
        value={value ?? ''}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        editable={!disabled}
        multiline={multiline}
        textAlignVertical={multiline ? 'top' : 'center'}
        placeholderTextColor={colors.muted}
        maxFontSizeMultiplier={DEFAULT_MAX_FONT_SCALE}
        style={tw.style(
          getFieldBoxClasses({ error, isFocused }),
          'px-3.5 py-3 font-medium text-[15px] text-text',
          multiline && 'min-h-24',
          disabled && 'bg-subtle text-muted',
        )}
        {...inputProps}
      />
    </Field>
  );
}
