import { useConvention } from '../../context/ConventionContext';
import { canWithdrawTable } from '../../domain/programme/withdrawal';
import { formatCount } from '../../domain/text';
import { useCallable } from '../../hooks/useCallable';
import { BULK_CALL_OPTIONS } from '../../services/programmeImport';
import { ConfirmSheet } from '../ui/ConfirmSheet';

/** `tables` are the remaining tables of `selectedImport`, which is null while the sheet is closed. */
export function UndoImportSheet({ selectedImport, tables, onUndone, onClose }) {
  const { convention } = useConvention();
  const undoImport = useCallable('undoImport', BULK_CALL_OPTIONS);
  const unusedCount = tables.filter(canWithdrawTable).length;
  const importId = selectedImport?.importId;

  function handleConfirm() {
    const data = { conventionId: convention.id, importId };
    undoImport.mutate(data, { onSuccess: onUndone });
  }

  return (
    <ConfirmSheet
      destructive
      visible={selectedImport !== null}
      title="Undo this import?"
      subtitle={selectedImport?.fileName}
      message="Its empty tables are withdrawn. Tables with players or a host stay, and so do the rooms."
      confirmLabel={unusedCount > 0 ? `Withdraw ${formatCount(unusedCount, 'table')}` : 'Withdraw'}
      disabledReason={
        unusedCount === 0 && !undoImport.isPending
          ? 'Every table has players or a host.'
          : undefined
      }
      pending={undoImport.isPending}
      error={undoImport.errorMessage}
      onConfirm={handleConfirm}
      onClose={onClose}
      onClosed={undoImport.reset}
    />
  );
}
