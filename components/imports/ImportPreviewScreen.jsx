import { usePreventRemove } from '@react-navigation/native';
import noop from 'lodash/noop';
import { getErrorMessage, getRefusalMessage } from '../../constants/refusals';
import { useConvention } from '../../context/ConventionContext';
import { LIMITS } from '../../domain/limits';
import { formatCount } from '../../domain/text';
import { useConnection } from '../../hooks/useConnection';
import { useTables } from '../../hooks/useTables';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { useAnnouncement } from '../ui/useAnnouncement';
import { ImportRowList } from './ImportRowList';
import { ImportSummary } from './ImportSummary';
import { ProgressBar } from './ProgressBar';

function getLimitMessage({ createdRows, newRoomNames }, tableCount, roomCount) {
  if (tableCount + createdRows.length > LIMITS.tableCount) {
    return getRefusalMessage('table-limit-reached');
  }
  if (roomCount + newRoomNames.length > LIMITS.roomCount) {
    return getRefusalMessage('room-limit');
  }
  return undefined;
}

export function ImportPreviewScreen({ preview, importing, progress, onCancel }) {
  const { rooms } = useConvention();
  const { tablesById } = useTables();
  const { isOffline } = useConnection();
  const rowCount = preview.createdRows.length + preview.updatedRows.length;
  const importLabel = `Import ${formatCount(rowCount, 'table')}`;
  useAnnouncement(`Preview: ${formatCount(rowCount, 'table')} to import`);
  // Android's back button or iOS's swipe would otherwise hide the failure of a running import.
  usePreventRemove(importing.isPending, noop);

  function getDisabledReason() {
    if (importing.isPending) return undefined;
    if (isOffline) return 'Connect to import.';
    // After an interruption the counts already include part of the file.
    return importing.isIdle ? getLimitMessage(preview, tablesById.size, rooms.length) : undefined;
  }

  const importFooter = (
    <>
      {importing.isError && (
        <Notice title="The import didn’t finish" message={getErrorMessage(importing.error)} />
      )}
      <ProgressBar label="Importing" progress={progress} />
      <Button
        label={importing.isError ? 'Continue the import' : importLabel}
        pending={importing.isPending}
        disabledReason={getDisabledReason()}
        onPress={() => importing.mutate(preview)}
      />
    </>
  );
  const noChangesFooter = (
    <>
      <Notice tone="info" message="This file has nothing new to import." />
      <Button label="Done" onPress={onCancel} />
    </>
  );

  return (
    <Screen
      title="Preview"
      subtitle={preview.fileName}
      leading={importing.isPending ? 'none' : 'close'}
      onBack={onCancel}
      footer={rowCount > 0 ? importFooter : noChangesFooter}
    >
      <ImportRowList
        header={<ImportSummary preview={preview} />}
        sections={[
          { title: 'Left out', rows: preview.rejectedRows },
          { title: 'Changed tables', rows: preview.updatedRows },
          { title: 'New tables', rows: preview.createdRows },
        ]}
      />
    </Screen>
  );
}
