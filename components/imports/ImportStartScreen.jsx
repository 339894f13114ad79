import { View } from 'react-native';
import { getErrorMessage } from '../../constants/refusals';
import { useConvention } from '../../context/ConventionContext';
import { useConnection } from '../../hooks/useConnection';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { ImportHistory } from './ImportHistory';
import { ProgressBar } from './ProgressBar';

const REQUIRED_COLUMNS = ['Game', 'Room', 'Date', 'Start', 'Duration or End', 'Seats'];
const OPTIONAL_COLUMNS = ['Id', 'Note', 'BoardGameGeek id'];

function ColumnList({ title, columns, tone }) {
  const { tw } = useTheme();
  return (
    <View style={tw`gap-1.5`}>
      <AppText variant="label" tone="muted">
        {title}
      </AppText>
      <View style={tw`flex-row flex-wrap gap-1.5`}>
        {columns.map((column) => (
          <Badge key={column} label={column} tone={tone} />
        ))}
      </View>
    </View>
  );
}

export function ImportStartScreen({ previewing, progress }) {
  const { tw } = useTheme();
  const { convention } = useConvention();
  const { isOffline } = useConnection();

  return (
    <Screen
      scroll
      title="Import a programme"
      subtitle={convention.name}
      footer={
        <>
          <Notice message={previewing.error && getErrorMessage(previewing.error)} />
          <ProgressBar label="Checking the file" progress={progress} />
          <Button
            label="Choose a CSV file"
            icon="document-attach-outline"
            pending={previewing.isPending}
            disabledReason={isOffline ? 'Connect to import.' : undefined}
            onPress={() => previewing.mutate()}
          />
        </>
      }
    >
      <Card style={tw`gap-4`}>
        <View style={tw`gap-1`}>
          <AppText variant="heading">One row for each table</AppText>
          <AppText tone="muted">
            Save the file as CSV UTF-8. You’ll see a preview before anything changes.
          </AppText>
        </View>
        <ColumnList title="Columns, in any order" columns={REQUIRED_COLUMNS} tone="success" />
        <ColumnList title="Optional" columns={OPTIONAL_COLUMNS} tone="neutral" />
        <AppText variant="caption" tone="muted">
          Give each row an Id, and importing the file again updates the tables you changed.
        </AppText>
      </Card>
      <ImportHistory />
    </Screen>
  );
}
