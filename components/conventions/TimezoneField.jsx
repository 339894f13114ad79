import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { formatCount } from '../../domain/text';
import { formatTimezoneDetail, getTimezoneCity, searchTimezones } from '../../domain/timezones';
import { useTheme } from '../../hooks/useTheme';
import { BottomSheet } from '../ui/BottomSheet';
import { EmptyState } from '../ui/EmptyState';
import { Field } from '../ui/Field';
import { FieldButton } from '../ui/FieldButton';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { SearchField } from '../ui/SearchField';
import { useChangeAnnouncement } from '../ui/useChangeAnnouncement';

function TimezoneSearch({ value, instant, onSelect }) {
  const { tw } = useTheme();
  const [searchText, setSearchText] = useState('');
  const matches = searchTimezones(searchText);
  const timezones = searchText ? matches : [value, ...matches.filter((name) => name !== value)];
  useChangeAnnouncement(searchText, formatCount(timezones.length, 'city', 'cities'));

  return (
    <>
      <SearchField value={searchText} onChange={setSearchText} placeholder="Search cities" />
      <FlashList
        data={timezones}
        keyExtractor={(timezone) => timezone}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item: timezone, index }) => (
          <ListRow
            title={getTimezoneCity(timezone)}
            subtitle={formatTimezoneDetail(timezone, instant)}
            aria-selected={timezone === value}
            trailing={timezone === value ? <Icon name="checkmark" tone="primary" /> : null}
            divider={index > 0}
            onPress={() => onSelect(timezone)}
            style={tw`px-0`}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            inline
            icon="globe-outline"
            title="No city found"
            message="Try the capital or the largest city in the same time zone."
          />
        }
      />
    </>
  );
}

/** `value` is an IANA zone name. Offsets are shown as they are at `instant`. */
export function TimezoneField({ label, hint, error, value, instant, onChange }) {
  const [isOpen, setIsOpen] = useState(false);

  function handleSelect(timezone) {
    setIsOpen(false);
    onChange(timezone);
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <FieldButton
        label={label}
        valueText={`${getTimezoneCity(value)} time`}
        icon="globe-outline"
        error={error}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet visible={isOpen} title={label} scroll={false} onClose={() => setIsOpen(false)}>
        <TimezoneSearch value={value} instant={instant} onSelect={handleSelect} />
      </BottomSheet>
    </Field>
  );
}
