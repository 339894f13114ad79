import sortBy from 'lodash/sortBy';
import { formatCount } from '../../domain/text';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { useAnnouncement } from '../ui/useAnnouncement';
import { ImportRowList } from './ImportRowList';

export function ImportResultScreen({ preview, result, onDone }) {
  const updatedCount = preview.updatedRows.length - result.rejectedRows.length;
  const added = `${formatCount(result.createdCount, 'table')} added`;
  const message = updatedCount > 0 ? `${added}, ${updatedCount}\u00a0updated.` : `${added}.`;
  const rejectedRows = sortBy([...preview.rejectedRows, ...result.rejectedRows], 'lineNumber');
  useAnnouncement(message);

  return (
    <Screen
      title="Import a programme"
      subtitle={preview.fileName}
      leading="close"
      onBack={onDone}
      footer={<Button label="Done" onPress={onDone} />}
    >
      <ImportRowList
        header={
          <EmptyState inline icon="checkmark-done" title="Programme imported" message={message} />
        }
        sections={[{ title: 'Left out', rows: rejectedRows }]}
      />
    </Screen>
  );
}
