import { FlatList } from 'react-native';
import { formatCount } from '../../domain/text';
import { removeBlockedUser } from '../../firebase/profileWrites';
import { useBlockedUsers } from '../../hooks/useBlockedUsers';
import { useProfileMutation } from '../../hooks/useProfileMutation';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { EmptyState } from '../ui/EmptyState';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { useBottomInset } from '../ui/useBottomInset';
import { useChangeAnnouncement } from '../ui/useChangeAnnouncement';
import { BlockedUserRow } from './BlockedUserRow';

export function BlockedUsersScreen() {
  const { tw } = useTheme();
  const bottomInset = useBottomInset();
  const { blockedUserIds } = useBlockedUsers();
  const { mutate: unblockUser, errorMessage } = useProfileMutation(removeBlockedUser);
  const blockedCount = blockedUserIds.length;
  useChangeAnnouncement(blockedCount, `${formatCount(blockedCount, 'person', 'people')} blocked`);

  return (
    <Screen title="Blocked people" footer={errorMessage && <Notice message={errorMessage} />}>
      {blockedCount === 0 ? (
        <EmptyState
          icon="shield-checkmark-outline"
          title="You haven’t blocked anyone"
          message="To block someone, tap one of their messages in the chat."
        />
      ) : (
        <FlatList
          data={blockedUserIds}
          keyExtractor={(userId) => userId}
          contentContainerStyle={[tw`gap-2 p-4`, { paddingBottom: bottomInset + 16 }]}
          ListHeaderComponent={
            <AppText variant="caption" tone="muted" style={tw`pb-1`}>
              You don’t see their messages or posts. They aren’t told that you blocked them.
            </AppText>
          }
          renderItem={({ item }) => <BlockedUserRow userId={item} onUnblock={unblockUser} />}
        />
      )}
    </Screen>
  );
}
