import { useRef } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { getErrorMessage, getRefusalMessage } from '../../constants/refusals';
import { useConvention } from '../../context/ConventionContext';
import { LIMITS } from '../../domain/limits';
import { tableFieldsSchema } from '../../domain/schemas/table';
import { getChangedFields } from '../../domain/tableForm';
import { getTableEndAt, getTableTimeReason } from '../../domain/tableState';
import { useGameSelection } from '../../hooks/useGameSelection';
import { useNow } from '../../hooks/useNow';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import { createFormResolver } from '../../utils/formResolver';
import { Button } from '../ui/Button';
import { FormField } from '../ui/FormField';
import { FormScreen } from '../ui/FormScreen';
import { Notice } from '../ui/Notice';
import { SelectField } from '../ui/SelectField';
import { TextField } from '../ui/TextField';
import { useDiscardGuard } from '../ui/useDiscardGuard';
import { GameField } from './GameField';
import { SeatFields } from './SeatFields';
import { SeatMovesNotice } from './SeatMovesNotice';
import { StartField } from './StartField';
import { TimeNotices } from './TimeNotices';

const resolver = createFormResolver(tableFieldsSchema);

/**
 * @param storedTable The live table when editing; absent for a new table.
 * @param lockedFields The fields that a game's suggestions must not replace.
 * @param saveMutation Receives the valid values. Its result is passed to `onSaved`.
 */
export function TableForm({
  title,
  submitLabel,
  storedTable,
  initialValues,
  lockedFields,
  saveMutation,
  onSaved,
}) {
  const { convention, rooms, membership } = useConvention();
  const { formatTimeRange } = useTimeFormatter();
  const now = useNow();
  const scrollRef = useRef(null);
  const { control, handleSubmit, setValue } = useForm({ defaultValues: initialValues, resolver });
  const values = useWatch({ control });
  const discardGuard = useDiscardGuard(useFormState({ control }).isDirty);
  const gameSelection = useGameSelection(setValue, lockedFields);

  const table = storedTable
    ? { ...storedTable, ...getChangedFields(initialValues, values) }
    : values;
  const isHost = !storedTable || storedTable.hostId === membership.userId;
  const hasNewStart = table.startAt !== storedTable?.startAt;
  const hasNewTime = hasNewStart || table.durationMin !== storedTable.durationMin;
  // A table that has started can keep its start.
  const timeReason = getTableTimeReason(convention, table, hasNewStart ? now : table.startAt);

  function scrollToErrors() {
    scrollRef.current?.scrollTo({ y: 0 });
  }

  function handleSaved(result) {
    discardGuard.allowRemoval();
    onSaved(result);
  }

  function handleValidSubmit(validValues) {
    if (timeReason) scrollToErrors();
    else saveMutation.mutate(validValues, { onSuccess: handleSaved });
  }

  return (
    <FormScreen
      title={title}
      subtitle={convention.name}
      discardGuard={discardGuard}
      scrollRef={scrollRef}
      footer={
        <>
          <Notice message={saveMutation.error && getErrorMessage(saveMutation.error)} />
          <Button
            label={`${submitLabel} · ${formatTimeRange(table.startAt, getTableEndAt(table))}`}
            pending={saveMutation.isPending}
            onPress={() => handleSubmit(handleValidSubmit, scrollToErrors)()}
          />
        </>
      }
    >
      <GameField control={control} selection={gameSelection} />
      <FormField
        as={SelectField}
        control={control}
        name="roomId"
        label="Room"
        placeholder="Choose a room"
        options={rooms.map((room) => ({ value: room.id, label: room.name }))}
      />
      <FormField
        as={StartField}
        control={control}
        name="startAt"
        error={timeReason && getRefusalMessage(timeReason)}
      />
      {hasNewTime && !timeReason && (
        <TimeNotices table={table} hasNewStart={hasNewStart} isHost={isHost} />
      )}
      <SeatFields
        control={control}
        hasHost={isHost || storedTable.hostId !== null}
        isHost={isHost}
        onEdit={gameSelection.lockField}
      />
      {storedTable && <SeatMovesNotice table={table} />}
      <FormField
        as={TextField}
        control={control}
        name="note"
        label="Note (optional)"
        placeholder="Will you teach? Any expansions?"
        multiline
        maxLength={LIMITS.noteLength}
      />
    </FormScreen>
  );
}
