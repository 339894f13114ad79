import { useConvention } from '../../context/ConventionContext';
import { CallableConfirmSheet } from '../ui/CallableConfirmSheet';

export function DeleteRoomSheet({ visible, room, onClose }) {
  const { convention } = useConvention();
  return (
    <CallableConfirmSheet
      visible={visible}
      title="Delete this room?"
      subtitle={room?.name}
      message="Hosts will no longer be able to open tables in it."
      confirmLabel="Delete room"
      destructive
      callableName="deleteRoom"
      data={{ conventionId: convention.id, roomId: room?.id }}
      onClose={onClose}
    />
  );
}
