import { View } from 'react-native';
import { countActiveCriteria } from '../../domain/tableFilter';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { SearchField } from '../ui/SearchField';
import { Touchable } from '../ui/Touchable';

export function TableSearchBar({ filter, onChange, onOpenFilters }) {
  const { tw } = useTheme();
  const activeCount = countActiveCriteria(filter);
  return (
    <View style={tw`flex-row gap-2`}>
      <SearchField
        placeholder="Search games"
        value={filter.searchText}
        onChange={(searchText) => onChange({ searchText })}
        style={tw`flex-1`}
      />
      <Touchable
        accessibilityLabel="Filters"
        accessibilityValue={activeCount > 0 ? { text: `${activeCount} in use` } : undefined}
        onPress={onOpenFilters}
        style={tw.style(
          'min-w-11 flex-row items-center justify-center gap-1 rounded-button px-[11px]',
          activeCount > 0 ? 'bg-accent' : 'bg-on-brand/12',
        )}
      >
        <Icon name="options-outline" size={22} tone={activeCount > 0 ? 'onAccent' : 'onBrand'} />
        {activeCount > 0 && (
          <AppText variant="label" tone="onAccent" maxFontSizeMultiplier={1.5}>
            {activeCount}
          </AppText>
        )}
      </Touchable>
    </View>
  );
}
