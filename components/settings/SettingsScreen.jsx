import { useRouter } from 'expo-router';
import { formatCount } from '../../domain/text';
import { useBlockedUsers } from '../../hooks/useBlockedUsers';
import { useProfile } from '../../hooks/useProfile';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Screen } from '../ui/Screen';
import { SectionHeader } from '../ui/SectionHeader';
import { ContactRow } from './ContactRow';
import { NotificationSettings } from './NotificationSettings';
import { ProfileCard } from './ProfileCard';
import { SignOutRow } from './SignOutRow';

export function SettingsScreen() {
  const router = useRouter();
  const { data: profile } = useProfile();
  const blockedCount = useBlockedUsers().blockedUserIds.length;

  // The root layout removes this screen when the profile or the session ends.
  if (!profile) return null;

  return (
    <Screen title="Settings" scroll>
      <ProfileCard profile={profile} />

      <SectionHeader title="Notifications" />
      <NotificationSettings profile={profile} />

      <SectionHeader title="Safety and privacy" />
      <Card padded={false}>
        <ListRow
          icon="ban-outline"
          title="Blocked people"
          subtitle={blockedCount > 0 && formatCount(blockedCount, 'person', 'people')}
          onPress={() => router.push('/settings/blocked')}
        />
        <ListRow
          icon="people-outline"
          title="Community rules"
          divider
          onPress={() => router.push('/community-rules')}
        />
        <ListRow
          icon="lock-closed-outline"
          title="Privacy summary"
          divider
          onPress={() => router.push('/settings/privacy')}
        />
        <ContactRow divider />
      </Card>

      <SectionHeader title="Account" />
      <Card padded={false}>
        <SignOutRow />
        <ListRow
          icon="trash-outline"
          title="Delete account"
          destructive
          divider
          onPress={() => router.push('/settings/delete-account')}
        />
      </Card>
    </Screen>
  );
}
