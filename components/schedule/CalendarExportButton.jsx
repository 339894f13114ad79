import { View } from 'react-native';
import { useCalendarExport } from '../../hooks/useCalendarExport';
import { useTheme } from '../../hooks/useTheme';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

export function CalendarExportButton({ entries }) {
  const { tw } = useTheme();
  const calendarExport = useCalendarExport(entries);
  return (
    <View style={tw`gap-2 pt-3`}>
      {calendarExport.isError && <Notice message="Couldn’t export your schedule. Try again." />}
      <Button
        label="Export to calendar"
        icon="share-outline"
        variant="secondary"
        pending={calendarExport.isPending}
        onPress={() => calendarExport.mutate()}
      />
    </View>
  );
}
