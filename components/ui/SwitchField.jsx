import { Switch } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { Field, getFieldBoxClasses } from './Field';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

/**
 * The whole row is the touch target, and screen readers use the switch itself. `bare` omits the
 * box, for a row inside a Card.
 */
export function SwitchField({
  label,
  hint,
  error,
  value,
  onChange,
  bare = false,
  divider,
  disabled,
  style,
}) {
  const { tw, colors } = useTheme();
  return (
    <Field error={error} style={style}>
      <Touchable
        accessible={false}
        accessibilityRole="none"
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={!bare && tw.style(getFieldBoxClasses({ error }))}
      >
        <ListRow
          title={label}
          subtitle={hint}
          divider={divider}
          trailing={
            <Switch
              accessibilityLabel={label}
              accessibilityHint={hint}
              value={value}
              onValueChange={onChange}
              disabled={disabled}
              trackColor={{ true: colors.primary, false: colors.muted }}
              thumbColor={colors.onBrand}
            />
          }
        />
      </Touchable>
    </Field>
  );
}
