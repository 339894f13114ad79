import groupBy from 'lodash/groupBy';
import { useState } from 'react';
import { formatCount } from '../../domain/text';
import { useImportHistory } from '../../hooks/useProgrammeImport';
import { useTables } from '../../hooks/useTables';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { SectionHeader } from '../ui/SectionHeader';
import { SkeletonList } from '../ui/Skeleton';
import { UndoImportSheet } from './UndoImportSheet';

function describeUndo({ withdrawnCount, keptCount }) {
  const withdrawn = `${formatCount(withdrawnCount, 'table')} withdrawn.`;
  return keptCount > 0 ? `${withdrawn} Kept ${keptCount} with players or a host.` : withdrawn;
}

/** Lists the imports that still have tables, each with its undo action. */
export function ImportHistory() {
  const history = useImportHistory();
  const { tablesById } = useTables();
  const { formatDateTime } = useTimeFormatter();
  const [selectedImport, setSelectedImport] = useState(null);
  const [undoResult, setUndoResult] = useState(null);

  const importedTables = [...tablesById.values()].filter((table) => table.importId);
  const tablesByImportId = groupBy(importedTables, 'importId');
  const imports = (history.data ?? []).filter(({ importId }) => importId in tablesByImportId);
  const hasImportedTables = importedTables.length > 0;

  function handleUndone(result) {
    setUndoResult(result);
    setSelectedImport(null);
  }

  return (
    <>
      <Notice tone="success" message={undoResult && describeUndo(undoResult)} />
      {hasImportedTables && <SectionHeader title="Earlier imports" />}
      {hasImportedTables && history.isPending && <SkeletonList rowCount={1} />}
      {hasImportedTables && history.isLoadingError && (
        <Notice
          tone="warning"
          message="Couldn’t load your earlier imports."
          action={{ label: 'Try again', onPress: () => history.refetch() }}
        />
      )}
      {imports.map((item) => (
        <Card key={item.importId} padded={false}>
          <ListRow
            icon="document-text-outline"
            title={item.fileName}
            subtitle={`${formatCount(tablesByImportId[item.importId].length, 'table')} · ${formatDateTime(item.createdAt)}`}
          />
          <Button
            label="Undo import"
            accessibilityHint={item.fileName}
            variant="dangerText"
            onPress={() => setSelectedImport(item)}
          />
        </Card>
      ))}
      <UndoImportSheet
        selectedImport={selectedImport}
        tables={tablesByImportId[selectedImport?.importId] ?? []}
        onUndone={handleUndone}
        onClose={() => setSelectedImport(null)}
      />
    </>
  );
}
