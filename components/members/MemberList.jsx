import { FlashList } from '@shopify/flash-list';
import times from 'lodash/times';
import { useSession } from '../../context/SessionContext';
import { formatCount } from '../../domain/text';
import { useTheme } from '../../hooks/useTheme';
import { Avatar } from '../ui/Avatar';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { QueryState } from '../ui/QueryState';
import { Skeleton } from '../ui/Skeleton';
import { useChangeAnnouncement } from '../ui/useChangeAnnouncement';
import { useIsLargeText } from '../ui/useIsLargeText';
import { RoleBadge } from './RoleBadge';

const NO_RESULTS_STATE = {
  icon: 'search',
  title: 'Nobody found',
  message: 'Type the start of their first name or surname, or check the spelling.',
};

function MemberRow({ member, onSelect }) {
  const { tw } = useTheme();
  const { userId } = useSession();
  const isLargeText = useIsLargeText();
  return (
    <Card padded={false} style={tw`mb-2`}>
      <ListRow
        title={member.displayName}
        subtitle={member.userId === userId ? 'You' : null}
        leading={!isLargeText && <Avatar name={member.displayName} />}
        accessory={member.role === 'organizer' && <RoleBadge role={member.role} />}
        onPress={() => onSelect(member)}
      />
    </Card>
  );
}

function MemberSkeleton({ rowCount }) {
  const { tw } = useTheme();
  return times(rowCount, (rowIndex) => (
    <Card key={rowIndex} style={tw`mb-2 flex-row items-center gap-3 py-2.5`}>
      <Skeleton width={36} height={36} radius={18} />
      <Skeleton width={rowIndex % 2 === 0 ? '40%' : '55%'} />
    </Card>
  ));
}

function NextPageState({ search }) {
  if (search.hasNextPageError) {
    return (
      <Notice
        message="Couldn’t load more members."
        action={{ label: 'Try again', onPress: search.loadNextPage }}
      />
    );
  }
  return search.hasNextPage && <MemberSkeleton rowCount={1} />;
}

/** `search` is the result of `useMemberSearch`; `emptyState` holds the props of an EmptyState. */
export function MemberList({ search, excludedUserIds = [], emptyState, onSelect, contentStyle }) {
  const members = search.members.filter((member) => !excludedUserIds.includes(member.userId));
  const countText = `${search.hasNextPage ? 'At least ' : ''}${formatCount(members.length, 'member')}`;
  const announcement = search.status === 'ready' ? countText : null;
  useChangeAnnouncement(announcement, announcement);

  return (
    <FlashList
      data={members}
      keyExtractor={(member) => member.id}
      renderItem={({ item }) => <MemberRow member={item} onSelect={onSelect} />}
      onEndReached={search.loadNextPage}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={contentStyle}
      ListEmptyComponent={
        <QueryState inline query={search} skeleton={<MemberSkeleton rowCount={6} />}>
          <EmptyState inline {...(search.isSearching ? NO_RESULTS_STATE : emptyState)} />
        </QueryState>
      }
      ListFooterComponent={<NextPageState search={search} />}
    />
  );
}
