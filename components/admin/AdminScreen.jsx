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

/** A link's `path` is relative to the convention's route. */
function listSections(convention, rooms) {
  return [
    {
      title: 'Programme',
      links: [
        {
          path: 'admin/overview',
          icon: 'stats-chart-outline',
          title: 'Overview',
          subtitle: 'Seats filled and busy hours',
        },
        {
          path: 'admin/details',
          icon: 'calendar-outline',
          title: 'Details and sign-up',
          subtitle: formatDateRange(convention.startDate, convention.endDate),
        },
        {
          path: 'admin/rooms',
          icon: 'location-outline',
          title: 'Rooms',
          subtitle: formatCount(rooms.length, 'room'),
        },
        {
          path: 'admin/import',
          icon: 'document-text-outline',
          title: 'Import a programme',
          subtitle: 'Add tables from a spreadsheet',
        },
        {
          path: 'admin/print',
          icon: 'print-outline',
          title: 'Print',
          subtitle: 'Poster and room sheets',
        },
      ],
    },
    {
      title: 'People',
      links: [
        {
          path: 'invite',
          icon: 'person-add-outline',
          title: 'Invite people',
          subtitle: `Join code ${convention.joinCode}`,
        },
        {
          path: 'admin/members',
          icon: 'people-outline',
          title: 'Members',
          subtitle: 'Organizers and removals',
        },
      ],
    },
    {
      title: 'Chat',
      links: [
        {
          path: 'admin/announcement',
          icon: 'megaphone-outline',
          title: 'Announcement',
          subtitle: 'Pin a message for everyone',
        },
        {
          path: 'admin/reports',
          icon: 'flag-outline',
          title: 'Reports',
          subtitle: 'What members have reported',
        },
      ],
    },
  ];
}

function LinkSection({ title, links }) {
  const router = useRouter();
  const { convention } = useConvention();
  return (
    <>
      <SectionHeader title={title} />
      <Card padded={false}>
        {links.map(({ path, ...rowProps }, linkIndex) => (
          <ListRow
            key={path}
            accessibilityLabel={rowProps.title}
            accessibilityHint={rowProps.subtitle}
            divider={linkIndex > 0}
            onPress={() => router.push(`/conventions/${convention.id}/${path}`)}
            {...rowProps}
          />
        ))}
      </Card>
    </>
  );
}

export function AdminScreen() {
  const { tw } = useTheme();
  const { convention, rooms } = useConvention();
  const [isDeleteOpen, setIsDeleteOpen] = useState(false);

  return (
    <Screen scroll title="Convention admin" subtitle={convention.name}>
      {listSections(convention, rooms).map((section) => (
        <LinkSection key={section.title} {...section} />
      ))}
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
