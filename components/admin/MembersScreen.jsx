import { useState } from 'react';
import { View } from 'react-native';
import { useConvention } from '../../context/ConventionContext';
import { formatCount } from '../../domain/text';
import { useMemberCount, useMemberSearch } from '../../hooks/useMemberSearch';
import { useTheme } from '../../hooks/useTheme';
import { MemberActionSheets } from '../members/MemberActionSheets';
import { MemberList } from '../members/MemberList';
import { MaxFontScaleContext } from '../ui/AppText';
import { Chip } from '../ui/Chip';
import { Screen } from '../ui/Screen';
import { SearchField } from '../ui/SearchField';
import { useBottomInset } from '../ui/useBottomInset';

const FILTERS = [
  { label: 'All', status: 'active', role: null },
  { label: 'Organizers', status: 'active', role: 'organizer' },
  { label: 'Removed', status: 'removed', role: null },
];

// The filters do not scroll, so a second row of them would take the list's height.
const MAX_FILTER_FONT_SCALE = 1.2;

// The viewer is an active organizer, so only the last filter can have no members.
const EMPTY_STATE = {
  icon: 'people-outline',
  title: 'Nobody is removed',
  message: 'People you remove appear here, so that you can allow them back.',
};

export function MembersScreen() {
  const { tw } = useTheme();
  const bottomInset = useBottomInset();
  const { convention } = useConvention();
  const [searchText, setSearchText] = useState('');
  const [selectedFilter, setSelectedFilter] = useState(FILTERS[0]);
  const [selectedMember, setSelectedMember] = useState(null);
  const { status, role } = selectedFilter;
  const search = useMemberSearch({ conventionId: convention.id, searchText, status, role });
  const memberCount = useMemberCount(convention.id);

  return (
    <Screen
      title="Members"
      subtitle={
        memberCount
          ? `${formatCount(memberCount, 'member')} at ${convention.name}`
          : convention.name
      }
      headerContent={
        <SearchField value={searchText} onChange={setSearchText} placeholder="Search members" />
      }
    >
      <View style={tw`flex-row flex-wrap gap-x-1.5 px-4 pb-2 pt-3`}>
        <MaxFontScaleContext value={MAX_FILTER_FONT_SCALE}>
          {FILTERS.map((filter) => (
            <Chip
              key={filter.label}
              label={filter.label}
              selected={filter === selectedFilter}
              onPress={() => setSelectedFilter(filter)}
            />
          ))}
        </MaxFontScaleContext>
      </View>
      <MemberList
        search={search}
        emptyState={EMPTY_STATE}
        onSelect={setSelectedMember}
        contentStyle={tw.style('px-4', { paddingBottom: bottomInset + 16 })}
      />
      <MemberActionSheets member={selectedMember} onClose={() => setSelectedMember(null)} />
    </Screen>
  );
}
