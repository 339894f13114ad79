import { Keyboard } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { getFieldBoxClasses } from './Field';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** The box of a field whose value is chosen in a picker. */
export function FieldButton({ label, valueText, placeholder, icon, error, disabled, onPress }) {
  const { tw } = useTheme();

  function handlePress() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Touchable
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText ?? placeholder }}
      accessibilityHint={error}
      disabled={disabled}
      onPress={handlePress}
      style={tw.style(
        getFieldBoxClasses({ error }),
        'flex-row items-center gap-2 px-3.5 py-2',
        disabled && 'bg-subtle',
      )}
    >
      <AppText
        variant={valueText ? 'bodyStrong' : 'body'}
        tone={valueText && !disabled ? 'text' : 'muted'}
        numberOfLines={2}
        style={tw`flex-1`}
      >
        {valueText ?? placeholder}
      </AppText>
      <Icon name={icon} size={18} tone="muted" />
    </Touchable>
  );
}
