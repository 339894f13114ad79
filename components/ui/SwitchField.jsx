import { Switch, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { Field, getFieldBoxClasses } from './Field';
import { ListRow } from './ListRow';

/** `bare` omits the box, for a row inside a Card. */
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
      <View style={!bare && tw.style(getFieldBoxClasses({ error }))}>
        <ListRow
          title={label}
          subtitle={hint}
          divider={divider}
          trailing={
            <Switch
              accessibilityLabel={label}
              value={value}
              onValueChange={onChange}
              disabled={disabled}
              hitSlop={8}
              trackColor={{ true: colors.primary, false: colors.muted }}
              thumbColor={colors.onBrand}
            />
          }
        />
      </View>
    </Field>
  );
}
