import { useForm } from 'react-hook-form';
import { useConvention } from '../../context/ConventionContext';
import { roomFieldsSchema } from '../../domain/schemas/room';
import { useCallable } from '../../hooks/useCallable';
import { useClientId } from '../../hooks/useClientId';
import { createFormResolver } from '../../utils/formResolver';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { FormField } from '../ui/FormField';
import { TextField } from '../ui/TextField';

const resolveForm = createFormResolver(roomFieldsSchema);

function RoomNameForm({ room, onSaved }) {
  const { convention } = useConvention();
  const newRoomId = useClientId();
  const saveRoom = useCallable(room ? 'renameRoom' : 'createRoom');
  const { control, handleSubmit } = useForm({
    resolver: resolveForm,
    defaultValues: { name: room?.name ?? '' },
  });

  const handleSave = handleSubmit(({ name }) =>
    saveRoom.mutate(
      { conventionId: convention.id, roomId: room?.id ?? newRoomId, name },
      { onSuccess: onSaved },
    ),
  );

  return (
    <>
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
      <Button label="Save room" pending={saveRoom.isPending} onPress={handleSave} />
    </>
  );
}

/** Renames `room`, or adds a room when it is null. */
export function RoomNameSheet({ visible, room, onClose }) {
  return (
    <BottomSheet visible={visible} title={room ? 'Rename room' : 'New room'} onClose={onClose}>
      <RoomNameForm room={room} onSaved={onClose} />
    </BottomSheet>
  );
}
