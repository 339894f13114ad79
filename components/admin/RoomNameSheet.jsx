import { useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useConvention } from '../../context/ConventionContext';
import { roomFieldsSchema } from '../../domain/schemas/room';
import { useCallable } from '../../hooks/useCallable';
import { useClientId } from '../../hooks/useClientId';
import { createFormResolver } from '../../utils/formResolver';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { FormField } from '../ui/FormField';
import { TextField } from '../ui/TextField';

const resolveForm = createFormResolver(roomFieldsSchema);

function RoomFormSheet({ room, onClose, ...sheetProps }) {
  const { convention } = useConvention();
  const newRoomId = useClientId();
  const saveRoom = useCallable(room ? 'renameRoom' : 'createRoom');
  const { control, handleSubmit } = useForm({
    resolver: resolveForm,
    values: { name: room?.name ?? '' },
  });
  const { isDirty } = useFormState({ control });
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  const handleSave = handleSubmit(({ name }) =>
    saveRoom.mutate(
      { conventionId: convention.id, roomId: room?.id ?? newRoomId, name },
      { onSuccess: onClose },
    ),
  );

  // Both branches render the same modal, because iOS cannot present a second one beside it.
  if (isConfirmingDiscard) {
    return (
      <ConfirmSheet
        title="Discard this name?"
        message="What you entered hasn’t been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        destructive
        onConfirm={onClose}
        onClose={() => setIsConfirmingDiscard(false)}
        {...sheetProps}
      />
    );
  }
  return (
    <ConfirmSheet
      title={room ? 'Rename room' : 'New room'}
      confirmLabel="Save room"
      pending={saveRoom.isPending}
      onConfirm={handleSave}
      onClose={isDirty ? () => setIsConfirmingDiscard(true) : onClose}
      {...sheetProps}
    >
      <FormField
        as={TextField}
        control={control}
        name="name"
        label="Room name"
        error={saveRoom.errorMessage}
        autoCapitalize="words"
        autoFocus
        returnKeyType="done"
        onChange={saveRoom.reset}
        onSubmitEditing={handleSave}
      />
    </ConfirmSheet>
  );
}

/** Renames `room`, or adds a room when it is null. Each opening has a new form and client id. */
export function RoomNameSheet(props) {
  const [closeCount, setCloseCount] = useState(0);
  return (
    <RoomFormSheet key={closeCount} onClosed={() => setCloseCount(closeCount + 1)} {...props} />
  );
}
