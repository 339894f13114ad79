import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useConvention } from '../../context/ConventionContext';
import { formatCount } from '../../domain/text';
import { formatDateRange } from '../../domain/timeFormat';
import { useTheme } from '../../hooks/useTheme';
import { PostingPauseSwitch } from '../moderation/PostingPauseSwitch';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Screen } from '../ui/Screen';
import { SectionHeader } from '../ui/SectionHeader';
import { DeleteConventionSheet } from './DeleteConventionSheet';

function AdminLink({ path, ...rowProps }) {
  const router = useRouter();
  const { convention } = useConvention();
  return (
    <ListRow
      accessibilityLabel={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      onPress={() => router.push(`/conventions/${convention.id}/${path}`)}
      {...rowProps}
    />
  );
}

export function AdminScreen() {
  const { tw } = useTheme();
  const { convention, rooms } = useConvention();
  const [isDeleteOpen, setIsDeleteOpen] = useState(false);

  return (
    <Screen scroll title="Convention admin" subtitle={convention.name}>
      <Card padded={false}>
        <AdminLink
          path="admin/overview"
          icon="stats-chart-outline"
          title="Overview"
          subtitle="Seats filled, demand and busy hours"
        />
      </Card>

      <SectionHeader title="Programme" />
      <Card padded={false}>
        <AdminLink
          path="admin/details"
          icon="calendar-outline"
          title="Details and sign-up"
          subtitle={formatDateRange(convention.startDate, convention.endDate)}
        />
        <AdminLink
          divider
          path="admin/rooms"
          icon="location-outline"
          title="Rooms"
          subtitle={formatCount(rooms.length, 'room')}
        />
        <AdminLink
          divider
          path="admin/import"
          icon="document-text-outline"
          title="Import a programme"
          subtitle="Add tables from a spreadsheet"
        />
        <AdminLink
          divider
          path="admin/print"
          icon="print-outline"
          title="Print"
          subtitle="Invitation poster and room sheets"
        />
      </Card>

      <SectionHeader title="People" />
      <Card padded={false}>
        <AdminLink
          path="invite"
          icon="person-add-outline"
          title="Invite people"
          subtitle={`Join code ${convention.joinCode}`}
        />
        <AdminLink
          divider
          path="admin/members"
          icon="people-outline"
          title="Members"
          subtitle="Choose organizers or remove someone"
        />
      </Card>

      <SectionHeader title="Chat" />
      <Card padded={false}>
        <AdminLink
          path="admin/announcement"
          icon="megaphone-outline"
          title="Announcement"
          subtitle="Pin a message and notify everyone"
        />
        <AdminLink
          divider
          path="admin/reports"
          icon="flag-outline"
          title="Reports"
          subtitle="Review what members have reported"
        />
      </Card>
      <PostingPauseSwitch />

      <Card padded={false} style={tw`mt-3`}>
        <ListRow
          destructive
          icon="trash-outline"
          title="Delete convention"
          trailing={null}
          onPress={() => setIsDeleteOpen(true)}
        />
      </Card>
      <DeleteConventionSheet visible={isDeleteOpen} onClose={() => setIsDeleteOpen(false)} />
    </Screen>
  );
}
