import { TextInput, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

export function SearchField({ value, onChange, placeholder, style, ...inputProps }) {
  const { tw, colors } = useTheme();
  return (
    <View
      style={[
        tw`min-h-11.5 flex-row items-center gap-2 rounded-button border border-border bg-surface pl-3.5`,
        style,
      ]}
    >
      <Icon name="search" tone="primary" />
      <TextInput
        accessibilityRole="search"
        accessibilityLabel={placeholder}
        value={value}
        onChangeText={onChange}
        placeholder={placeholder}
        placeholderTextColor={colors.muted}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={1.5}
        style={tw`min-h-11 min-w-0 flex-1 py-0 font-medium text-[15px] text-text`}
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          variant="plain"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}
