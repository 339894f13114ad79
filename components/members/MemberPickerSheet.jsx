import { useState } from 'react';
import { useMemberSearch } from '../../hooks/useMemberSearch';
import { BottomSheet } from '../ui/BottomSheet';
import { SearchField } from '../ui/SearchField';
import { MemberList } from './MemberList';

const EMPTY_STATE = {
  icon: 'people-outline',
  title: 'Nobody to choose',
  message: 'People appear here once they join the convention.',
};

function MemberPicker({ conventionId, excludedUserIds, onSelect }) {
  const [searchText, setSearchText] = useState('');
  const search = useMemberSearch({ conventionId, searchText });
  return (
    <>
      <SearchField value={searchText} onChange={setSearchText} placeholder="Search members" />
      <MemberList
        search={search}
        excludedUserIds={excludedUserIds}
        emptyState={EMPTY_STATE}
        onSelect={onSelect}
      />
    </>
  );
}

/** Calls `onSelect(membership)` with an active member. `children` appear above the search field. */
export function MemberPickerSheet({
  conventionId,
  excludedUserIds,
  onSelect,
  children,
  ...sheetProps
}) {
  return (
    <BottomSheet scroll={false} {...sheetProps}>
      {children}
      <MemberPicker
        conventionId={conventionId}
        excludedUserIds={excludedUserIds}
        onSelect={onSelect}
      />
    </BottomSheet>
  );
}
