import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useConvention } from '../../context/ConventionContext';
import { formatDateRange } from '../../domain/timeFormat';
import { ActionSheet } from '../ui/ActionSheet';
import { IconButton } from '../ui/IconButton';
import { LeaveConventionSheet } from './LeaveConventionSheet';

export function ConventionMenu() {
  const router = useRouter();
  const { convention, isOrganizer } = useConvention();
  const [openSheet, setOpenSheet] = useState(null);

  const actions = [
    {
      label: 'Invite people',
      icon: 'person-add-outline',
      onPress: () => router.push(`/conventions/${convention.id}/invite`),
    },
    isOrganizer && {
      label: 'Convention admin',
      icon: 'shield-checkmark-outline',
      onPress: () => router.push(`/conventions/${convention.id}/admin`),
    },
    { label: 'Settings', icon: 'settings-outline', onPress: () => router.push('/settings') },
    {
      label: 'Leave convention',
      icon: 'exit-outline',
      destructive: true,
      onPress: () => setOpenSheet('leave'),
    },
  ];

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="Convention menu"
        onPress={() => setOpenSheet('menu')}
      />
      <ActionSheet
        visible={openSheet === 'menu'}
        title={convention.name}
        subtitle={formatDateRange(convention.startDate, convention.endDate)}
        actions={actions}
        onClose={() => setOpenSheet(null)}
      />
      <LeaveConventionSheet visible={openSheet === 'leave'} onClose={() => setOpenSheet(null)} />
    </>
  );
}
