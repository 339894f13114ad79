import { useRef, useState } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { getRefusalMessage } from '../../constants/refusals';
import { useConvention } from '../../context/ConventionContext';
import { LIMITS } from '../../domain/limits';
import { findOverlappingEntries } from '../../domain/schedule';
import { tableFieldsSchema } from '../../domain/schemas/table';
import { doesEditUnseatPlayers, getChangedFields } from '../../domain/tableForm';
import { getTableTimeReason } from '../../domain/tableState';
import { useGameSelection } from '../../hooks/useGameSelection';
import { useNow } from '../../hooks/useNow';
import { useSchedule } from '../../hooks/useSchedule';
import { createFormResolver } from '../../utils/formResolver';
import { OverlapNotice } from '../tableDetail/OverlapNotice';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { FormField } from '../ui/FormField';
import { FormScreen } from '../ui/FormScreen';
import { SelectField } from '../ui/SelectField';
import { TextField } from '../ui/TextField';
import { useDiscardGuard } from '../ui/useDiscardGuard';
import { GameField } from './GameField';
import { NoSignupNotice } from './NoSignupNotice';
import { SaveFooter } from './SaveFooter';
import { SeatFields } from './SeatFields';
import { SeatMovesNotice } from './SeatMovesNotice';
import { StartField } from './StartField';

const resolver = createFormResolver(tableFieldsSchema);

/**
 * @param tableId Keeps a new table that is already stored from overlapping itself.
 * @param storedTable The live table when editing; absent for a new table.
 * @param lockedFields The fields that a game's suggestions must not replace.
 * @param saveMutation Receives the valid values.
 */
export function TableForm({
  title,
  submitLabel,
  tableId,
  storedTable,
  initialValues,
  lockedFields,
  saveMutation,
  onSaved,
}) {
  const { convention, rooms, membership } = useConvention();
  const now = useNow();
  const { entries } = useSchedule();
  const scrollRef = useRef(null);
  const startFieldYRef = useRef(0);
  const [unconfirmedValues, setUnconfirmedValues] = useState(null);
  const { control, handleSubmit, setValue } = useForm({ defaultValues: initialValues, resolver });
  const values = useWatch({ control });
  const discardGuard = useDiscardGuard(useFormState({ control }).isDirty);
  const gameSelection = useGameSelection(setValue, lockedFields);

  const table = storedTable
    ? { ...storedTable, ...getChangedFields(initialValues, values) }
    : { ...values, id: tableId };
  const isHost = !storedTable || storedTable.hostId === membership.userId;
  const hasNewStart = table.startAt !== storedTable?.startAt;
  const hasNewTime = hasNewStart || table.durationMin !== storedTable.durationMin;
  // A table that has started can keep its start.
  const timeReason = getTableTimeReason(convention, table, hasNewStart ? now : table.startAt);

  function handleStartFieldLayout(event) {
    startFieldYRef.current = event.nativeEvent.layout.y;
  }

  function scrollToOffset(y) {
    scrollRef.current?.scrollTo({ y });
  }

  function handleSaved() {
    discardGuard.allowRemoval();
    onSaved();
  }

  function saveTable(validValues) {
    setUnconfirmedValues(null);
    saveMutation.mutate(validValues, { onSuccess: handleSaved });
  }

  function handleValidSubmit(validValues) {
    const needsConfirmation = storedTable && doesEditUnseatPlayers(storedTable, table);
    if (timeReason) scrollToOffset(startFieldYRef.current);
    else if (needsConfirmation) setUnconfirmedValues(validValues);
    else saveTable(validValues);
  }

  return (
    <FormScreen
      title={title}
      subtitle={convention.name}
      discardGuard={discardGuard}
      scrollRef={scrollRef}
      footer={
        <SaveFooter
          table={table}
          submitLabel={submitLabel}
          saveMutation={saveMutation}
          onSubmit={() => handleSubmit(handleValidSubmit, () => scrollToOffset(0))()}
        />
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
      <View onLayout={handleStartFieldLayout}>
        <FormField
          as={StartField}
          control={control}
          name="startAt"
          error={timeReason && getRefusalMessage(timeReason)}
        />
      </View>
      {hasNewStart && !timeReason && <NoSignupNotice startAt={table.startAt} />}
      <SeatFields
        control={control}
        hasHost={isHost || storedTable.hostId !== null}
        isHost={isHost}
        onEdit={gameSelection.lockField}
      />
      {storedTable && <SeatMovesNotice table={table} />}
      {isHost && hasNewTime && table.gameTitle !== '' && (
        <OverlapNotice entries={findOverlappingEntries(entries, table)} />
      )}
      <FormField
        as={TextField}
        control={control}
        name="note"
        label="Note (optional)"
        placeholder="Will you teach? Any expansions?"
        multiline
        maxLength={LIMITS.noteLength}
      />
      <ConfirmSheet
        visible={unconfirmedValues !== null}
        title="Save with fewer seats?"
        confirmLabel="Save and tell them"
        cancelLabel="Keep editing"
        onConfirm={() => saveTable(unconfirmedValues)}
        onClose={() => setUnconfirmedValues(null)}
      >
        <SeatMovesNotice table={table} />
      </ConfirmSheet>
    </FormScreen>
  );
}
