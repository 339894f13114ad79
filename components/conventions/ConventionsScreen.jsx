import { useRouter } from 'expo-router';
import orderBy from 'lodash/orderBy';
import { View } from 'react-native';
import { useMemberships } from '../../hooks/useMemberships';
import { useProfile } from '../../hooks/useProfile';
import { useTheme } from '../../hooks/useTheme';
import { OrphanedItemsCard } from '../chat/OrphanedItemsCard';
import { InboxButton } from '../notifications/InboxButton';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { FormScreen } from '../ui/FormScreen';
import { IconButton } from '../ui/IconButton';
import { QueryState } from '../ui/QueryState';
import { SectionHeader } from '../ui/SectionHeader';
import { SkeletonList } from '../ui/Skeleton';
import { Wordmark } from '../ui/Wordmark';
import { ConventionCard } from './ConventionCard';
import { JoinCodeForm } from './JoinCodeForm';

function ConventionList({ memberships, onOpen }) {
  const { tw } = useTheme();

  if (memberships.length === 0) {
    return (
      <EmptyState
        inline
        icon="ticket-outline"
        title="No conventions yet"
        message="Join with a code or create a convention."
      />
    );
  }
  return (
    <View style={tw`gap-2.5`}>
      <SectionHeader title="Your conventions" />
      {orderBy(memberships, 'joinedAt', 'desc').map((membership) => (
        <ConventionCard
          key={membership.id}
          membership={membership}
          onPress={() => onOpen(membership.conventionId)}
        />
      ))}
      <SectionHeader title="Join another" style={tw`-mb-1.5 mt-2`} />
    </View>
  );
}

export function ConventionsScreen() {
  const { tw } = useTheme();
  const router = useRouter();
  const profile = useProfile().data;
  const memberships = useMemberships();

  function openConvention(conventionId) {
    router.push(`/conventions/${conventionId}/tables`);
  }

  return (
    <FormScreen
      title={<Wordmark />}
      subtitle={profile && `Hi, ${profile.displayName}`}
      leading="none"
      actions={
        <>
          {memberships.data?.length > 0 && <InboxButton />}
          <IconButton
            icon="settings-outline"
            label="Settings"
            onPress={() => router.push('/settings')}
          />
        </>
      }
    >
      <OrphanedItemsCard />
      <QueryState inline query={memberships} skeleton={<SkeletonList rowCount={2} />}>
        <ConventionList memberships={memberships.data} onOpen={openConvention} />
      </QueryState>
      <JoinCodeForm onJoined={openConvention} />
      <View style={tw`gap-2.5`}>
        <Button
          label="Scan a QR code"
          icon="qr-code-outline"
          variant="secondary"
          onPress={() => router.push('/scan')}
        />
        <Button
          label="Create a convention"
          icon="add"
          variant="secondary"
          onPress={() => router.push('/conventions/new')}
        />
      </View>
    </FormScreen>
  );
}
