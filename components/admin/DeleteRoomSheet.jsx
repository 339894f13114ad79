import { useConvention } from '../../context/ConventionContext';
import { useCallable } from '../../hooks/useCallable';
import { ConfirmSheet } from '../ui/ConfirmSheet';

export function DeleteRoomSheet({ visible, room, onClose }) {
  const { convention } = useConvention();
  const deleteRoom = useCallable('deleteRoom');

  function handleConfirm() {
    deleteRoom.mutate({ conventionId: convention.id, roomId: room?.id }, { onSuccess: onClose });
  }

  return (
    <ConfirmSheet
      visible={visible}
      title="Delete this room?"
      subtitle={room?.name}
      message="Hosts will no longer be able to open tables in it."
      confirmLabel="Delete room"
      destructive
      pending={deleteRoom.isPending}
      error={deleteRoom.errorMessage}
      onConfirm={handleConfirm}
      onClose={onClose}
      onClosed={deleteRoom.reset}
    />
  );
}
