import times from 'lodash/times';
import { useState } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import { parseJoinCodeInput } from '../../domain/joinCode';
import { LIMITS } from '../../domain/limits';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { Field } from '../ui/Field';

// iOS delivers no touches, and so offers no paste menu, to a view with an opacity of 0.01 or less.
const INPUT_OPACITY = 0.02;

function CharacterBox({ character, isActive, hasError }) {
  const { tw } = useTheme();
  return (
    <View
      style={tw.style(
        'min-h-12.5 flex-1 items-center justify-center rounded-cover border border-border bg-background',
        isActive && 'border-2 border-primary bg-surface',
        hasError && 'border-danger',
      )}
    >
      <AppText variant="title" maxFontSizeMultiplier={1.4}>
        {character}
      </AppText>
    </View>
  );
}

/** One invisible input covers the boxes, so that pasting and screen readers see a single field. */
export function JoinCodeField({ label, hint, error, value, onChange, onBlur, ...inputProps }) {
  const { tw, colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(value.length, LIMITS.joinCodeLength - 1);

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <View>
        <View aria-hidden style={tw`flex-row gap-1.5`}>
          {times(LIMITS.joinCodeLength, (index) => (
            <CharacterBox
              key={index}
              character={value[index]}
              isActive={isFocused && index === activeIndex}
              hasError={Boolean(error)}
            />
          ))}
        </View>
        <TextInput
          accessibilityLabel={label}
          accessibilityHint={error || `${LIMITS.joinCodeLength} letters and digits`}
          value={value}
          onChangeText={(text) => onChange(parseJoinCodeInput(text, value))}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          keyboardType={Platform.OS === 'ios' ? 'ascii-capable' : 'visible-password'}
          caretHidden
          style={[StyleSheet.absoluteFill, { color: colors.background, opacity: INPUT_OPACITY }]}
          {...inputProps}
        />
      </View>
    </Field>
  );
}
