import { View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { useAnnouncement } from './useAnnouncement';

/** Returns the classes of the bordered box that holds a field's value. */
export function getFieldBoxClasses({ error, isFocused = false }) {
  const restingBorderClass = isFocused ? 'border-primary' : 'border-border';
  return `min-h-12.5 rounded-button border bg-surface ${error ? 'border-danger' : restingBorderClass}`;
}

/** Lays out a control between its label and its `error`, or `hint` when there is no error. */
export function Field({ label, hint, error, style, children }) {
  const { tw } = useTheme();
  useAnnouncement(error);
  return (
    <View style={[tw`gap-1.5`, style]}>
      {Boolean(label) && (
        <AppText variant="label" tone="muted">
          {label}
        </AppText>
      )}
      {children}
      {Boolean(error || hint) && (
        <AppText
          accessibilityRole={error ? 'alert' : undefined}
          variant="caption"
          tone={error ? 'danger' : 'muted'}
        >
          {error || hint}
        </AppText>
      )}
    </View>
  );
}
