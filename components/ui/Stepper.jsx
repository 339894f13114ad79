import clamp from 'lodash/clamp';
import { View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Field, getFieldBoxClasses } from './Field';
import { IconButton } from './IconButton';
import { useChangeAnnouncement } from './useChangeAnnouncement';

export function Stepper({
  label,
  hint,
  error,
  value,
  onChange,
  min,
  max,
  step = 1,
  formatValue = String,
  disabled = false,
  style,
}) {
  const { tw } = useTheme();
  const spokenValue = `${label}: ${formatValue(value)}`;
  useChangeAnnouncement(value, spokenValue);

  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <View style={tw.style(getFieldBoxClasses({ error }), 'flex-row items-center px-0.5')}>
        <IconButton
          icon="remove-circle"
          label={`Decrease ${label}`}
          variant="plain"
          tone="primary"
          size={28}
          disabled={disabled || value <= min}
          onPress={() => onChange(clamp(value - step, min, max))}
        />
        <AppText accessibilityLabel={spokenValue} variant="heading" style={tw`flex-1 text-center`}>
          {formatValue(value)}
        </AppText>
        <IconButton
          icon="add-circle"
          label={`Increase ${label}`}
          variant="plain"
          tone="primary"
          size={28}
          disabled={disabled || value >= max}
          onPress={() => onChange(clamp(value + step, min, max))}
        />
      </View>
    </Field>
  );
}
