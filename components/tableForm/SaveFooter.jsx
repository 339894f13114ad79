import isMatch from 'lodash/isMatch';
import { getErrorMessage } from '../../constants/refusals';
import { getTableEndAt } from '../../domain/tableState';
import { useConnection } from '../../hooks/useConnection';
import { useTable } from '../../hooks/useTables';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { useIsLargeText } from '../ui/useIsLargeText';

/** `table` holds the form's values. The live table shows whether a save without a reply committed. */
export function SaveFooter({ table, submitLabel, saveMutation, onSubmit }) {
  const { formatTimeRange } = useTimeFormatter();
  const { isOffline } = useConnection();
  const isLargeText = useIsLargeText();
  const liveTable = useTable(table.id).table;
  const { error, isPending, variables: sentValues } = saveMutation;
  const isSavedWithoutReply = Boolean(error?.isOutcomeUnknown) && isMatch(liveTable, sentValues);
  const actionLabel = isSavedWithoutReply ? 'Save' : submitLabel;
  const timeText = formatTimeRange(table.startAt, getTableEndAt(table));

  return (
    <>
      {isSavedWithoutReply ? (
        <Notice tone="success" message="The table was saved after all. It’s safe to save again." />
      ) : (
        <Notice message={error && getErrorMessage(error)} />
      )}
      <Button
        label={isLargeText ? actionLabel : `${actionLabel} · ${timeText}`}
        disabledReason={isOffline && !isPending ? 'Connect to save.' : null}
        pending={isPending}
        onPress={onSubmit}
      />
    </>
  );
}
