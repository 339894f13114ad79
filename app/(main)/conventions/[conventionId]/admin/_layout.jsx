import { Stack } from 'expo-router';
import { OrganizerGate } from '../../../../../components/admin/OrganizerGate';
import { useStackOptions } from '../../../../../components/shell/useStackOptions';

export default function AdminLayout() {
  const stackOptions = useStackOptions();
  return (
    <OrganizerGate>
      <Stack screenOptions={stackOptions} />
    </OrganizerGate>
  );
}
